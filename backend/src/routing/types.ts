import type { Route } from '../contract/route.ts';
import type { Position } from '../geometry.ts';

export interface RoutingClient {
  /** One entry per destination, in order; null where there is no trustworthy road route. */
  findRoutes: (origin: Position, destinations: Position[]) => Promise<(Route | null)[]>;
}
