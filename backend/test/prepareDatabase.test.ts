import { pino } from 'pino';
import { expect, test } from 'vitest';
import { prepareDatabase } from '../dev/prepareDatabase.ts';
import { insertCourse } from './support/courses.ts';
import { useTestDatabase } from './support/database.ts';

const database = useTestDatabase();

test('adds no demo course beside an existing course', async () => {
  await insertCourse(database.pool, 'real');

  await prepareDatabase(database.url, pino({ enabled: false }));

  expect((await database.pool.query('SELECT id FROM courses')).rows).toEqual([{ id: 'real' }]);
});
