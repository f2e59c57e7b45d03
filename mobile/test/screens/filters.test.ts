import { screen, within } from '@testing-library/react-native';
import { courses } from '../stubApi/fixtures';
import {
  applyFilter,
  expectCourses,
  expectTimes,
  openApp,
  openFilters,
  openResults,
  pressControl,
  setControlValue,
} from '../support/steps';

const { golfSur, nineHole, contactOnly, noContacts, privateClub, distant, mixedRates } = courses;
const defaultSummary = 'Today · Any time · 2 players · 25 km';

test('the dates run from today to 14 days ahead', async () => {
  await openApp({ path: '/filters' });

  const days = within(await screen.findByLabelText('Date')).getAllByRole('radio');

  expect(days).toHaveLength(15);
  expect(days[0]).toHaveAccessibleName(/^Today, Thursday,? 14 January/);
  expect(days[14]).toHaveAccessibleName(/28 January/);
});

test("applying another date shows that day's prices", async () => {
  await openResults();

  await applyFilter(/15 January/, 'radio');

  expect(await screen.findByLabelText(/^08:10, 18 holes, 73 euros/)).toBeOnTheScreen();
  expect(screen.getByText(/^Tomorrow · /)).toBeOnTheScreen();
});

test('the window cannot extend beyond 05:00–21:00', async () => {
  await openApp({ path: '/filters' });

  expect(await screen.findByLabelText('Earliest: 30 minutes earlier')).toBeDisabled();
  expect(screen.getByLabelText('Latest: 30 minutes later')).toBeDisabled();
  expect(screen.getByText('05:00')).toBeOnTheScreen();
  expect(screen.getByText('21:00')).toBeOnTheScreen();
});

test('earliest cannot pass latest', async () => {
  await openApp({ path: '/filters' });
  await pressControl('Afternoon', 'checkbox');

  for (let step = 0; step < 8; step++) await pressControl('Earliest: 30 minutes later');

  expect(screen.getAllByText('16:00')).toHaveLength(2);
  expect(screen.getByLabelText('Earliest: 30 minutes later')).toBeDisabled();
  expect(screen.getByLabelText('Latest: 30 minutes earlier')).toBeDisabled();
});

test.each([
  ['Morning', ['09:04', '10:16', '11:28']],
  ['Afternoon', ['13:00']],
  ['Twilight', ['16:12']],
])('the %s preset lists %j', async (preset, expectedTimes) => {
  const slots = ['09:04', '10:16', '11:28', '13:00', '16:12'].map((time) => [time, 40, 4]);
  await openResults({ configureApi: ({ data }) => (data.slotsByCourseId[golfSur.id] = slots) });

  await applyFilter(preset, 'checkbox');

  await expectTimes(...expectedTimes);
});

describe('course types', () => {
  const options = { courses: [golfSur, nineHole, contactOnly, noContacts] };

  test('choosing 18-hole includes courses whose type is not listed', async () => {
    await openResults(options);

    await applyFilter('18-hole', 'checkbox');

    await expectCourses(golfSur, noContacts);
  });

  test('several types combine, and "Not listed" can be turned off', async () => {
    await openResults(options);
    await openFilters();

    for (const type of ['9-hole', 'Pitch & putt', 'Not listed'])
      await pressControl(type, 'checkbox');
    await pressControl('Apply');

    await expectCourses(nineHole, contactOnly);
  });
});

test('the private clubs switch adds them, marked "Members only"', async () => {
  await openResults({ courses: [golfSur, privateClub] });
  await expectCourses(golfSur);
  await openFilters();

  await setControlValue('Include private clubs', true);
  await pressControl('Apply');

  await expectCourses(golfSur, privateClub);
  expect(screen.getByText('Members only')).toBeOnTheScreen();
});

test('the radius ranges from 5 to 100 km', async () => {
  await openApp({ path: '/filters' });

  const slider = await screen.findByLabelText('Radius (straight line)');

  expect(slider.props).toMatchObject({ minimumValue: 5, maximumValue: 100, value: 25 });
});

test('a wider radius finds a distant course', async () => {
  await openResults({ courses: [golfSur, distant] });
  await openFilters();

  await setControlValue('Radius (straight line)', 50);
  await pressControl('Apply');

  await expectCourses(golfSur, distant);
});

test('a maximum price hides more expensive times', async () => {
  await openResults();
  await openFilters();

  await setControlValue('Maximum price per player', 8);
  await pressControl('Apply');

  expect(await screen.findByText(/Up to €45/)).toBeOnTheScreen();
  await expectTimes('14:40', '15:10', '15:50');
});

test('the round length filter keeps only rounds of that length', async () => {
  await openResults({ courses: [mixedRates] });

  await applyFilter('9 holes', 'radio');

  await expectTimes('07:50', '09:10');
});

test('the daylight filter hides rounds that may end after sunset', async () => {
  await openResults();
  await openFilters();

  await pressControl('Afternoon', 'checkbox');
  await setControlValue('Finish in daylight', true);
  await pressControl('Apply');

  await expectTimes('13:00');
});

test('Reset restores the defaults', async () => {
  await openResults();
  await applyFilter('4 players', 'radio');
  await openFilters();
  await pressControl('Twilight', 'checkbox');

  await pressControl('Reset');
  await pressControl('Apply');

  expect(await screen.findByText(defaultSummary)).toBeOnTheScreen();
});

test('closing the sheet discards its changes', async () => {
  await openResults();
  await openFilters();
  await pressControl('4 players', 'radio');

  await pressControl('Close');

  expect(await screen.findByText(defaultSummary)).toBeOnTheScreen();
});
