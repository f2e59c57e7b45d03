import { pino } from 'pino';
import { expect, it } from 'vitest';
import { prepareDatabase } from '../dev/prepareDatabase.ts';
import { insertCourse } from './support/server/courses.ts';
import { useTestDatabase } from './support/server/testServer.ts';

const database = useTestDatabase();

it('adds no demo course beside an existing course', async () => {
  await insertCourse(database.pool, 'real');

  await prepareDatabase(database.url, pino({ enabled: false }));

  expect((await database.pool.query('SELECT id FROM courses')).rows).toEqual([{ id: 'real' }]);
});
