import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseCourseFile } from '../../src/importers/courses/formats/parseCourseFile.ts';
import { openStreetMapCredit } from '../../src/importers/credits.ts';
import { buildOpenGolfApiCsv, buildOverpassJson } from './courseFiles.ts';

function parseRows(text) {
  return parseCourseFile(text).rows;
}

function buildGeoJson(geometry, properties = { name: 'Elm Golf' }) {
  return JSON.stringify({ type: 'FeatureCollection', features: [{ geometry, properties }] });
}

function buildPolygon(west, south, east, north) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

describe('GeoJSON', () => {
  test('a polygon gives its centre and area', () => {
    const [row] = parseRows(buildGeoJson(buildPolygon(10, 0, 10.01, 0.01)));

    expect(row).toMatchObject({
      lat: expect.closeTo(0.005, 6),
      lng: expect.closeTo(10.005, 6),
      areaHectares: expect.closeTo(124, 0),
    });
  });

  test('a polygon across the 180th meridian has its centre there', () => {
    const [row] = parseRows(buildGeoJson(buildPolygon(179.99, -16.8, -179.97, -16.79)));

    expect(row.lng).toBeCloseTo(-179.99, 6);
  });

  test.each([[null], [{ type: 'Point', coordinates: [372000, 4064000] }]])(
    'the geometry %j makes its feature invalid',
    (geometry) => {
      expect(parseRows(buildGeoJson(geometry))).toMatchObject([
        { location: 'feature 1', reason: 'invalid' },
      ]);
    },
  );

  test.each([
    [{ '@id': 'way/1' }, openStreetMapCredit],
    [{ name: 'Elm Golf' }, null],
  ])('the properties %j give the credit %j', (properties, expectedCredit) => {
    const text = buildGeoJson({ type: 'Point', coordinates: [1, 2] }, properties);

    expect(parseCourseFile(text).credit).toEqual(expectedCredit);
  });

  test('any feature gives one row and no exception', () => {
    const properties = fc.dictionary(
      fc.constantFrom('name', 'id', 'osm_id', 'tags', 'bbox'),
      fc.jsonValue(),
    );
    const coordinates = fc.oneof(fc.jsonValue(), fc.constant([1, 2]));
    fc.assert(
      fc.property(coordinates, properties, (value, tags) => {
        expect(parseRows(buildGeoJson({ coordinates: value }, tags))).toHaveLength(1);
      }),
    );
  });
});

describe('Overpass JSON', () => {
  test('bounds give the centre and the area', () => {
    const bounds = { minlat: 0, minlon: 10, maxlat: 0.01, maxlon: 10.01 };
    const elements = [{ type: 'way', id: 1, bounds, tags: { name: 'Elm' } }];

    expect(parseRows(JSON.stringify({ elements }))).toMatchObject([
      { lat: 0.005, areaHectares: expect.closeTo(124, 0) },
    ]);
  });

  test('nodes and relations are read, and untagged vertices are not', () => {
    const elements = [
      { type: 'node', id: 1, lat: 1, lon: 2, tags: { name: 'Elm' } },
      { type: 'relation', id: 1, center: { lat: 3, lon: 4 }, tags: { name: 'Oak' } },
      { type: 'node', id: 2, lat: 5, lon: 6 },
    ];

    expect(parseRows(JSON.stringify({ elements }))).toMatchObject([
      { key: 'node/1', lat: 1, lng: 2 },
      { key: 'relation/1', lat: 3, lng: 4 },
    ]);
  });

  test.each([
    [
      { 'golf:course': '9_hole', 'golf:par': '35' },
      { holes: 9, par: 35 },
    ],
    [{ 'golf:course': 'pitch_and_putt' }, { type: 'pitchPutt' }],
    [{ 'contact:website': 'elm.example' }, { website: 'elm.example' }],
    [{ access: 'private' }, { access: 'private' }],
    [{ 'golf:driving_range': 'yes' }, { facilities: ['drivingRange'] }],
    [{ operator: 'Elm Golf Club' }, { name: 'Elm Golf Club' }],
    [{ operator: 'Town Council' }, { name: '' }],
    [{ 'golf:course': 'driving_range' }, { reason: 'practice facility' }],
    [{ leisure: 'miniature_golf' }, { reason: 'not golf' }],
    [{ sport: 'footgolf' }, { reason: 'not golf' }],
    [{ disused: 'yes' }, { reason: 'closed' }],
    [{ leisure: undefined, 'abandoned:leisure': 'golf_course' }, { reason: 'closed' }],
  ])('the tags %j give %j', (tags, expectedFields) => {
    expect(parseRows(buildOverpassJson([tags]))).toMatchObject([expectedFields]);
  });

  test.each([
    ['{"elements": [], "remark": "runtime error: Query timed out"}', 'Overpass failed'],
    ['{"elements": [', 'not valid JSON'],
    ['[{"name": "Elm"}]', 'neither GeoJSON'],
    ['<?xml version="1.0"?>', '[out:json]'],
  ])('%s is refused', (text, expectedMessage) => {
    expect(() => parseCourseFile(text)).toThrow(expectedMessage);
  });
});

describe('OpenGolfAPI', () => {
  test.each([
    ['Elm Golf Linkstm', 'Elm Golf Links'],
    ['Elm Country Club The', 'The Elm Country Club'],
    ['North At Elm Golf Club The', 'North at The Elm Golf Club'],
    ['Mcelm S Golf Country Club', "McElm's Golf & Country Club"],
  ])('the name "%s" becomes "%s"', (name, expectedName) => {
    expect(parseRows(buildOpenGolfApiCsv([{ name }]))[0].name).toBe(expectedName);
  });

  test.each([
    ['Private/Resort', 'private'],
    ['Military', 'private'],
    ['Military/Public', 'public'],
    ['Semi-Private', 'public'],
    ['Resort', 'public'],
    ['72', 'unknown'],
  ])('the type "%s" is the access %s', (type, expectedAccess) => {
    expect(parseRows(buildOpenGolfApiCsv([{ type }]))[0].access).toBe(expectedAccess);
  });

  test('scraped digits in the phone column are dropped', () => {
    const phones = ['(480) 555-0100', '4805550101', '2125550102', '1.4805550103'];

    const rows = parseRows(buildOpenGolfApiCsv(phones.map((phone) => ({ phone }))));

    expect(rows.map((row) => row.phone)).toEqual(['(480) 555-0100', '4805550101', '', '']);
  });
});

describe("an operator's CSV", () => {
  test('a spreadsheet export gives the same rows as a clean file', () => {
    const clean = 'name,lat,lng,holes,type\n\n\nGolf Añil,36.7,-4.5,18,par3';
    const saved =
      '\ufeffOur courses;;\r\nName;Latitude;LON;Holes;Type\r\n;;;\r\nGolf Añil;36,7;-4,5;18,0;Par-3\r\n';

    expect(parseRows(saved)).toEqual(parseRows(clean));
  });

  test.each([
    ['lat', '', 'lat "" is not a decimal number'],
    ['lat', '36.720.123', 'lat "36.720.123" is not a decimal number'],
    ['lng', '181', 'from -180 to 180'],
    ['holes', '12', 'holes "12" is not one of 9, 18, 27, 36'],
    ['type', 'links', 'type "links" is not one of'],
    ['countryCode', 'XX', 'countryCode "XX"'],
    ['timezone', 'Europe/Malaga', 'timezone "Europe/Malaga"'],
    ['id', 'a/b', 'id "a/b"'],
    ['bookingMethods', '{', 'bookingMethods is not a JSON array'],
  ])('%s "%s" makes the row invalid', (column, value, expectedDetail) => {
    const row = { name: 'Elm', lat: 1, lng: 2, [column]: value };

    expect(parseRows(`${Object.keys(row)}\n${Object.values(row)}`)).toMatchObject([
      { location: 'line 2', reason: 'invalid', detail: expect.stringContaining(expectedDetail) },
    ]);
  });

  test('a repeated id names the line that has it', () => {
    const [, row] = parseRows('id,name,lat,lng\na,Elm,1,2\na,Oak,3,4');

    expect(row.detail).toBe('id "a" is already used on line 2');
  });

  test('an unknown column is reported', () => {
    expect(parseCourseFile('name,lat,lng,phon\n').warnings).toEqual([
      'The column "phon" is ignored.',
    ]);
  });
});
