import { waitFor } from '@testing-library/react-native';
import { checkAlerts } from '@/store/alertChecks';
import { selectResultItems } from '@/store/selectors/results';
import { storedKeys } from '@/store/storage/storedKeys';
import { courses } from '../stubApi/fixtures';
import { createIdleStore, startStore, waitForStart } from '../support/startStore';
import version1 from './version1.json';

// Phones hold data in this format. When the format changes, migrate it and keep this file as it is.
const storedValues = Object.fromEntries(
  Object.entries(version1).map(([key, envelope]) => [key, JSON.stringify(envelope)]),
);

test.each(storedKeys)('$name of format version 1 opens', async ({ name, select }) => {
  const { store } = await startStore({ storedValues, phone: { isOnline: false } });

  await waitForStart(store);

  expect(select(store.getState())).toEqual(version1[`teeward.${name}`].value);
});

test('savedResults of format version 1 opens', async () => {
  const { store } = await startStore({ storedValues, phone: { isOnline: false } });

  await waitFor(() =>
    expect(selectResultItems(store.getState())).toMatchObject([
      {
        course: { name: 'Club de Golf Sur' },
        distance: { meters: 3150, approximate: false },
        teeTimes: [{ startsAt: '2027-01-14T08:10:00+01:00', pricePerPlayer: 68 }],
      },
    ]),
  );
});

test('a time that an alert of format version 1 has seen is not announced again', async () => {
  const { store, stubApi, phone } = await createIdleStore({
    storedValues,
    phone: { notificationPermission: 'granted' },
  });
  stubApi.data.slotsByCourseId[courses.golfSur.id] = [
    ['08:10', 68, 4],
    ['08:20', 68, 4],
  ];

  await store.dispatch(checkAlerts());

  expect(phone.records.notifications).toMatchObject([{ body: expect.stringContaining('08:20') }]);
});
