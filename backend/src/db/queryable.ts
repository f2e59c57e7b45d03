import type pg from 'pg';

/** A pool, or one client inside a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;
