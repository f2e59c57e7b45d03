import { describe, expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase } from '../dev/temporaryDatabase.ts';
import { parseConfig } from '../src/config.ts';
import { useTestDatabase } from './support/database.ts';
import { serveOnLoopback } from './support/loopback.ts';
import { runEntry } from './support/serverProcess.ts';
import { startDatabaseProxy } from './support/tcpProxy.ts';
import { startTestServer } from './support/testServer.ts';

const database = useTestDatabase();

async function createUnmigratedDatabase() {
  const emptyDatabase = await createEmptyDatabase();
  onTestFinished(emptyDatabase.drop);
  return emptyDatabase;
}

describe('configuration', () => {
  test.each([
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['VALHALLA_URL', 'localhost:8002'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['TRUST_PROXY', 'true'],
  ])('refuses %s=%s by name', (name, value) => {
    const environment = { DATABASE_URL: database.url, [name]: value };

    expect(() => parseConfig(environment)).toThrow(`${name} is invalid`);
  });

  test('treats an empty variable as unset', () => {
    const config = parseConfig({ DATABASE_URL: database.url, PORT: '', VALHALLA_URL: '' });

    expect([config.PORT, config.VALHALLA_URL]).toEqual([4000, undefined]);
  });

  test('keeps the value of an invalid DATABASE_URL out of the error', () => {
    expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@host/db' })).toThrow(
      /^DATABASE_URL is invalid(?!.*secret)/,
    );
  });
});

describe.each([
  ['the server', ['src/index.ts']],
  ['the CLI', ['src/cli.ts', 'list-integrations']],
])('%s', (_name, entryArguments) => {
  async function expectOneErrorLine(environment, expectedText) {
    const { exitCode, stderr } = await runEntry(entryArguments, environment);

    expect(exitCode).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  }

  test('says to set a missing DATABASE_URL', async () => {
    await expectOneErrorLine({}, 'DATABASE_URL is not set');
  });

  test('says that the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(database);
    proxy.cut();

    await expectOneErrorLine({ DATABASE_URL: proxy.url }, 'Cannot connect to PostgreSQL');
  });

  test('says to migrate an empty database', async () => {
    const { url } = await createUnmigratedDatabase();

    await expectOneErrorLine({ DATABASE_URL: url }, 'npm run cli -- migrate');
  });
});

test('starts after the migrate command has run on an empty database', async () => {
  const emptyDatabase = await createUnmigratedDatabase();

  await runEntry(['src/cli.ts', 'migrate'], { DATABASE_URL: emptyDatabase.url });

  const server = await startTestServer(emptyDatabase);
  expect((await server.get('/courses?lat=0&lng=0')).body).toEqual([]);
});

test('names a port that is in use', async () => {
  const { port } = new URL(await serveOnLoopback(() => {}));

  const server = startTestServer(database, { environment: { PORT: port } });

  await expect(server).rejects.toThrow(`Port ${port} is in use`);
});
