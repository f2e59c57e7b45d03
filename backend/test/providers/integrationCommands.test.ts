import path from 'node:path';
import { Command } from 'commander';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createMigratedDatabase } from '../../dev/temporaryDatabase.ts';
import { registerIntegrationCommands } from '../../src/cli/integrations.ts';
import { findIntegrations, recordIntegrationSuccess } from '../../src/db/integrations.ts';
import { insertCourse } from '../support/courses.ts';
import { createDirectory } from '../support/createDirectory.ts';
import { runEntry } from '../support/serverProcess.ts';
import { startProvider, startProviderWithReply } from './support.ts';

let database;

beforeAll(async () => {
  database = await createMigratedDatabase();
  await insertCourse(database.pool, 'c-1', { name: 'Real Club de Golf Peñón' });
  await insertCourse(database.pool, 'c-2', { name: 'Heron Ridge Golf' });
});

beforeEach(() => database.pool.query('DELETE FROM integrations'));

afterAll(() => database.drop());

/** Resolves to what the command printed. */
async function runCommand(...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  vi.stubEnv('DATABASE_URL', database.url);
  try {
    const program = new Command().exitOverride();
    registerIntegrationCommands(program);
    await program.parseAsync(args, { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
    vi.unstubAllEnvs();
  }
}

function addTeeitup(...args) {
  const config = '{"alias":"myclub","facilityId":1241}';
  return runCommand('add-integration', 'c-1', '--adapter', 'teeitup', '--config', config, ...args);
}

function addFeed({ origin }) {
  return addTeeitup('--adapter', 'feed', '--config', JSON.stringify({ url: `${origin}/{date}` }));
}

function listStored() {
  return findIntegrations(database.pool, ['c-1', 'c-2']);
}

describe('find-course', () => {
  test('matches words in any order, without accents', async () => {
    const output = await runCommand('find-course', 'penon', 'CLUB');

    expect(output.split('\n').slice(1)).toEqual([expect.stringMatching(/^c-1 +Real Club/)]);
  });

  test.each(['unknown', '%', "'; --"])('finds nothing for %s', async (query) => {
    await expect(runCommand('find-course', query)).rejects.toThrow('No course matches');
  });
});

describe('add-integration', () => {
  test("defaults to the currency of the course's country", async () => {
    await addTeeitup();

    expect(await listStored()).toEqual([
      {
        courseId: 'c-1',
        adapter: 'teeitup',
        config: { alias: 'myclub', facilityId: 1241 },
        currency: 'EUR',
        timezone: 'Europe/Madrid',
        bookingWindowDays: null,
      },
    ]);
  });

  test('stores the currency and the booking window', async () => {
    await addTeeitup('--currency', 'gbp', '--booking-window-days', '0');

    expect(await listStored()).toMatchObject([{ currency: 'GBP', bookingWindowDays: 0 }]);
  });

  test.each([
    ['--config', '{"alias":"myclub"}', 'facilityId: expected a numeric id'],
    ['--config', '{"alias":"a.example/","facilityId":1}', 'alias: expected only letters'],
    ['--config', '{alias:myclub}', 'config is not valid JSON'],
    ['--adapter', 'golfnow', 'Unknown adapter "golfnow". Expected one of: chronogolf'],
    ['--currency', 'EUX', 'Invalid currency "EUX"'],
    ['--booking-window-days', '7.5', 'Invalid booking window "7.5"'],
  ])('refuses %s %s', async (option, value, expectedMessage) => {
    await expect(addTeeitup(option, value)).rejects.toThrow(expectedMessage);
  });

  test('a changed integration starts without the old status', async () => {
    await addTeeitup();
    await recordIntegrationSuccess(database.pool, 'c-1');

    await addTeeitup('--currency', 'USD');

    expect(await runCommand('list-integrations')).toMatch(/USD +- +-$/);
  });

  test('an identical integration keeps its status', async () => {
    await addTeeitup();
    await recordIntegrationSuccess(database.pool, 'c-1');

    await addTeeitup('--config', '{ "facilityId": 1241, "alias": "myclub" }');

    expect(await runCommand('list-integrations')).toMatch(/EUR +\d{4}-\S+ +-$/);
  });
});

describe('check-integration', () => {
  test("prints the date's tee times", async () => {
    const row = { startsAt: '2027-07-10T08:10', holes: 18, spotsOpen: 2, pricePerPlayer: 52 };
    await addFeed(await startProviderWithReply([row]));

    const output = await runCommand('check-integration', 'c-1', '--date', '2027-07-10');

    expect(output).toMatch(/^08:10 +18 +- +52\.00 +2 +1,2$/m);
  });

  test('reports the failure, which list-integrations then shows', async () => {
    await addFeed(await startProvider((_, response) => response.sendStatus(404)));

    await expect(runCommand('check-integration', 'c-1')).rejects.toThrow(/rejected.*status 404/);

    expect(await runCommand('list-integrations', '--failing')).toMatch(/^c-1 .*status 404/m);
  });

  test('refuses an invalid date', async () => {
    await addFeed(await startProviderWithReply([]));

    await expect(runCommand('check-integration', 'c-1', '--date', '2027-02-30')).rejects.toThrow(
      'Invalid --date',
    );
  });
});

describe('remove-integration', () => {
  test('deletes the integration', async () => {
    await addTeeitup();

    await runCommand('remove-integration', 'c-1');

    expect(await listStored()).toEqual([]);
  });

  test('refuses a course without one', async () => {
    await expect(runCommand('remove-integration', 'c-1')).rejects.toThrow('No integration exists');
  });
});

describe('import-integrations', () => {
  const header = 'courseId,adapter,config,currency';
  const firstRow = 'c-1,golfmanager-public,"{""tenant"":""penon"",""idResource"":2}",';
  const secondRow = 'c-2,golfmanager-public,"{""tenant"":""heron""}",GBP';

  async function importLines(...lines) {
    const directory = await createDirectory({ 'integrations.csv': lines.join('\r\n') });
    return runCommand('import-integrations', path.join(directory, 'integrations.csv'));
  }

  test('counts added and replaced rows', async () => {
    await addTeeitup();

    const output = await importLines(header, firstRow, secondRow);

    expect(output).toBe('Added 1, replaced 1, unchanged 0.');
  });

  test('counts the rows of a repeated import as unchanged', async () => {
    await importLines(header, firstRow, secondRow);

    const output = await importLines(header, firstRow, secondRow);

    expect(output).toBe('Added 0, replaced 0, unchanged 2.');
  });

  test('prints each invalid row on its own line', async () => {
    const directory = await createDirectory({ 'a.csv': `${header}\nc-8,feed,{},\nc-9,feed,{},` });

    const { stderr } = await runEntry(['src/cli.ts', 'import-integrations', 'a.csv'], {
      DATABASE_URL: database.url,
      INIT_CWD: directory,
    });

    expect(stderr.trim().split('\n')).toEqual([
      'error: Nothing was imported. Invalid rows: 2.',
      expect.stringMatching(/^Line 2: No course has the id "c-8"/),
      expect.stringMatching(/^Line 3: No course has the id "c-9"/),
    ]);
  });

  test('reads a file as a spreadsheet saves it', async () => {
    await importLines(
      '\uFEFFIntegrations;;;',
      'Course ID;Adapter;Config;Booking window (days)',
      ';;;',
      'c-2;Golfmanager-Public;"{""tenant"":""heron""}";7',
    );

    expect(await listStored()).toMatchObject([
      { adapter: 'golfmanager-public', config: { tenant: 'heron' }, bookingWindowDays: 7 },
    ]);
  });

  test.each([
    ['c-9,feed,{},', 'Line 3: No course has the id "c-9"'],
    ['c-\0,feed,{},', 'Line 3: No course has the id'],
    [',feed,{},', 'Line 3: courseId is empty'],
    ['c-2,feed,{},', 'Line 3: Invalid config: url'],
    [firstRow, 'Line 3: Course "c-1" is also on line 2'],
  ])('the row %j cancels the import', async (row, expectedMessage) => {
    await expect(importLines(header, firstRow, row)).rejects.toThrow(expectedMessage);

    expect(await listStored()).toEqual([]);
  });
});
