import type { Command } from 'commander';
import type pg from 'pg';
import { findCountryCodesByCourseId, findCourseSummaries } from '../db/courseLookup.ts';
import {
  deleteIntegration,
  listIntegrationStatuses,
  saveIntegrations,
} from '../db/integrations.ts';
import { withTransaction } from '../db/transaction.ts';
import { importIntegrations } from '../importers/integrations.ts';
import { parseIntegration, type IntegrationInput } from '../providers/parseIntegration.ts';
import { createAdapterRegistry } from '../providers/registry.ts';
import type { AdapterRegistry } from '../providers/types.ts';
import { checkIntegration } from './checkIntegration.ts';
import { printTable } from './printTable.ts';
import { withDatabase } from './withDatabase.ts';

const maxFoundCourses = 50;

async function printMatchingCourses(pool: pg.Pool, query: string): Promise<void> {
  const courses = await findCourseSummaries(pool, query, maxFoundCourses + 1);
  if (courses.length === 0) throw new Error(`No course matches "${query}".`);
  printTable(
    courses.slice(0, maxFoundCourses).map((course) => ({
      Id: course.id,
      Name: course.name,
      Town: course.municipality,
      Country: course.countryCode,
      Adapter: course.adapter,
    })),
  );
  if (courses.length > maxFoundCourses) {
    console.log(`More than ${maxFoundCourses} courses match. Add a word of the name or the town.`);
  }
}

async function addIntegration(
  pool: pg.Pool,
  adapters: AdapterRegistry,
  input: IntegrationInput,
): Promise<void> {
  const countryCodes = await findCountryCodesByCourseId(pool, [input.courseId]);
  const integration = parseIntegration(input, adapters, countryCodes);
  const counts = await withTransaction(pool, (client) => saveIntegrations(client, [integration]));
  const subject = `the ${integration.adapter} integration of ${integration.courseId}`;
  if (counts.unchangedCount > 0) console.log(`No change to ${subject}.`);
  else console.log(`Saved ${subject}, with prices in ${integration.currency}.`);
}

async function importFile(pool: pg.Pool, adapters: AdapterRegistry, file: string): Promise<void> {
  const result = await importIntegrations(pool, adapters, file);
  const { addedCount, replacedCount, unchangedCount, ignoredHeaders } = result;
  if (ignoredHeaders.length > 0) console.log(`Ignored columns: ${ignoredHeaders.join(', ')}.`);
  console.log(`Added ${addedCount}, replaced ${replacedCount}, unchanged ${unchangedCount}.`);
}

async function printIntegrations(pool: pg.Pool, onlyFailing: boolean): Promise<void> {
  const statuses = await listIntegrationStatuses(pool, onlyFailing);
  if (statuses.length === 0) {
    console.log(onlyFailing ? 'No integration is failing.' : 'No course has an integration.');
    return;
  }
  printTable(
    statuses.map((status) => ({
      Id: status.courseId,
      Course: status.courseName,
      Adapter: status.adapter,
      Currency: status.currency,
      'Last success': status.lastSuccessAt?.toISOString() ?? null,
      'Last error': status.lastErrorAt && `${status.lastErrorAt.toISOString()} ${status.lastError}`,
    })),
  );
}

async function removeIntegration(pool: pg.Pool, courseId: string): Promise<void> {
  const wasDeleted = await deleteIntegration(pool, courseId);
  if (!wasDeleted) throw new Error(`No integration exists for course "${courseId}".`);
  console.log(`Removed the integration of ${courseId}. The course is now contact-only.`);
}

export function registerIntegrationCommands(program: Command): void {
  const adapters = createAdapterRegistry(process.env);

  program
    .command('find-course <name...>')
    .description('print the ids of the courses whose name or town contains every word')
    .action((words: string[]) =>
      withDatabase((pool) => printMatchingCourses(pool, words.join(' '))),
    );

  program
    .command('add-integration <courseId>')
    .description("connect a course to its tee sheet, replacing the course's current integration")
    .requiredOption('--adapter <name>', [...adapters.keys()].join(', '))
    .requiredOption('--config <json>', "the adapter's config; see docs/providers.md")
    .option('--currency <code>', "ISO 4217 code of the prices (default: the course's country)")
    .option('--booking-window-days <days>', 'how many days before a date its booking opens')
    .action((courseId: string, options: Omit<IntegrationInput, 'courseId'>) =>
      withDatabase((pool) => addIntegration(pool, adapters, { ...options, courseId })),
    );

  program
    .command('import-integrations <csv>')
    .description('add or replace the integrations in a CSV file; one invalid row cancels all')
    .action((file: string) => withDatabase((pool) => importFile(pool, adapters, file)));

  program
    .command('list-integrations')
    .description('print each integration with its last success and last error')
    .option('--failing', 'only those whose most recent fetch failed', false)
    .action(({ failing }: { failing: boolean }) =>
      withDatabase((pool) => printIntegrations(pool, failing)),
    );

  program
    .command('check-integration <courseId>')
    .description("fetch a day's tee times from the provider and print them, or the failure")
    .option('--date <YYYY-MM-DD>', 'course-local date (default: today)')
    .action((courseId: string, { date }: { date?: string }) =>
      withDatabase((pool) => checkIntegration(pool, adapters, courseId, date)),
    );

  program
    .command('remove-integration <courseId>')
    .description('make a course contact-only again')
    .action((courseId: string) => withDatabase((pool) => removeIntegration(pool, courseId)));
}
