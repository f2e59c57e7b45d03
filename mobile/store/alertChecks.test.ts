import { waitFor } from '@testing-library/react-native';
import { courses } from '@/test/stubApi/fixtures';
import {
  buildCourseAlert,
  buildFilters,
  buildOrigin,
  hourMs,
  minuteMs,
  nowMs,
} from '@/test/support/builders';
import { createIdleStore } from '@/test/support/startStore';
import { readStoredValue, serializeStorage } from '@/test/support/storage';
import { removeAlert } from './alertActions';
import { checkAlerts } from './alertChecks';

const { golfSur, providerDown, scottsdale } = courses;
const courseAlert = buildCourseAlert(golfSur);
const searchAlert = { ...courseAlert, id: 'search', target: { kind: 'search', ...buildOrigin() } };

/** Every course has open tee times at `times`. No screen is mounted. */
async function createStoreWithAlerts(alerts, times = ['09:00'], options = {}) {
  const app = await createIdleStore({
    courses: [golfSur, providerDown, scottsdale],
    storedValues: serializeStorage({ alerts }),
    ...options,
    phone: { notificationPermission: 'granted', ...options.phone },
  });
  setOpenTimes(app, times);
  return app;
}

function setOpenTimes({ stubApi: { data } }, times: string[]) {
  for (const { id } of data.courses) data.slotsByCourseId[id] = times.map((time) => [time, 50, 4]);
}

function listAnnouncedTimes({ phone }): string[] {
  return phone.records.notifications.map(({ body }) => body.match(/\d\d:\d\d/)[0]);
}

test('a check with no screen mounted announces a matching time', async () => {
  const app = await createStoreWithAlerts([courseAlert]);

  await app.store.dispatch(checkAlerts());

  expect(app.phone.records.notifications).toEqual([
    {
      title: 'New tee time at Club de Golf Sur',
      body: expect.stringMatching(/14 January · 09:00\n18 holes · 2 players · €50 per player$/),
      path: expect.stringMatching(/^\/tee-time\?courseId=golf-sur&/),
    },
  ]);
});

test("the notification is in the phone's language", async () => {
  const phone = { languageTags: ['es-ES'] };
  const app = await createStoreWithAlerts([courseAlert], ['09:00'], { phone });

  await app.store.dispatch(checkAlerts());

  expect(app.phone.records.notifications[0].body).toContain('18 hoyos · 2 jugadores');
});

test("a time outside the alert's filters is not announced", async () => {
  const alert = buildCourseAlert(golfSur, buildFilters({ timeTo: '10:00' }));
  const app = await createStoreWithAlerts([alert], ['07:10', '09:00', '11:00']);

  await app.store.dispatch(checkAlerts());

  expect(listAnnouncedTimes(app)).toEqual(['09:00']);
});

test('a later check, in a new process, announces only what is new', async () => {
  const first = await createStoreWithAlerts([courseAlert]);
  await first.store.dispatch(checkAlerts());
  const { storedValues } = first;
  const second = await createStoreWithAlerts([], ['09:00', '10:00'], { storedValues });

  await second.store.dispatch(checkAlerts());

  expect(listAnnouncedTimes(second)).toEqual(['10:00']);
});

test('two checks at once announce a time once', async () => {
  const app = await createStoreWithAlerts([courseAlert]);

  await Promise.all([app.store.dispatch(checkAlerts()), app.store.dispatch(checkAlerts())]);

  expect(listAnnouncedTimes(app)).toEqual(['09:00']);
});

test('a time that matches two alerts is announced once', async () => {
  const app = await createStoreWithAlerts([courseAlert, searchAlert]);

  await app.store.dispatch(checkAlerts());
  await app.store.dispatch(checkAlerts());

  expect(listAnnouncedTimes(app)).toEqual(['09:00']);
});

test('many new times make 3 notifications, the last of which counts the rest', async () => {
  const times = ['09:00', '09:10', '09:20', '09:30', '09:40'];
  const app = await createStoreWithAlerts([courseAlert], times);

  await app.store.dispatch(checkAlerts());

  expect(listAnnouncedTimes(app)).toEqual(['09:00', '09:10', '09:20']);
  expect(app.phone.records.notifications[2].body).toMatch(/And 2 more new times$/);
});

test('a time that a failed check missed is announced by the next one', async () => {
  const app = await createStoreWithAlerts([courseAlert], ['09:00'], { phone: { isOnline: false } });
  await app.store.dispatch(checkAlerts());
  app.phone.update({ isOnline: true, nowMs: nowMs + minuteMs });

  await app.store.dispatch(checkAlerts());

  expect(listAnnouncedTimes(app)).toEqual(['09:00']);
});

test('an alert that is deleted during its check announces nothing', async () => {
  const app = await createStoreWithAlerts([courseAlert]);
  const releaseReply = app.stubApi.hold('/courses/{id}/teetimes');
  const check = app.store.dispatch(checkAlerts());
  await waitFor(() => expect(app.stubApi.getRequests('/courses/{id}/teetimes')).toHaveLength(1));

  app.store.dispatch(removeAlert(courseAlert));
  releaseReply();
  await check;

  expect(listAnnouncedTimes(app)).toEqual([]);
});

test("an alert expires when its date ends in the course's time zone", async () => {
  const scottsdaleAlert = buildCourseAlert(scottsdale);
  const phone = { nowMs: nowMs + 18 * hourMs };
  const app = await createStoreWithAlerts([courseAlert, scottsdaleAlert], [], { phone });

  await app.store.dispatch(checkAlerts());

  expect(readStoredValue(app.storedValues, 'alerts')).toEqual([scottsdaleAlert]);
});

test('background checks stop when the last alert has expired', async () => {
  const phone = { nowMs: nowMs + 24 * hourMs };
  const app = await createStoreWithAlerts([courseAlert], [], { phone });
  app.phone.records.areBackgroundChecksEnabled = true;

  await app.store.dispatch(checkAlerts());

  expect(app.phone.records.areBackgroundChecksEnabled).toBe(false);
  expect(app.stubApi.getRequests()).toEqual([]);
});
