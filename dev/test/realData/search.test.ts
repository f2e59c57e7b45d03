import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DateTime } from 'luxon';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { addCleanup, runCleanups } from '../../../backend/bench/support/cleanup.ts';
import { createBenchmarkDatabase } from '../../../backend/bench/support/database.ts';
import { serveOnLoopback } from '../../../backend/bench/support/loopback.ts';
import {
  buildServer,
  runCli,
  startProductionServer,
} from '../../../backend/bench/support/production.ts';
import { importRealData } from '../../../backend/bench/support/realData.ts';
import { startPreview } from '../../browser/startPreview';

const dataDirectory = process.env.REAL_DATA_DIRECTORY;
const chicagoTimeZone = 'America/Chicago';

// The phone's clock is fixed, so midnight during a test does not change its "tomorrow".
const now = DateTime.now().setZone(chicagoTimeZone);
const tomorrow = now.plus({ days: 1 });

let database;
let server;
let preview;

async function openApp(phone = {}) {
  const app = await preview.openApp({
    apiUrl: server.url,
    phone: { nowMs: now.toMillis(), ...phone },
  });
  onTestFinished(app.close);
  return app;
}

/** Serves the recorded teeitup reply, moved to tomorrow with the same local clock times. */
async function startTeeitupReplay() {
  const text = await readFile(path.join(dataDirectory, 'providers/teeitup.json'), 'utf8');
  const { year, month, day } = tomorrow;
  const reply = JSON.parse(text, (key, value) =>
    key === 'teetime'
      ? DateTime.fromISO(value, { zone: chicagoTimeZone }).set({ year, month, day }).toUTC()
      : value,
  );
  return serveOnLoopback((_request, response) => response.end(JSON.stringify(reply)));
}

async function addTeeitupIntegration(course) {
  const config = JSON.stringify({
    alias: 'replay',
    facilityId: 1241,
    baseUrl: await startTeeitupReplay(),
  });
  await runCli(database, 'add-integration', course.id, '--adapter', 'teeitup', '--config', config);
}

async function findNearestCourse({ lat, lng }) {
  const response = await fetch(`${server.url}/courses?lat=${lat}&lng=${lng}&radiusKm=25`);
  const [course] = await response.json();
  expect(course).toMatchObject({ timezone: chicagoTimeZone, availabilityMode: 'contactOnly' });
  return course;
}

async function openAppAtCourse({ lat, lng }) {
  const app = await openApp({ position: { lat, lng }, timeZone: chicagoTimeZone });
  await app.page.getByRole('button', { name: 'Use my location' }).click();
  return app;
}

async function searchTomorrowForOnePlayer(page) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio').nth(1).click();
  await page.getByRole('radio', { name: '1 player' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
}

function listLabels(locator) {
  return locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

function listTeeTimeLabels(page) {
  return listLabels(page.getByRole('button', { name: /^\d\d:\d\d, / }));
}

describe.skipIf(!dataDirectory)('the app on the production server with real data', () => {
  beforeAll(async () => {
    database = await createBenchmarkDatabase();
    await importRealData(database, dataDirectory);
    await buildServer();
    preview = await startPreview();
    addCleanup(preview.stop);
    server = await startProductionServer(database, { CORS_ORIGINS: preview.url });
  });
  afterAll(runCleanups);

  test('"malaga" leads to the courses of Málaga, nearest first', async () => {
    const { page, errors } = await openApp();

    await page.getByRole('button', { name: 'Choose a place' }).click();
    await page.getByLabel('Search for a place').fill('malaga');
    await page.getByRole('button', { name: /^Málaga, City.*Spain/ }).click();

    const listNames = () => page.getByTestId('course-name').allTextContents();
    await expect.poll(listNames).toContain('Lauro Golf');
    const expectedNames = ['Club de Golf de Guadalhorce', 'Lauro Golf'];
    const names = await listNames();
    expect(names.filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
    const distancesKm = (await page.getByText(/^≈.*km$/).allTextContents()).map((text) =>
      parseFloat(text.slice(1)),
    );
    expect(distancesKm.length).toBeGreaterThanOrEqual(names.length);
    expect(distancesKm).toEqual([...distancesKm].sort((left, right) => left - right));
    expect(errors).toEqual([]);
  });

  test('a recorded teeitup reply shows at its local times and prices for one player', async () => {
    const course = await findNearestCourse({ lat: 44.98, lng: -93.27 });
    await addTeeitupIntegration(course);
    const { page } = await openAppAtCourse(course);

    await searchTomorrowForOnePlayer(page);

    await expect
      .poll(() => listTeeTimeLabels(page))
      .toEqual([
        expect.stringMatching(/^12:50, 18 holes, 35 US dollars per player, 1 spot open/),
        expect.stringMatching(/^18:40, 18 holes, 30 US dollars per player, 4 spots open/),
        expect.stringMatching(/^19:00, 18 holes, 24 US dollars per player, 4 spots open/),
      ]);
  });

  test('a contact-only course turns live after add-integration, with no restart', async () => {
    const course = await findNearestCourse({ lat: 41.88, lng: -87.63 });
    const app = await openAppAtCourse(course);
    await searchTomorrowForOnePlayer(app.page);
    await app.page.getByText(/contact them to book/).waitFor();

    await addTeeitupIntegration(course);
    // The app reuses a list of courses for 2 minutes.
    await app.updatePhone({ nowMs: now.plus({ minutes: 3 }).toMillis() });
    await app.resume();

    await app.page.getByText(/^1\sof \d+\scourses with times/).waitFor();
    expect(await listTeeTimeLabels(app.page)).toHaveLength(3);
  });
});
