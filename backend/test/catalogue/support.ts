import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { getCourse } from '../../src/db/courses.ts';
import { parseCourseFile } from '../../src/importers/courses/formats/parseCourseFile.ts';
import { importCourses } from '../../src/importers/courses/importCourses.ts';
import { readGazetteer } from '../../src/importers/places/geonames.ts';
import { importPlaces } from '../../src/importers/places/importPlaces.ts';
import { createTestDatabase } from '../support/database.ts';
import { writeGazetteer } from './gazetteer.ts';

/** Writes `files` to a directory that is removed when the test ends. */
export async function createDirectory(files = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'teeward-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(directory, name), content);
  }
  return directory;
}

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
    database = await createTestDatabase();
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

/** An Overpass reply. A course is `{id?, lat?, lng?, ...tags}`, near Málaga by default. */
export function buildOverpassJson(courses) {
  const elements = courses.map(({ id, lat = 36.7, lng = -4.5, ...tags }, index) => ({
    type: 'way',
    id: id ?? index + 1,
    center: { lat, lon: lng },
    tags: { leisure: 'golf_course', ...tags },
  }));
  return JSON.stringify({ elements });
}

/** An OpenGolfAPI export. A course is near Scottsdale by default. */
export function buildOpenGolfApiCsv(courses) {
  const columns =
    'id,name,latitude,longitude,state,city,type,holes,par,phone,website,address,total_yardage,osm_id';
  const lines = courses.map((course, index) => {
    const row = { id: `row-${index}`, latitude: 33.5, longitude: -111.9, state: 'AZ', ...course };
    return columns.split(',').map((column) => `"${row[column] ?? ''}"`);
  });
  return [columns, ...lines].join('\n');
}
