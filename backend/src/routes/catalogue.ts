import { Router } from 'express';
import type { AvailabilityService } from '../availability/availabilityService.ts';
import { coursePathSchema, coursesQuerySchema, placesQuerySchema } from '../contract/requests.ts';
import { findCoursesWithinRadius, getCourse } from '../db/courses.ts';
import type { Queryable } from '../db/queryable.ts';
import { listCredits } from '../db/sources.ts';
import { searchPlaces } from '../placeSearch/searchPlaces.ts';
import { parseParameters } from './parseParameters.ts';

export function createCatalogueRouter(db: Queryable, availability: AvailabilityService): Router {
  const router = Router();

  router.get('/courses', async (request, response) => {
    const query = parseParameters(coursesQuerySchema, request.query);
    const courses = await findCoursesWithinRadius(db, query);
    response.json(courses);

    const liveCourses = courses.filter((course) => course.availabilityMode === 'live');
    if (query.prefetchDate && liveCourses.length > 0) {
      availability.prefetch(
        liveCourses.map((course) => course.id),
        query.prefetchDate,
      );
    }
  });

  router.get('/courses/:id', async (request, response) => {
    const { id } = parseParameters(coursePathSchema, request.params);
    response.json(await getCourse(db, id));
  });

  router.get('/places', async (request, response) => {
    const { q, lat, lng } = parseParameters(placesQuerySchema, request.query);
    const near = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
    response.json(await searchPlaces(db, { query: q, near }));
  });

  router.get('/credits', async (_request, response) => {
    response.json(await listCredits(db));
  });

  return router;
}
