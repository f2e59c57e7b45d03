import { expect, test } from 'vitest';
import { listCredits } from '../../src/db/sources.ts';
import { createDirectory } from '../support/createDirectory.ts';
import { runEntry } from '../support/serverProcess.ts';
import { useCatalogue } from './useCatalogue.ts';

const catalogue = useCatalogue();

/** Imports `content` by a relative path, as npm passes it from the directory of the command. */
async function runImport(content, ...flags) {
  const directory = await createDirectory({ 'courses.csv': content });
  return runEntry(['src/cli.ts', 'import-courses', 'courses.csv', '--source', 'own', ...flags], {
    DATABASE_URL: catalogue.url,
    INIT_CWD: directory,
  });
}

test('import-courses lists the bad rows and ends with the counts', async () => {
  const rows = ['Olmo,36.7,-4.5', 'Olmo Golf,36.7,-4.5', 'Minigolf,36.7,-4.6', 'Pino,north,-4.5'];

  const { exitCode, stdout } = await runImport(['name,lat,lng', ...rows].join('\n'));

  expect(exitCode).toBe(0);
  expect(stdout.trim().split('\n')).toEqual([
    'line 5: invalid: lat "north" is not a decimal number from -90 to 90',
    'Added 1, updated 0, merged 1, unchanged 0, skipped 2.',
    '  not golf: 1',
    '  invalid: 1',
  ]);
});

test('import-courses stores the stated credit', async () => {
  await runImport(
    'name,lat,lng\nOlmo,36.7,-4.5',
    '--attribution',
    'Federation',
    '--license',
    'CC0',
  );

  expect(await listCredits(catalogue.pool)).toContainEqual({
    text: 'Federation',
    license: 'CC0',
    url: null,
  });
});

test('import-courses fails with one line for a wrong encoding', async () => {
  const { exitCode, stderr } = await runImport(
    Buffer.from('name,lat,lng\nAñil,36.7,-4.5', 'latin1'),
  );

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/\nerror: Cannot read courses.csv: its encoding is not UTF-8.*\n$/);
});
