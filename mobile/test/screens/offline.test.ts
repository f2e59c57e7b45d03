import { screen, waitFor } from '@testing-library/react-native';
import { courses, places } from '../stubApi/fixtures';
import { hourMs, nowMs } from '../support/builders';
import {
  changePlace,
  deviceSearchOptions,
  expectCourses,
  expectTimes,
  expectTimesDisabled,
  getCourseNames,
  getTeeTimeButtons,
  openApp,
  openResults,
  pressControl,
  waitForResults,
} from '../support/steps';

const { golfSur, nineHole, cordoba } = courses;
const offlineBanner = 'Offline – times may be out of date';
const unreachableBanner = "Can't reach Teeward – times may be out of date";

/** Completes a search, ends the app, changes the phone and starts the app again. */
async function restartAfterSearch(phoneChanges, options = {}) {
  const app = await openResults(options);
  await waitFor(() => expect(app.storedValues['teeward.savedResults']).toBeDefined());
  await app.stop();
  await app.updatePhone(phoneChanges);
  await app.restart();
  return app;
}

describe('a cold start while offline', () => {
  test('shows the last results, labelled with their age, place and date', async () => {
    await restartAfterSearch({ isOnline: false, nowMs: nowMs + hourMs });

    await expectTimes('08:40', '09:20', '10:00');
    expect(screen.getByText(offlineBanner)).toBeOnTheScreen();
    expect(screen.getByText(/^Saved 1 hour ago · Marbella · Thu,? 14 Jan$/)).toBeOnTheScreen();
    expectTimesDisabled();
  });

  test('shows the last results when the phone cannot be located either', async () => {
    await restartAfterSearch({ isOnline: false, position: null }, deviceSearchOptions);

    await expectCourses(golfSur);
    expect(screen.getByText(/· Last location ·/)).toBeOnTheScreen();
  });

  test('locates the phone again on reconnecting', async () => {
    const app = await restartAfterSearch({ isOnline: false, position: null }, deviceSearchOptions);
    await expectCourses(golfSur);

    await app.updatePhone({ isOnline: true, position: places.marbella });

    await waitForResults();
    expect(screen.queryByText('Where to?')).toBeNull();
  });

  test('keeps a search for today on today at the next place', async () => {
    const phone = { nowMs: Date.parse('2027-01-15T01:00:00+01:00') };
    const app = await restartAfterSearch({ isOnline: false }, { phone });
    await expectCourses(golfSur);
    await app.updatePhone({ isOnline: true });

    await changePlace('Scottsdale', /^Scottsdale, City/);

    expect(await screen.findByText(/^Today · /)).toBeOnTheScreen();
  });

  test('still shows results that are just under 24 hours old', async () => {
    await restartAfterSearch({ isOnline: false, nowMs: nowMs + 24 * hourMs - 1000 });

    await expectCourses(golfSur);
  });

  test('does not show results that are 24 hours old', async () => {
    const app = await restartAfterSearch({ isOnline: false, nowMs: nowMs + 24 * hourMs });

    await waitFor(() => expect(app.store.getState().results.status).toBe('failed'));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(getCourseNames()).toEqual([]);
  });

  test('lets a saved course be opened for its phone number', async () => {
    await restartAfterSearch({ isOnline: false });

    await pressControl(/^Club de Golf Sur/);

    expect(await screen.findByText('+34 900 00 00 00')).toBeOnTheScreen();
  });

  test('replaces the saved times with bookable ones on reconnecting', async () => {
    const app = await restartAfterSearch({ isOnline: false });
    await expectCourses(golfSur);
    app.stubApi.data.slotsByCourseId[golfSur.id] = [['11:00', 50, 4]];

    await app.updatePhone({ isOnline: true });

    await expectTimes('11:00');
    expect(getTeeTimeButtons()[0]).toBeEnabled();
    expect(screen.queryByText(offlineBanner)).toBeNull();
  });
});

test('results on screen expire after 24 hours offline', async () => {
  const app = await openResults();
  await app.updatePhone({ isOnline: false, nowMs: nowMs + 24 * hourMs });

  await app.resume();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(getCourseNames()).toEqual([]);
});

test('a network drop in mid-search keeps the loaded times, and the rest load later', async () => {
  let releaseReply;
  const app = await openApp({
    courses: [golfSur, nineHole],
    configureApi: (stubApi) => (releaseReply = stubApi.hold({ courseId: nineHole.id })),
  });
  await screen.findByText('08:10');

  await app.updatePhone({ isOnline: false });
  releaseReply();
  await screen.findByText(offlineBanner);
  await expectTimes('08:10', '08:40', '09:20');

  await app.updatePhone({ isOnline: true });
  await expectTimes('08:10', '08:40', '09:20', '09:04', '10:16', '11:28');
});

describe('an unreachable server', () => {
  test("shows the last results under their own place's name, until Retry succeeds", async () => {
    const app = await openResults({ courses: [golfSur, cordoba] });
    const removeFault = app.stubApi.refuse('/courses');

    await changePlace('cordoba', 'Córdoba, City · Andalusia, Spain');
    await screen.findByText(unreachableBanner);
    expect(screen.getByText(/^Saved just now · Marbella/)).toBeOnTheScreen();
    expectTimesDisabled();

    removeFault();
    await pressControl('Retry');
    await expectCourses(cordoba);
  });

  test('without saved results, says so and offers Retry', async () => {
    let removeFault;
    await openApp({ configureApi: (stubApi) => (removeFault = stubApi.refuse({})) });
    await screen.findByText("Can't reach Teeward");
    removeFault();

    await pressControl('Retry');

    await waitForResults();
    await expectCourses(golfSur);
  });
});
