import { Router } from 'express';
import type { AvailabilityService } from '../availability/availabilityService.ts';
import {
  cachedTeeTimesQuerySchema,
  coursePathSchema,
  courseTeeTimesQuerySchema,
} from '../contract/requests.ts';
import { parseParameters } from './parseParameters.ts';

export function createTeeTimesRouter(availability: AvailabilityService): Router {
  const router = Router();

  router.get('/courses/:id/teetimes', async (request, response) => {
    const { id } = parseParameters(coursePathSchema, request.params);
    const { date, maxAgeSeconds } = parseParameters(courseTeeTimesQuerySchema, request.query);
    const json = await availability.getTeeTimesJson(id, date, maxAgeSeconds);
    response.type('json').send(json);
  });

  router.get('/teetimes', async (request, response) => {
    const { courseIds, date } = parseParameters(cachedTeeTimesQuerySchema, request.query);
    const json = await availability.listCachedTeeTimesJson(courseIds, date);
    response.type('json').send(json);
  });

  return router;
}
