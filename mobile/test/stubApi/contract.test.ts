import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../../backend/openapi.json';
import { endpoints } from './endpoints';
import { courses, places } from './fixtures';
import { startStubApi } from './startStubApi';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
const allCourses = Object.values(courses);
const allCourseIds = allCourses.map((course) => course.id);
const allPositions = allCourses.map(({ lat, lng }) => `${lat},${lng}`);

const urlsByEndpoint = {
  '/courses': ['/courses?lat=36.5&lng=-4.9&radiusKm=100&includePrivate=true'],
  '/courses/{id}': [...allCourseIds, 'missing'].map((id) => `/courses/${id}`),
  '/courses/{id}/teetimes': allCourseIds.map((id) => `/courses/${id}/teetimes?date=2027-01-16`),
  '/teetimes': [`/teetimes?date=2027-01-16&courseIds=${allCourseIds.join(',')}`],
  '/places': [...Object.values(places), { name: 'a' }].map(({ name }) => `/places?q=${name}`),
  '/route': allPositions.map((position) => `/route?from=36.5,-4.9&to=${position}`),
  '/routes': [`/routes?from=36.5,-4.9&to=${allPositions.join(';')}`],
  '/credits': ['/credits'],
};

async function listSchemaErrors(endpoint, response) {
  const { responses } = openApi.paths[endpoint].get;
  const [mediaType] = response.headers.get('content-type').split(';');
  const { schema } = (responses[response.status] ?? responses.default).content[mediaType];
  const validate = ajv.compile({ ...schema, components: openApi.components });
  validate(await response.json());
  return validate.errors ?? [];
}

let stubApi;
beforeEach(async () => {
  stubApi = await startStubApi();
});
afterEach(() => stubApi.stop());

test.each(endpoints)('replies of %s satisfy openapi.json', async (endpoint) => {
  stubApi.data.cachedCourseIds = 'all';

  for (const url of urlsByEndpoint[endpoint]) {
    const response = await fetch(stubApi.url + url);

    expect({ url, errors: await listSchemaErrors(endpoint, response) }).toEqual({
      url,
      errors: [],
    });
  }
});

test('an injected failure is a problem document of openapi.json', async () => {
  stubApi.fail('/credits');

  const response = await fetch(`${stubApi.url}/credits`);

  expect(response.status).toBe(500);
  expect(await listSchemaErrors('/credits', response)).toEqual([]);
});
