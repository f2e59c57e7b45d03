import type { Logger } from 'pino';
import type { Queryable } from '../db/queryable.ts';
import type { AvailabilitySettings } from './settings.ts';

export type Clock = () => Date;

export interface AvailabilityContext {
  /** A pool: each query borrows a connection, so none is held during a provider call. */
  db: Queryable;
  clock: Clock;
  logger: Logger;
  settings: AvailabilitySettings;
}
