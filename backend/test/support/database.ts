import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createMigratedDatabase } from '../../dev/temporaryDatabase.ts';

/** One database for the test file, without courses at the start of each test. */
export function useTestDatabase() {
  const database = {};
  beforeAll(async () => {
    Object.assign(database, await createMigratedDatabase());
  });
  beforeEach(async () => {
    await database.pool.query('DELETE FROM courses');
  });
  afterAll(() => database.drop());
  return database;
}
