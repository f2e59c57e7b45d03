import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createMigratedDatabase } from '../../dev/temporaryDatabase.ts';
import { findCoursesWithinRadius, getCourse } from '../../src/db/courses.ts';
import { listCredits } from '../../src/db/sources.ts';
import { parseCourseFile } from '../../src/importers/courses/formats/parseCourseFile.ts';
import { importCourses } from '../../src/importers/courses/importCourses.ts';
import { openStreetMapCredit } from '../../src/importers/credits.ts';
import { readInputText } from '../../src/importers/inputFile.ts';
import { destinations } from '../../src/importers/places/destinationList.ts';
import { readGazetteer } from '../../src/importers/places/geonames.ts';
import { importPlaces } from '../../src/importers/places/importPlaces.ts';
import { searchPlaces } from '../../src/placeSearch/searchPlaces.ts';

const dataDirectory = process.env.REAL_DATA_DIRECTORY;
const importTimeoutMs = 600_000;
const courseFiles = [
  { fileName: 'osm-europe.geojson', source: 'osm-europe' },
  { fileName: 'osm-iberia-names.csv', source: 'osm-iberia', credit: openStreetMapCredit },
  { fileName: 'opengolfapi-us.csv.gz', source: 'opengolfapi' },
];

let database;
let coursesOfFirstFile;

async function importRealPlaces() {
  return importPlaces(database.pool, await readGazetteer(path.join(dataDirectory, 'places')));
}

async function importRealCourses({ fileName, ...options }) {
  const text = await readInputText(path.join(dataDirectory, 'courses', fileName));
  return importCourses(database.pool, parseCourseFile(text), options);
}

async function listCourseRows() {
  const { rows } = await database.pool.query(
    'SELECT id, name, phone, website, email FROM courses ORDER BY id',
  );
  return rows;
}

/** The only course whose name matches the LIKE pattern. */
async function findCourse(pattern) {
  const { rows } = await database.pool.query('SELECT id FROM courses WHERE name LIKE $1', [
    pattern,
  ]);
  expect(rows).toHaveLength(1);
  return getCourse(database.pool, rows[0].id);
}

function findSuggestions(query) {
  return searchPlaces(database.pool, { query });
}

describe.skipIf(!dataDirectory)('the real catalogue', () => {
  beforeAll(async () => {
    database = await createMigratedDatabase();
    await importRealPlaces();
    const [firstFile, ...otherFiles] = courseFiles;
    await importRealCourses(firstFile);
    coursesOfFirstFile = await listCourseRows();
    for (const file of otherFiles) await importRealCourses(file);
  }, importTimeoutMs);
  afterAll(() => database.drop());

  test('a search from Málaga has Guadalhorce once, with contacts, and Lauro Golf', async () => {
    const courses = await findCoursesWithinRadius(database.pool, {
      lat: 36.72,
      lng: -4.42,
      radiusKm: 25,
    });

    expect(courses.filter(({ name }) => name.includes('Guadalhorce'))).toMatchObject([
      {
        name: 'Club de Golf de Guadalhorce',
        phone: expect.any(String),
        website: expect.any(String),
      },
    ]);
    expect(courses.map(({ name }) => name)).toContain('Lauro Golf');
  });

  test('Benalmadena is a pitch & putt with two phone numbers', async () => {
    const course = await findCourse('Golf Benalmadena Pitch& Putt');

    expect(course.type).toBe('pitchPutt');
    expect(course.bookingMethods.filter(({ kind }) => kind === 'phone')).toHaveLength(2);
  });

  test.each([
    ['Cerrado del Aguila Golf', { countryCode: 'ES' }],
    ['GolfRange Tuttendörfl', { countryCode: 'AT' }],
    ['Club de Golf Aloha', { province: 'Málaga' }],
    ['Isla Canela Golf Course', { countryCode: 'ES', timezone: 'Europe/Madrid' }],
    ['Castro Marim Golf & Country Club', { countryCode: 'PT', timezone: 'Europe/Lisbon' }],
    ['Pebble Beach Golf Links', { holes: 18, par: 72 }],
    ['Augusta National Golf Club', { access: 'private' }],
    ['Cocopah Bend%', { timezone: 'America/Phoenix' }],
    ['West at Winged Foot Golf Club', { access: 'private' }],
  ])('%s is listed once, with %j', async (pattern, expectedFields) => {
    expect(await findCourse(pattern)).toMatchObject(expectedFields);
  });

  test('Augusta National is absent from a default search', async () => {
    const { id, lat, lng } = await findCourse('Augusta National Golf Club');

    const courses = await findCoursesWithinRadius(database.pool, { lat, lng, radiusKm: 25 });

    expect(courses.length).toBeGreaterThan(0);
    expect(courses.map((course) => course.id)).not.toContain(id);
  });

  test('later files keep the ids and contacts of the first', async () => {
    const firstIds = new Set(coursesOfFirstFile.map(({ id }) => id));

    expect((await listCourseRows()).filter(({ id }) => firstIds.has(id))).toEqual(
      coursesOfFirstFile,
    );
  });

  test('no name is listed twice within 2 km', async () => {
    const { rows } = await database.pool.query(
      `SELECT a.name FROM courses a JOIN courses b ON a.name = b.name AND a.id < b.id
       WHERE earth_distance(ll_to_earth(a.lat, a.lng), ll_to_earth(b.lat, b.lng)) < 2000`,
    );

    expect(rows).toEqual([]);
  });

  test('every imported source is credited once', async () => {
    const texts = (await listCredits(database.pool)).map((credit) => credit.text);

    expect(texts.toSorted()).toEqual(['GeoNames', 'OpenGolfAPI', '© OpenStreetMap contributors']);
  });

  test.each(['cordoba', 'CÓRDOBA', 'Co\u0301rdoba'])(
    '"%s" finds the three Córdobas',
    async (query) => {
      const labels = (await findSuggestions(query)).map(
        ({ name, kind, countryCode }) => `${name} ${kind} ${countryCode}`,
      );

      expect(labels).toEqual(
        expect.arrayContaining(['Córdoba city ES', 'Córdoba province ES', 'Córdoba city AR']),
      );
    },
  );

  test.each([
    ...["l'hospitalet", 'l’hospitalet', 'l hospitalet', 'lhospitalet', 'hospitalet'].map(
      (query) => [query, { name: "L'Hospitalet de Llobregat" }],
    ),
    ['tromso', { name: 'Tromsø' }],
    ['lodz', { name: 'Łódź' }],
    ['seville', { name: 'Sevilla', countryCode: 'ES' }],
    ['la coruna', { name: 'A Coruña' }],
    ['cordoba spain', { name: 'Córdoba', kind: 'city', countryCode: 'ES' }],
    ['scottsdale, az', { name: 'Scottsdale', region: 'Arizona' }],
    ['sotogrande', { name: 'Sotogrande' }],
    ['11310', { name: 'Sotogrande' }],
    ['marbela', { name: 'Marbella' }],
    ['majorca', { name: 'Mallorca', kind: 'region' }],
    ['algarve portugal', { name: 'Algarve' }],
  ])('"%s" finds %j first', async (query, expectedFields) => {
    expect((await findSuggestions(query))[0]).toMatchObject(expectedFields);
  });

  test.each(destinations)('the destination "%s" is found first', async (name) => {
    expect((await findSuggestions(name))[0]).toMatchObject({ name, kind: 'region' });
  });

  test('"st andrews" has the Scottish town among the first three', async () => {
    const places = await findSuggestions('st andrews');

    expect(places.slice(0, 3).map((place) => place.region)).toContain('Scotland');
  });

  test('the province of Cádiz is at its seat', async () => {
    const province = (await findSuggestions('cadiz')).find((place) => place.kind === 'province');

    expect(province).toMatchObject({
      lat: expect.closeTo(36.53, 1),
      lng: expect.closeTo(-6.29, 1),
    });
  });

  test.each(['%%', '__', "''"])('"%s" finds nothing', async (query) => {
    expect(await findSuggestions(query)).toEqual([]);
  });

  test('no two places have the same label', async () => {
    const { rows } = await database.pool.query(
      'SELECT name FROM places GROUP BY name, kind, region, country_code HAVING count(*) > 1',
    );

    expect(rows).toEqual([]);
  });

  test('a second import of every file changes nothing', { timeout: importTimeoutMs }, async () => {
    expect(await importRealPlaces()).toMatchObject({ added: 0, updated: 0, removed: 0 });
    for (const file of courseFiles) {
      expect(await importRealCourses(file)).toMatchObject({
        added: 0,
        updated: 0,
        merged: 0,
        removedCourseCount: 0,
        retainedCount: 0,
      });
    }
  });
});
