import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findCoursesWithinRadius } from '../../src/db/courses.ts';
import { buildOpenGolfApiCsv, buildOverpassJson } from './courseFiles.ts';
import { useCatalogue } from './useCatalogue.ts';

const catalogue = useCatalogue();

async function importCourse(text) {
  await catalogue.importText(text);
  const courses = await catalogue.listCourses();
  expect(courses).toHaveLength(1);
  return courses[0];
}

describe('derived fields', () => {
  test('a row with only a name and a position gets its town, province, country, time zone and a walk-in method', async () => {
    expect(await importCourse('name,lat,lng\nOlmo Golf,36.7,-4.5')).toMatchObject({
      municipality: 'Málaga',
      province: 'Málaga',
      countryCode: 'ES',
      timezone: 'Europe/Madrid',
      holes: null,
      type: null,
      bookingMethods: [{ kind: 'walkIn', value: 'Málaga' }],
    });
  });

  test('a nearer town across the border is not used', async () => {
    expect(await importCourse('name,lat,lng\nOlmo Golf,37.19,-7.39')).toMatchObject({
      municipality: 'Ayamonte',
      countryCode: 'ES',
      timezone: 'Europe/Madrid',
    });
  });

  test.each([
    ['MO', 'Missouri'],
    ['FL', 'Kansas'],
  ])('the stated state %s gives %s near a state line', async (state, province) => {
    const text = buildOpenGolfApiCsv([
      { name: 'Elm Golf', latitude: 38.96, longitude: -94.6, state },
    ]);

    expect(await importCourse(text)).toMatchObject({ province });
  });

  test("OpenGolfAPI's par overrides its holes", async () => {
    const text = buildOpenGolfApiCsv([{ name: 'Elm Golf', holes: 9, par: 72 }]);

    expect(await importCourse(text)).toMatchObject({ holes: 18, par: 72, type: 'eighteen' });
  });

  test('contacts become booking methods', async () => {
    const tags = {
      website: 'olmo.example',
      phone: '952000111',
      'contact:phone': '600111222',
      email: 'A@olmo.example',
    };

    const course = await importCourse(buildOverpassJson([{ name: 'Olmo Golf', ...tags }]));

    expect(course.bookingMethods).toEqual([
      { kind: 'online', value: 'https://olmo.example/' },
      { kind: 'phone', value: '+34 952 00 01 11' },
      { kind: 'phone', value: '+34 600 11 12 22' },
      { kind: 'email', value: 'a@olmo.example' },
    ]);
  });

  test('a javascript: website is dropped with a warning', async () => {
    const report = await catalogue.importText(
      'name,lat,lng,website\nOlmo,36.7,-4.5,javascript:go()',
    );

    expect(report.warnings).toEqual(['line 2: dropped the invalid website "javascript:go()"']);
    expect(await catalogue.listCourses()).toMatchObject([{ website: null }]);
  });

  test.each([
    ['Olmo,30,-40,', 'is at sea'],
    ['Olmo,-4.5,36.7,ES', 'in TZ, not ES'],
    ['MÃ¡laga Golf,36.7,-4.5,', 'wrong encoding'],
    [',36.7,-4.5,', 'name is empty'],
  ])('the row "%s" is invalid', async (row, expectedDetail) => {
    const report = await catalogue.importText(`name,lat,lng,country\nPino,36.7,-4.6,\n${row}`);

    expect(report.skippedRows).toMatchObject([
      { location: 'line 3', reason: 'invalid', detail: expect.stringContaining(expectedDetail) },
    ]);
  });

  test('a radius finds imported courses on both sides of the 180th meridian', async () => {
    await catalogue.importText('name,lat,lng\nWest Golf,-16.85,179.95\nEast Golf,-16.8,-179.95');

    const courses = await findCoursesWithinRadius(catalogue.pool, {
      lat: -16.85,
      lng: 179.99,
      radiusKm: 25,
    });

    expect(courses).toMatchObject([
      { name: 'West Golf', countryCode: 'FJ' },
      { name: 'East Golf', countryCode: 'FJ' },
    ]);
  });
});

describe('one source', () => {
  test.each([
    ['Club de Golf Olmo', 'Club de Golf Olmo', 0.015, 1],
    ['Club de Golf El Olmo', 'OLMO GOLF', 0.005, 1],
    ['Elm Brook Golf Club', 'Elmbrook Golf Course', 0, 1],
    ['Elm Golf, front 9', 'Elm golf, back 9', 0.005, 1],
    ['Olmo Golf', '18 Hoyos', 0.005, 1],
    ['Club de Golf Olmo', 'Club de Golf Olmo', 0.1, 2],
    ['Olmo Golf Norte', 'Olmo Golf Sur', 0, 2],
    ['Olmo Golf I', 'Olmo Golf II', 0, 2],
    ['Olmo Golf', 'Olmo Pitch & Putt', 0, 2],
    ['Elm Ridge Club Elm Course', 'Elm Ridge Club Ridge Course', 0, 2],
    ['Elm Country Club', 'Elm Golf Course', 0.012, 2],
    ['Elm Golf', 'The Country Club', 0.005, 2],
  ])('"%s" and "%s", %d° apart, are %d course(s)', async (first, second, offset, expectedCount) => {
    await catalogue.importText(
      buildOverpassJson([{ name: first }, { name: second, lat: 36.7 + offset }]),
    );

    expect(await catalogue.listNames()).toHaveLength(expectedCount);
  });

  test('an id that is listed twice is one course', async () => {
    const course = { id: 7, name: 'Olmo Golf' };

    expect(await catalogue.importText(buildOverpassJson([course, course]))).toMatchObject({
      added: 1,
      merged: 1,
    });
  });

  test('the fields of duplicate rows are merged', async () => {
    const text = buildOverpassJson([
      { name: 'Olmo Golf', phone: '952000111' },
      { name: 'Olmo Golf', website: 'olmo.example', 'golf:par': '72' },
    ]);

    expect(await importCourse(text)).toMatchObject({
      phone: '+34 952 00 01 11',
      website: 'https://olmo.example/',
      par: 72,
    });
  });

  test.each([
    [['First Nine Second Nine At Elm Club', 'First Nine Third Nine At Elm Club'], 72, 18],
    [['Heron Hawk At Elm Club', 'Hawk Owl At Elm Club', 'Owl Heron At Elm Club'], 72, 18],
    [['Elm Club Red White', 'Elm Club'], 72, 18],
    [['Red At Elm Club', 'White At Elm Club', 'Blue At Elm Club'], 36, 27],
  ])('the nines %j are one course', async (names, par, holes) => {
    const text = buildOpenGolfApiCsv(names.map((name) => ({ name, par })));

    expect(await importCourse(text)).toMatchObject({ name: 'Elm Club', holes, type: 'eighteen' });
  });

  test('the full courses of one resort are not merged at one position', async () => {
    const names = [
      'North At Elm Resort',
      'South At Elm Resort',
      'Palmer Lakes At Elm Resort',
      'Palmer Hills At Elm Resort',
    ];

    await catalogue.importText(buildOpenGolfApiCsv(names.map((name) => ({ name, par: 72 }))));

    expect(await catalogue.listNames()).toHaveLength(4);
  });

  test("a course without a stated access gets that of its club's other courses", async () => {
    const rows = [{ name: 'East At Elm Club', type: 'Private' }, { name: 'West At Elm Club' }];

    await catalogue.importText(buildOpenGolfApiCsv(rows));

    expect(await catalogue.listCourses()).toMatchObject([
      { access: 'private' },
      { access: 'private' },
    ]);
  });

  test("a similarly named row that was geocoded onto another club does not change that club's access", async () => {
    const text = buildOpenGolfApiCsv([
      { name: 'Elm River Country Club', type: 'Private' },
      { name: 'River Club', type: 'Public', par: 72 },
    ]);

    expect(await importCourse(text)).toMatchObject({
      name: 'Elm River Country Club',
      access: 'private',
    });
  });

  test('the order of the rows does not change the catalogue', async () => {
    const names = ['Olmo Golf', 'Golf El Olmo', 'Olmo Norte', 'Pino Golf', 'Pino Golf'];
    const rows = names.map((name, index) => ({ id: index + 1, name, lat: 36.7 + index / 200 }));
    await catalogue.importText(buildOverpassJson(rows));
    const expectedCourses = await catalogue.listCourses();

    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(rows, { minLength: rows.length }),
        async (shuffledRows) => {
          await catalogue.pool.query('DELETE FROM courses');
          await catalogue.importText(buildOverpassJson(shuffledRows));
          expect(await catalogue.listCourses()).toEqual(expectedCourses);
        },
      ),
      { numRuns: 10 },
    );
  });
});

describe('two sources', () => {
  test('a course in both keeps its id and contacts', async () => {
    const course = await importCourse(
      buildOverpassJson([{ name: 'Señorío de Olmo', phone: '952000111' }]),
    );

    const report = await catalogue.importText('name,lat,lng\nGolf Olmo,36.701,-4.5', {
      source: 'second',
    });

    expect(report).toMatchObject({ added: 0, merged: 1 });
    expect(await catalogue.listCourses()).toMatchObject([{ id: course.id, phone: course.phone }]);
  });

  test('an 18-hole par is not merged into a 9-hole correction', async () => {
    await catalogue.importText(buildOverpassJson([{ name: 'Olmo Golf', par: '72' }]));

    await catalogue.importText('name,lat,lng,type\nOlmo Golf,36.7,-4.5,nine', { source: 'own' });

    expect(await catalogue.listCourses()).toMatchObject([{ type: 'nine', holes: null, par: null }]);
  });
});
