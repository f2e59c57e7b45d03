import { screen } from '@testing-library/react-native';
import { courses } from '../stubApi/fixtures';
import { applyFilter, expectTimes, getTimes, openResults, pressControl } from '../support/steps';

const { afternoonOnly, singlesOnly, shortBookingWindow } = courses;

test('times outside the window are explained and offered, but not listed', async () => {
  await openResults({ courses: [afternoonOnly] });
  await applyFilter('Morning', 'checkbox');
  expect(await screen.findByText('No tee times match')).toBeOnTheScreen();
  expect(screen.getByText('There are times after your window.')).toBeOnTheScreen();
  expect(getTimes()).toEqual([]);

  await pressControl('See 4 later times');

  await expectTimes('12:30', '13:10', '13:50');
});

test('times for a smaller party are explained and offered', async () => {
  await openResults({ courses: [singlesOnly] });
  expect(screen.getByText('There are times, but not for 2 players.')).toBeOnTheScreen();

  await pressControl('See times for 1 player');

  await expectTimes('09:00', '11:10');
});

test('a date that is not open for booking says when it opens, and offers the last open day', async () => {
  await openResults({ courses: [shortBookingWindow] });
  await applyFilter(/19 January/, 'radio');
  expect(await screen.findByText(/^Booking for this day opens Sat,? 16 Jan/)).toBeOnTheScreen();

  await pressControl(/^Try Sun,? 17 Jan/);

  await expectTimes('08:30', '10:30', '12:20');
});

test('when today is over, Results offers tomorrow', async () => {
  await openResults({ phone: { nowMs: Date.parse('2027-01-14T18:00:00+01:00') } });
  expect(screen.getByText('No more tee times today')).toBeOnTheScreen();

  await pressControl('See tomorrow');

  await expectTimes('08:10', '08:40', '09:20');
  expect(screen.queryByText('No more tee times today')).toBeNull();
});
