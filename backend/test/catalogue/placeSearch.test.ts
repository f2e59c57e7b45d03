import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { placeSchema } from '../../src/contract/place.ts';
import { searchPlaces } from '../../src/placeSearch/searchPlaces.ts';
import { buildOverpassJson } from './courseFiles.ts';
import { useCatalogue } from './useCatalogue.ts';

const catalogue = useCatalogue();

function findSuggestions(query, near) {
  return searchPlaces(catalogue.pool, { query, near });
}

describe('matching', () => {
  test.each([
    ['malaga', 'Málaga'],
    ['MÁLAGA', 'Málaga'],
    ['Ma\u0301laga', 'Málaga'],
    ['tromso', 'Tromsø'],
    ['lodz', 'Łódź'],
    ["l'hospitalet", "L'Hospitalet de Llobregat"],
    ['l’hospitalet', "L'Hospitalet de Llobregat"],
    ['l hospitalet', "L'Hospitalet de Llobregat"],
    ['lhospitalet', "L'Hospitalet de Llobregat"],
    ['llobre', "L'Hospitalet de Llobregat"],
    ['jerez frontera', 'Jerez de la Frontera'],
    ['st. andrews', 'Saint Andrews'],
    ['seville', 'Sevilla'],
    ['Севилья', 'Sevilla'],
    ['playa verde', 'Playa Verde'],
    ['11999', 'Playa Verde'],
    ['29999', 'Málaga'],
    ['el palmar', 'El Palmar'],
  ])('"%s" finds %s first', async (query, expectedName) => {
    expect((await findSuggestions(query))[0].name).toBe(expectedName);
  });

  test('a destination that is no division is found at its town', async () => {
    expect(await findSuggestions('costa del sol')).toMatchObject([
      { name: 'Costa del Sol', kind: 'region', region: 'Andalusia', lat: 36.51, lng: -4.89 },
    ]);
  });

  test('a destination whose town is not imported is left out', async () => {
    expect(await findSuggestions('algarve')).toEqual([]);
  });

  test.each(['marbela', 'marbellla', 'mrabella', 'narbella', 'marbela spain'])(
    'the typo "%s" finds Marbella',
    async (query) => {
      expect((await findSuggestions(query))[0].name).toBe('Marbella');
    },
  );

  test.each(['%%', '__', "''", 'm', '', 'ghostville', 'agp'])(
    '"%s" finds nothing',
    async (query) => {
      expect(await findSuggestions(query)).toEqual([]);
    },
  );

  test('a typo is not considered while something matches', async () => {
    await catalogue.importText(buildOverpassJson([{ name: 'Marbela Golf' }]));

    expect((await findSuggestions('marbela')).map((place) => place.name)).toEqual(['Marbela Golf']);
  });

  test('any text gives a valid list', async () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 6 }),
      fc.constantFrom('mal', 'golf', "'", '\\', ':*', '&', ' ', '\0', '＇', '＼'),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(fragment), async (fragments) => {
        const places = await findSuggestions(fragments.join(''), { lat: 90, lng: -180 });
        expect(placeSchema.array().max(10).safeParse(places).success).toBe(true);
      }),
    );
  });
});

describe('ranking', () => {
  test('of two places with one name, the more populous comes first', async () => {
    expect((await findSuggestions('cordoba'))[0].countryCode).toBe('AR');
  });

  test('a nearby place comes before a more populous one', async () => {
    expect((await findSuggestions('cordoba', { lat: 36.72, lng: -4.42 }))[0].countryCode).toBe(
      'ES',
    );
  });

  test.each([
    ['cordoba spain', 'ES'],
    ['cordoba, españa', 'ES'],
    ['cordoba andal', 'ES'],
    ['scottsdale, az', 'US'],
    ['scottsdale usa', 'US'],
  ])('"%s" finds only places in %s', async (query, countryCode) => {
    const places = await findSuggestions(query);

    expect(new Set(places.map((place) => place.countryCode))).toEqual(new Set([countryCode]));
  });
});

describe('suggestions', () => {
  test('a city comes before its province, and neither repeats as a postal locality', async () => {
    expect(await findSuggestions('malaga')).toMatchObject([
      {
        name: 'Málaga',
        kind: 'city',
        region: 'Andalusia',
        country: 'Spain',
        timezone: 'Europe/Madrid',
      },
      { name: 'Málaga', kind: 'province' },
    ]);
  });

  test('a province is at its seat, not at its largest town', async () => {
    const province = (await findSuggestions('cadiz')).find((place) => place.kind === 'province');

    expect(province).toMatchObject({ name: 'Cádiz', lat: 36.53, lng: -6.29 });
  });

  test('places with one name and region are distinguished by their county', async () => {
    expect((await findSuggestions('oakwood')).map((place) => place.region)).toEqual([
      'Montgomery County, Ohio',
      'Cuyahoga County, Ohio',
    ]);
  });

  test('a course is found by its words in any order, and has its course id', async () => {
    await catalogue.importText(buildOverpassJson([{ name: "Club de Golf King's Peñón" }]));
    const [course] = await catalogue.listCourses();

    expect(await findSuggestions('penon kings golf')).toMatchObject([
      { id: course.id, kind: 'course', region: 'Málaga', country: 'Spain' },
    ]);
  });

  test('many courses do not displace the places of their name', async () => {
    const courses = Array.from({ length: 20 }, (_, index) => ({ name: `Málaga Golf ${index}` }));
    await catalogue.importText(buildOverpassJson(courses));

    const kinds = (await findSuggestions('malaga')).map((place) => place.kind);

    expect(kinds).toEqual(['city', 'province', ...Array(8).fill('course')]);
  });
});
