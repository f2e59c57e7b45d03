import { describe, expect, onTestFinished, test } from 'vitest';
import { insertSeededCourses } from '../../dev/seed/insertSeededCourses.ts';
import { listCredits } from '../../src/db/sources.ts';
import { removeSource } from '../../src/importers/courses/removeSource.ts';
import { searchPlaces } from '../../src/placeSearch/searchPlaces.ts';
import { addFeedIntegration } from '../support/courses.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { buildOverpassJson } from './courseFiles.ts';
import { useCatalogue } from './useCatalogue.ts';

const catalogue = useCatalogue();
const olmo = { id: 1, name: 'Olmo Golf', phone: '952000111' };
const pino = { id: 2, name: 'Pino Golf', lat: 36.8 };

function importOsm(courses, options) {
  return catalogue.importText(buildOverpassJson(courses), { source: 'osm', ...options });
}

function importOwn(text, options) {
  return catalogue.importText(text, { source: 'own', ...options });
}

async function addIntegration() {
  const [course] = await catalogue.listCourses();
  await addFeedIntegration(catalogue.pool, course.id, { url: 'https://feed.example' });
  return course;
}

describe('a re-import', () => {
  test('of the same file rewrites no row', async () => {
    const listVersions = async () => (await catalogue.pool.query('SELECT xmin FROM courses')).rows;
    await importOsm([olmo, pino]);
    const versions = await listVersions();

    expect(await importOsm([olmo, pino])).toMatchObject({
      added: 0,
      updated: 0,
      merged: 0,
      unchanged: 2,
    });
    expect(await listVersions()).toEqual(versions);
  });

  test.each([
    ['renamed', { name: 'Roble Golf' }],
    ['redrawn under a new id', { id: 9, lat: 36.705 }],
  ])('keeps the id and integration of a course that was %s', async (_, change) => {
    await importOsm([olmo]);
    const { id } = await addIntegration();

    expect(await importOsm([{ ...olmo, ...change }])).toMatchObject({ added: 0, updated: 1 });
    expect(await catalogue.listCourses()).toMatchObject([{ id, availabilityMode: 'live' }]);
  });

  test('keeps the id of a renamed CSV row that has no id', async () => {
    await importOwn('name,lat,lng\nOlmo Golf,36.7,-4.5');
    const [{ id }] = await catalogue.listCourses();

    await importOwn('name,lat,lng\nRoble Golf,36.7,-4.5');

    expect(await catalogue.listCourses()).toMatchObject([{ id, name: 'Roble Golf' }]);
  });

  test('keeps a course that the file no longer has', async () => {
    await importOsm([olmo, pino]);

    expect(await importOsm([olmo])).toMatchObject({ retainedCount: 1, removedCourseCount: 0 });
    expect(await catalogue.listNames()).toEqual(['Olmo Golf', 'Pino Golf']);
  });

  test('removes a course that is now marked closed', async () => {
    await importOsm([olmo, pino]);

    await importOsm([olmo, { ...pino, disused: 'yes' }]);

    expect(await catalogue.listNames()).toEqual(['Olmo Golf']);
  });

  test('with pruning removes absent courses, except one with an integration', async () => {
    await importOsm([olmo, pino]);
    await addIntegration();

    await importOsm([{ id: 3, name: 'Roble Golf', lat: 36.9 }], { shouldPrune: true });

    expect(await catalogue.listNames()).toEqual(['Olmo Golf', 'Roble Golf']);
  });

  test('refuses to prune while a row is invalid', async () => {
    const text = 'name,lat,lng\nOlmo,36.7,-4.5\nPino,north,-4.5';

    await expect(importOwn(text, { shouldPrune: true })).rejects.toThrow(/--prune.*line 3/);
  });
});

describe("an operator's correction", () => {
  test('in a CSV persists after an import of newer open data, which still fills other fields', async () => {
    await importOsm([olmo]);
    await importOwn('name,lat,lng,phone\nOlmo Golf,36.7,-4.5,600111222');

    await importOsm([{ ...olmo, phone: '952000333', website: 'olmo.example' }]);

    expect(await catalogue.listCourses()).toMatchObject([
      { phone: '+34 600 11 12 22', website: 'https://olmo.example/' },
    ]);
  });

  test('by id renames a course', async () => {
    await importOsm([olmo]);
    const [{ id }] = await catalogue.listCourses();

    await importOwn(`id,name,lat,lng\n${id},Roble Golf,36.71,-4.5`);

    expect(await catalogue.listCourses()).toMatchObject([{ id, name: 'Roble Golf' }]);
  });

  test("is refused for another course's id", async () => {
    await importOwn('id,name,lat,lng\n1,Olmo Golf,36.7,-4.5');

    const secondImport = importOwn('id,name,lat,lng\n1,Pino Golf,37.9,-4.8', { source: 'other' });

    await expect(secondImport).rejects.toThrow('line 2: the id belongs to "Olmo Golf"');
  });

  test('made in SQL persists after an import of newer open data', async () => {
    await importOsm([olmo]);
    await catalogue.pool.query(`UPDATE courses SET name = 'Edited'`);

    await importOsm([{ ...olmo, name: 'Olmo Golf Club', par: '72' }]);

    expect(await catalogue.listCourses()).toMatchObject([{ name: 'Edited', par: 72 }]);
  });

  test('keeps a course whose name looks unplayable, when it states the holes', async () => {
    await importOwn('name,lat,lng,holes\nOlmo Driving Range,36.7,-4.5,9');

    expect(await catalogue.listNames()).toEqual(['Olmo Driving Range']);
  });
});

describe('the transaction', () => {
  test('a dry run reports the counts and changes nothing', async () => {
    expect(await importOsm([olmo], { isDryRun: true })).toMatchObject({ added: 1 });
    expect(await catalogue.listNames()).toEqual([]);
    expect(await listCredits(catalogue.pool)).toHaveLength(1);
  });

  /** Starts an import and holds it after it has written its courses. */
  async function startBlockedImport(courses) {
    const blocker = await catalogue.pool.connect();
    onTestFinished(() => blocker.release(true));
    await blocker.query('BEGIN; LOCK TABLE course_records IN SHARE MODE');
    const result = importOsm(courses).catch((error) => error);
    const processId = await waitUntil(async () => {
      const { rows } = await catalogue.pool.query(
        `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND $1 = ANY(pg_blocking_pids(pid))
         AND query LIKE 'INSERT INTO course_records%'`,
        [blocker.processID],
      );
      return rows[0].pid;
    });
    return { result, processId, release: () => blocker.query('ROLLBACK') };
  }

  test('searches see the old catalogue during an import', async () => {
    await importOsm([olmo]);
    const { result, release } = await startBlockedImport([{ ...olmo, name: 'Olmo Verde' }]);

    expect(await searchPlaces(catalogue.pool, { query: 'olmo' })).toMatchObject([
      { name: 'Olmo Golf' },
    ]);

    await release();
    expect(await result).toMatchObject({ updated: 1 });
  });

  test('an interrupted import changes nothing', async () => {
    const { result, processId } = await startBlockedImport([olmo]);

    await catalogue.pool.query('SELECT pg_cancel_backend($1)', [processId]);

    expect(await result).toBeInstanceOf(Error);
    expect(await catalogue.listNames()).toEqual([]);
  });

  test('two imports at once do not duplicate a course', async () => {
    await Promise.all([importOsm([olmo]), importOsm([olmo], { source: 'second' })]);

    expect(await catalogue.listNames()).toEqual(['Olmo Golf']);
  });
});

describe('removeSource', () => {
  test("removes the source's courses, its fields in shared courses, and its credit", async () => {
    await importOsm([olmo, pino]);
    const [{ id }] = await catalogue.listCourses();
    await importOwn('name,lat,lng\nOlmo Golf,36.7,-4.5');

    await removeSource(catalogue.pool, 'osm');

    expect(await catalogue.listCourses()).toMatchObject([{ id, phone: null }]);
    expect(await listCredits(catalogue.pool)).toMatchObject([{ text: 'GeoNames' }]);
  });

  test('deletes an integration only with shouldRemoveIntegrations', async () => {
    await importOsm([olmo]);
    await addIntegration();

    await expect(removeSource(catalogue.pool, 'osm')).rejects.toThrow('--with-integrations');
    expect(
      await removeSource(catalogue.pool, 'osm', { shouldRemoveIntegrations: true }),
    ).toMatchObject({
      removedCourseCount: 1,
      removedIntegrationCount: 1,
    });
  });

  test('removes seeded courses, into which nothing was merged', async () => {
    await importOsm([olmo]);
    const [course] = await catalogue.listCourses();
    await insertSeededCourses(catalogue.pool, 'demo', [
      { ...course, id: 'demo-1', name: 'Demo Pino' },
    ]);
    await addIntegration();
    await importOwn('name,lat,lng\nDemo Pino,36.7,-4.5');

    await removeSource(catalogue.pool, 'demo');

    expect(await catalogue.listCourses()).toMatchObject([
      { name: 'Demo Pino', availabilityMode: 'contactOnly' },
      { name: 'Olmo Golf' },
    ]);
  });

  test('names the known sources for an unknown one', async () => {
    await importOsm([olmo]);

    await expect(removeSource(catalogue.pool, 'oms')).rejects.toThrow('Sources: osm.');
  });
});
