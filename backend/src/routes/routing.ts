import { Router } from 'express';
import { ProblemError } from '../contract/problem.ts';
import { routeQuerySchema, routesQuerySchema } from '../contract/requests.ts';
import type { RoutingClient } from '../routing/types.ts';
import { parseParameters } from './parseParameters.ts';

export function createRoutingRouter(routing: RoutingClient | undefined): Router {
  const router = Router();

  function getRoutingClient(): RoutingClient {
    if (!routing) throw new ProblemError('routingDisabled', 'VALHALLA_URL is not set.');
    return routing;
  }

  router.get('/route', async (request, response) => {
    const { from, to } = parseParameters(routeQuerySchema, request.query);
    const [route] = await getRoutingClient().findRoutes(from, [to]);
    if (!route) throw new ProblemError('routeNotFound', 'No road route joins from and to.');
    response.json(route);
  });

  router.get('/routes', async (request, response) => {
    const { from, to } = parseParameters(routesQuerySchema, request.query);
    response.json(await getRoutingClient().findRoutes(from, to));
  });

  return router;
}
