import { Ajv2020 } from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import committedDocument from '../../openapi.json' with { type: 'json' };
import { getDate } from '../support/clock.ts';
import { insertCourse, insertLiveCourses } from '../support/courses.ts';
import { useTestDatabase } from '../support/database.ts';
import { startFeed } from '../support/feed.ts';
import { startTestServer } from '../support/testServer.ts';
import { startFakeValhalla } from '../support/valhalla.ts';

const database = useTestDatabase();
const ajv = addFormats(new Ajv2020({ strict: false }));

const latitude = fc.oneof(fc.constant(36.72), fc.double({ min: -90, max: 90, noNaN: true }));
const longitude = fc.oneof(fc.constant(-4.42), fc.double({ min: -180, max: 180, noNaN: true }));
const position = fc.oneof(
  fc.constantFrom('42.5,1.5', '42.6,2'),
  fc.tuple(latitude, longitude).map(String),
);
const courseId = fc.constantFrom('live', 'live', 'contact', 'missing');

const date = fc.integer({ min: -3, max: 17 }).map(getDate);

const plausibleValues = {
  id: courseId,
  lat: latitude,
  lng: longitude,
  radiusKm: fc.oneof(fc.constant(25), fc.double({ min: 0, max: 100 })),
  types: fc.subarray(['eighteen', 'nine', 'unknown']),
  includePrivate: fc.boolean(),
  date,
  prefetchDate: date,
  maxAgeSeconds: fc.oneof(fc.integer({ min: 15, max: 600 }), fc.maxSafeNat()),
  courseIds: fc.array(courseId, { maxLength: 4 }),
  q: fc.oneof(fc.constant('course live'), fc.string({ unit: 'grapheme', minLength: 2 })),
  from: position,
  to: fc.array(position, { minLength: 1, maxLength: 2 }).map((items) => items.join(';')),
};

const badValue = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.constantFrom('\0\0', "'; --", '%_\\', '{"a"}', '0000-01-01', '9999-12-31', 'x'.repeat(300)),
);

function createUrlArbitrary(path, parameters) {
  const values = parameters.map(({ name }) =>
    fc.oneof(
      { weight: 8, arbitrary: plausibleValues[name].map((value) => [value]) },
      { weight: 2, arbitrary: fc.array(badValue, { maxLength: 2 }) },
    ),
  );
  return fc.tuple(...values).map((valueLists) => {
    const query = new URLSearchParams(
      parameters.flatMap(({ name }, index) => valueLists[index].map((value) => [name, value])),
    );
    return `${path.replace('{id}', encodeURIComponent(query.get('id') || 'live'))}?${query}`;
  });
}

function compileReplyValidator(response) {
  const [[mediaType, { schema }]] = Object.entries(response.content);
  return {
    mediaType,
    validate: ajv.compile({ ...schema, components: committedDocument.components }),
  };
}

test('serves the committed openapi.json', async () => {
  const server = await startTestServer(database);

  expect((await server.get('/openapi.json')).body).toEqual(committedDocument);
});

test.each(Object.entries(committedDocument.paths))(
  '%s conforms to openapi.json and never answers 5xx, whatever the parameters',
  async (path, { get: { parameters = [], responses } }) => {
    await insertLiveCourses(database.pool, ['live'], await startFeed());
    await insertCourse(database.pool, 'contact');
    const environment = { VALHALLA_URL: (await startFakeValhalla()).url };
    const server = await startTestServer(database, { environment });
    const success = compileReplyValidator(responses[200]);
    const failure = compileReplyValidator(responses.default);
    const statuses = new Set();

    await fc.assert(
      fc.asyncProperty(createUrlArbitrary(path, parameters), async (url) => {
        const { status, type, body } = await server.get(url);
        const { mediaType, validate } = status === 200 ? success : failure;
        statuses.add(status);

        expect(status).toBeLessThan(500);
        expect(type).toBe(mediaType);
        expect(validate(body), ajv.errorsText(validate.errors)).toBe(true);
      }),
      { numRuns: parameters.length > 0 ? 150 : 1 },
    );
    expect(statuses).toContain(200);
  },
);
