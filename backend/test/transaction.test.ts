import { expect, test } from 'vitest';
import { withTransaction } from '../src/db/transaction.ts';
import { insertCourse } from './support/courses.ts';
import { useTestDatabase } from './support/database.ts';

const database = useTestDatabase();

async function countCourses() {
  return (await database.pool.query('SELECT 1 FROM courses')).rowCount;
}

test('commits when the action resolves', async () => {
  await withTransaction(database.pool, (client) => insertCourse(client, 'c1'));

  expect(await countCourses()).toBe(1);
});

test('rolls back and rethrows when the action rejects', async () => {
  const transaction = withTransaction(database.pool, async (client) => {
    await insertCourse(client, 'c1');
    throw new Error('Action failed.');
  });

  await expect(transaction).rejects.toThrow('Action failed.');
  expect(await countCourses()).toBe(0);
});
