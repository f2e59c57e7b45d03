import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createMigratedDatabase } from '../../dev/temporaryDatabase.ts';
import { getCourse } from '../../src/db/courses.ts';
import { parseCourseFile } from '../../src/importers/courses/formats/parseCourseFile.ts';
import { importCourses } from '../../src/importers/courses/importCourses.ts';
import { readGazetteer } from '../../src/importers/places/geonames.ts';
import { importPlaces } from '../../src/importers/places/importPlaces.ts';
import { writeGazetteer } from './gazetteer.ts';

/** A database with the fixture gazetteer, whose courses are deleted before each test. */
export function useCatalogue() {
  let database;
  const catalogue = {
    importText: (text, options = {}) =>
      importCourses(catalogue.pool, parseCourseFile(text), { source: 'test', ...options }),
    /** Ordered by name. */
    async listCourses() {
      const { rows } = await catalogue.pool.query(
        'SELECT id FROM courses ORDER BY name COLLATE "C", lat',
      );
      return Promise.all(rows.map(({ id }) => getCourse(catalogue.pool, id)));
    },
    listNames: async () => (await catalogue.listCourses()).map((course) => course.name),
  };

  beforeAll(async () => {
    database = await createMigratedDatabase();
    Object.assign(catalogue, { pool: database.pool, url: database.url });
    const directory = await mkdtemp(path.join(tmpdir(), 'teeward-'));
    await writeGazetteer(directory);
    await importPlaces(database.pool, await readGazetteer(directory));
    await rm(directory, { recursive: true });
  });
  beforeEach(async () => {
    await database.pool.query(`DELETE FROM courses; DELETE FROM sources WHERE name NOT LIKE '%:%'`);
  });
  afterAll(() => database.drop());
  return catalogue;
}
