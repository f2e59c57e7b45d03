import { Router } from 'express';
import type { Queryable } from '../db/queryable.ts';

export function createHealthRouter(db: Queryable): Router {
  const router = Router();

  router.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/ready', async (_request, response) => {
    await db.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  return router;
}
