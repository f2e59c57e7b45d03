import { screen, waitFor } from '@testing-library/react-native';
import { buildTeeTimePath } from '@/lib/routes';
import { courses, places } from '../stubApi/fixtures';
import { buildOrigin, buildTeeTimes } from '../support/builders';
import {
  deviceSearchOptions,
  expectTimes,
  openApp,
  openResults,
  pressControl,
} from '../support/steps';

const { golfSur, mixedRates, scottsdale } = courses;
const recheck = { query: { maxAgeSeconds: '15' } };

async function openSheet(time: string, options = {}) {
  const app = await openResults(options);
  await pressControl(new RegExp(`^${time}, `));
  await screen.findByRole('heading', { name: time });
  return app;
}

/** Opens the 08:10 slot after the provider's tee sheet has changed to `slots`. */
async function openChangedSheet(slots) {
  const app = await openResults();
  app.stubApi.data.slotsByCourseId[golfSur.id] = slots;
  await pressControl(/^08:10, /);
  return app;
}

test('the sheet shows the date, holes, open spots, price and total', async () => {
  await openSheet('08:10');

  expect(screen.getByText(/^Thursday,? 14 January · 18 holes · 4 open$/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '2 players' })).toBeChecked();
  expect(screen.getByText('€68 per player × 2')).toBeOnTheScreen();
  expect(screen.getByText('€136')).toBeOnTheScreen();
});

test('the total and the booking link follow the chosen player count', async () => {
  const app = await openSheet('08:10');

  await pressControl('3 players', 'radio');
  await pressControl('Book on provider');

  expect(screen.getByText('€204')).toBeOnTheScreen();
  expect(app.records.openedLinks).toEqual([
    { target: 'browser', url: 'https://golf-sur.example/book?date=2027-01-14&holes=18&players=3' },
  ]);
});

test('party sizes that the provider does not sell are disabled', async () => {
  await openSheet('07:50', { courses: [mixedRates] });

  const disabledSizes = screen.getAllByRole('radio', { disabled: true });

  expect(disabledSizes.map((size) => size.props.accessibilityLabel)).toEqual([
    '1 player',
    '3 players',
  ]);
});

test('an unknown price says so, and has no total', async () => {
  await openSheet('10:20', { courses: [mixedRates] });

  expect(screen.getByText('Price not listed')).toBeOnTheScreen();
  expect(screen.queryByText('Total')).toBeNull();
});

test('a time without a booking link offers the contacts', async () => {
  const slots = [['08:10', 68, 4, { bookingUrl: null }]];
  await openSheet('08:10', {
    configureApi: ({ data }) => (data.slotsByCourseId[golfSur.id] = slots),
  });

  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
  expect(screen.queryByText('Book on provider')).toBeNull();
});

describe('the re-check', () => {
  test('requests data at most 15 seconds old', async () => {
    const app = await openSheet('08:10');

    await waitFor(() => expect(app.stubApi.getRequests(recheck)).toHaveLength(1));
  });

  test('says that a slot has gone, and offers the nearest alternatives', async () => {
    await openChangedSheet(['07:50', '08:20', '09:00', '12:00'].map((time) => [time, 68, 4]));

    expect(await screen.findByText('This tee time is no longer available')).toBeOnTheScreen();
    await expectTimes('07:50', '08:20', '09:00');
    expect(screen.queryByText('Book on provider')).toBeNull();
  });

  test('lets an alternative be booked', async () => {
    await openChangedSheet([['08:20', 50, 4]]);
    await screen.findByText('Nearest alternatives');

    await pressControl(/^08:20, /);

    expect(await screen.findByText('€100')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book on provider' })).toBeEnabled();
  });

  test('says that a slot no longer fits the party', async () => {
    await openChangedSheet([['08:10', 68, 1]]);

    expect(await screen.findByText(/no longer available for 2 players$/)).toBeOnTheScreen();
  });

  test('says that the price has changed, and totals the new one', async () => {
    await openChangedSheet([
      ['08:10', 75, 4],
      ['08:40', 68, 4],
    ]);

    expect(await screen.findByText('The price has changed from €68 to €75')).toBeOnTheScreen();
    expect(screen.getByText('€150')).toBeOnTheScreen();
    await expectTimes('08:40');
  });

  test('says that a time in the past has gone, although the server refuses its date', async () => {
    const [pastTeeTime] = buildTeeTimes([['08:10', 68, 4]], golfSur, '2027-01-12');

    await openApp({
      path: buildTeeTimePath(pastTeeTime, 2),
      configureApi: (stubApi) => stubApi.fail(recheck),
    });

    expect(await screen.findByText('This tee time is no longer available')).toBeOnTheScreen();
  });

  test('does not block booking when it fails', async () => {
    const app = await openSheet('08:10', { configureApi: (stubApi) => stubApi.fail(recheck) });
    await screen.findByText("Couldn't confirm that it's still open");

    await pressControl('Book on provider');

    expect(app.records.openedLinks).toHaveLength(1);
  });
});

describe('travel and daylight', () => {
  test('"Leave by" is shown when the search is around the phone', async () => {
    await openSheet('08:10', deviceSearchOptions);

    expect(await screen.findByText('Leave by 07:35')).toBeOnTheScreen();
  });

  test('a search around a chosen place shows the finish but no departure', async () => {
    await openSheet('08:10');

    expect(screen.getByText('Finish about 12:25')).toBeOnTheScreen();
    expect(screen.queryByText(/^Leave/)).toBeNull();
  });

  test('a late round warns of the sunset', async () => {
    await openSheet('15:00', {
      phone: { nowMs: Date.parse('2027-01-14T14:00:00+01:00') },
      courses: [courses.longName],
    });

    expect(screen.getByText(/^Sunset is at 18:2\d, so you may not finish$/)).toBeOnTheScreen();
  });
});

describe('hand-offs', () => {
  test('Share sends text that is complete without the app', async () => {
    const app = await openSheet('08:10');

    await pressControl('Share');

    expect(app.records.sharedTexts[0].split('\n')).toEqual([
      'Golf at Club de Golf Sur, Marbella',
      expect.stringMatching(/^Thursday,? 14 January · 08:10$/),
      '18 holes · 2 players · €68 per player',
      'Book: https://golf-sur.example/book?date=2027-01-14&holes=18&players=2',
    ]);
  });

  test('a calendar event for another time zone is at the right instant', async () => {
    const stored = { origin: buildOrigin(places.scottsdale) };
    const phone = { nowMs: Date.parse('2027-01-14T07:00:00-07:00') };
    const app = await openSheet('08:30', { courses: [scottsdale], stored, phone });

    await pressControl('Add to calendar');

    expect(app.records.calendarEvents).toMatchObject([
      {
        title: 'Golf at Saguaro Wash Golf Club',
        startsAt: new Date('2027-01-14T15:30:00Z'),
        endsAt: new Date('2027-01-14T19:45:00Z'),
        timeZone: 'America/Phoenix',
      },
    ]);
  });

  test('a calendar that cannot be opened is reported on the sheet', async () => {
    await openSheet('08:10', { phone: { canOpenOtherApps: false } });

    await pressControl('Add to calendar');

    expect(await screen.findByText("Couldn't open your calendar")).toBeOnTheScreen();
  });
});
