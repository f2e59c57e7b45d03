import type { Logger } from 'pino';
import { ProblemError } from '../contract/problem.ts';
import type { Route } from '../contract/route.ts';
import { getErrorMessage } from '../errors.ts';
import { getDistanceKm, type Position } from '../geometry.ts';
import { withTimeout } from '../withTimeout.ts';
import type { RoutingClient } from './types.ts';
import { ValhallaApi, ValhallaError } from './valhallaApi.ts';

/** The app falls back to an approximate distance after 4 s. */
const routeTimeoutMs = 3500;
/** Just under Valhalla's default `max_matrix_distance` of 400 km. */
const maxDistanceKm = 395;

/**
 * A target on a road can still fail the whole matrix, for example on an island. Bisecting the
 * targets isolates it, so the others keep their routes.
 */
async function findTargetRoutes(
  api: ValhallaApi,
  origin: Position,
  targets: Position[],
): Promise<(Route | null)[]> {
  if (targets.length === 0) return [];
  try {
    return await api.getMatrixRow(origin, targets);
  } catch (error) {
    if (!(error instanceof ValhallaError && error.isUnroutable)) throw error;
    if (targets.length === 1) return [null];

    const middleIndex = Math.ceil(targets.length / 2);
    const halves = await Promise.all([
      findTargetRoutes(api, origin, targets.slice(0, middleIndex)),
      findTargetRoutes(api, origin, targets.slice(middleIndex)),
    ]);
    return halves.flat();
  }
}

async function findRoutes(
  api: ValhallaApi,
  origin: Position,
  destinations: Position[],
): Promise<(Route | null)[]> {
  const [isOriginLocated, ...isLocated] = await api.locate([origin, ...destinations]);
  const targets = destinations.filter(
    (destination, index) =>
      isOriginLocated && isLocated[index] && getDistanceKm(origin, destination) <= maxDistanceKm,
  );
  const routes = await findTargetRoutes(api, origin, targets);
  const routesByTarget = new Map(targets.map((target, index) => [target, routes[index]]));
  return destinations.map((destination) => routesByTarget.get(destination) ?? null);
}

export function createValhallaClient(
  baseUrl: string,
  logger: Logger,
  timeoutMs = routeTimeoutMs,
): RoutingClient {
  const createTimeoutError = (): Error =>
    new ProblemError('routingTimeout', `The routing engine did not answer within ${timeoutMs} ms.`);

  return {
    async findRoutes(origin, destinations) {
      try {
        return await withTimeout(timeoutMs, createTimeoutError, (signal) =>
          findRoutes(new ValhallaApi(baseUrl, signal), origin, destinations),
        );
      } catch (error) {
        logger.warn({ reason: getErrorMessage(error) }, 'Routing failed');
        if (error instanceof ProblemError) throw error;
        throw new ProblemError('routingFailed', 'The routing engine gave no usable reply.');
      }
    },
  };
}
