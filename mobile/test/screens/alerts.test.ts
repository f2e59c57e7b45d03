import { screen, waitFor } from '@testing-library/react-native';
import { checkAlerts } from '@/store/alertChecks';
import { courses } from '../stubApi/fixtures';
import { buildCourseAlert, hourMs, minuteMs, nowMs } from '../support/builders';
import {
  openApp,
  openCourse,
  openResults,
  openTab,
  pressControl,
  swipeToDelete,
} from '../support/steps';

const { golfSur, singlesOnly } = courses;
const searchAlertLabel = 'Alert me about new times for this search';
const alertAddedText = "Alert set. Your phone decides how often it's checked.";

/** Returns to the app later, when `course` has one more tee time, at 12:05. */
async function returnAfterNewTime(app, course) {
  app.stubApi.data.slotsByCourseId[course.id] = [
    ['08:10', 68, 1],
    ['12:05', 59, 4],
  ];
  await app.updatePhone({ nowMs: nowMs + 5 * minuteMs });
  await app.resume();
  await waitFor(() => expect(app.records.notifications).not.toEqual([]));
}

async function addAlert(buttonName: string) {
  await pressControl(buttonName);
  await screen.findByText(alertAddedText);
}

function openAlertList() {
  const stored = { alerts: [buildCourseAlert(singlesOnly)] };
  return openApp({ path: '/favorites', courses: [singlesOnly], stored });
}

test('the first alert requests the notification permission', async () => {
  const app = await openResults({ courses: [singlesOnly] });
  expect(app.records.permissionRequests).toEqual([]);

  await addAlert('Alert me');

  expect(app.records.permissionRequests).toEqual(['notifications']);
});

test('a new alert shows as on', async () => {
  await openResults({ courses: [singlesOnly] });

  await addAlert('Alert me');

  expect(screen.getByRole('button', { name: 'Alert on' })).toBeOnTheScreen();
});

test('a new alert enables the background checks', async () => {
  const app = await openResults({ courses: [singlesOnly] });

  await addAlert('Alert me');

  expect(app.records.areBackgroundChecksEnabled).toBe(true);
});

test('a denied permission is explained, and no alert is set', async () => {
  await openResults({ courses: [singlesOnly], phone: { notificationPromptResult: 'denied' } });

  await pressControl('Alert me');

  expect(await screen.findByText(/^Alerts need notifications/)).toBeOnTheScreen();
  expect(screen.queryByText('Alert on')).toBeNull();
});

test.each([
  ['course', () => openCourse(golfSur), 'Alert me'],
  ['search', () => openResults(), searchAlertLabel],
])('a %s alert does not announce the times that were on screen', async (_kind, open, label) => {
  const app = await open();
  await addAlert(label);

  await app.store.dispatch(checkAlerts());

  expect(app.records.notifications).toEqual([]);
});

test('a search alert announces a new time on return to the app', async () => {
  const app = await openResults();
  await addAlert(searchAlertLabel);

  await returnAfterNewTime(app, golfSur);

  expect(app.records.notifications).toMatchObject([
    { title: 'New tee time at Club de Golf Sur', body: expect.stringContaining('12:05') },
  ]);
});

describe("a tap on a course alert's notification opens that time", () => {
  async function receiveNotification() {
    const app = await openResults({ courses: [singlesOnly] });
    await addAlert('Alert me');
    await returnAfterNewTime(app, singlesOnly);
    return { app, path: app.records.notifications[0].path };
  }

  test('while the app is running', async () => {
    const { app, path } = await receiveNotification();

    await app.tapNotification(path);

    expect(await screen.findByRole('heading', { name: '12:05' })).toBeOnTheScreen();
    expect(screen.getByText('€118')).toBeOnTheScreen();
  });

  test('when the tap launches the app', async () => {
    const { app, path } = await receiveNotification();
    await app.stop();

    await app.tapNotification(path);
    await app.restart();

    expect(await screen.findByRole('heading', { name: '12:05' })).toBeOnTheScreen();
    expect(await screen.findByText('€118')).toBeOnTheScreen();
  });
});

test('an alert is listed in Favourites after a restart', async () => {
  const app = await openResults();
  await addAlert(searchAlertLabel);

  await app.restart();
  await openTab('Favourites');

  expect(await screen.findByText('Marbella, within 25 km')).toBeOnTheScreen();
  expect(screen.getByText(/your phone decides how often/)).toBeOnTheScreen();
});

test('deleting the last alert disables the background checks', async () => {
  const app = await openAlertList();

  await swipeToDelete(singlesOnly.name);

  expect(screen.queryByText(singlesOnly.name)).toBeNull();
  expect(app.records.areBackgroundChecksEnabled).toBe(false);
});

test('Undo restores a deleted alert with its background checks', async () => {
  const app = await openAlertList();
  await swipeToDelete(singlesOnly.name);

  await pressControl('Undo');

  expect(screen.getByText(singlesOnly.name)).toBeOnTheScreen();
  expect(app.records.areBackgroundChecksEnabled).toBe(true);
});

test('an alert expires with its date', async () => {
  const app = await openAlertList();
  await screen.findByText(singlesOnly.name);

  await app.updatePhone({ nowMs: nowMs + 17 * hourMs });
  await app.resume();

  await waitFor(() => expect(screen.queryByText(singlesOnly.name)).toBeNull());
});
