import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathItemObject,
} from 'zod-openapi';
import { courseSchema } from './course.ts';
import { creditSchema } from './credit.ts';
import { placeSchema } from './place.ts';
import { problemSchema } from './problem.ts';
import {
  cachedTeeTimesQuerySchema,
  coursePathSchema,
  coursesQuerySchema,
  courseTeeTimesQuerySchema,
  placesQuerySchema,
  routeQuerySchema,
  routesQuerySchema,
} from './requests.ts';
import { routeSchema } from './route.ts';
import { courseAvailabilitySchema, teeTimeSchema } from './teeTime.ts';

interface Operation extends Pick<ZodOpenApiOperationObject, 'requestParams'> {
  operationId: string;
  summary: string;
  replySchema: z.ZodType;
}

const statusSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Status' });

function describeGet({ replySchema, ...operation }: Operation): ZodOpenApiPathItemObject {
  const responses = {
    200: { description: 'Success.', content: { 'application/json': { schema: replySchema } } },
    default: {
      description: 'Failure.',
      content: { 'application/problem+json': { schema: problemSchema } },
    },
  };
  return { get: { ...operation, responses } };
}

export const openApiDocument = createDocument({
  openapi: '3.1.0',
  info: { title: 'Teeward API', version: '1.1.0' },
  paths: {
    '/courses': describeGet({
      operationId: 'listCourses',
      summary: 'Up to 100 courses within the radius, nearest first.',
      requestParams: { query: coursesQuerySchema },
      replySchema: z.array(courseSchema),
    }),
    '/courses/{id}': describeGet({
      operationId: 'getCourse',
      summary: 'One course.',
      requestParams: { path: coursePathSchema },
      replySchema: courseSchema,
    }),
    '/courses/{id}/teetimes': describeGet({
      operationId: 'listCourseTeeTimes',
      summary: "A live course's tee times, from the cache when fresh, else from its provider.",
      requestParams: { path: coursePathSchema, query: courseTeeTimesQuerySchema },
      replySchema: z.array(teeTimeSchema),
    }),
    '/teetimes': describeGet({
      operationId: 'listCachedTeeTimes',
      summary: 'Tee times of the courses that are fresh in the cache. Starts refreshing the rest.',
      requestParams: { query: cachedTeeTimesQuerySchema },
      replySchema: z.array(courseAvailabilitySchema),
    }),
    '/places': describeGet({
      operationId: 'searchPlaces',
      summary: 'Up to 10 place suggestions, best first.',
      requestParams: { query: placesQuerySchema },
      replySchema: z.array(placeSchema),
    }),
    '/route': describeGet({
      operationId: 'getRoute',
      summary: 'Road distance and driving time to one destination.',
      requestParams: { query: routeQuerySchema },
      replySchema: routeSchema,
    }),
    '/routes': describeGet({
      operationId: 'listRoutes',
      summary: 'One entry per destination, in order; null where there is no trustworthy route.',
      requestParams: { query: routesQuerySchema },
      replySchema: z.array(routeSchema.nullable()),
    }),
    '/credits': describeGet({
      operationId: 'listCredits',
      summary: 'Attribution for the imported data sources.',
      replySchema: z.array(creditSchema),
    }),
    '/health': describeGet({
      operationId: 'getHealth',
      summary: 'Liveness of the process.',
      replySchema: statusSchema,
    }),
    '/ready': describeGet({
      operationId: 'getReadiness',
      summary: 'Succeeds while the database answers.',
      replySchema: statusSchema,
    }),
  },
});
