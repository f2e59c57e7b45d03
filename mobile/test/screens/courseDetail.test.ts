import { screen, waitFor } from '@testing-library/react-native';
import { courses } from '../stubApi/fixtures';
import { today } from '../support/builders';
import { expectTimes, openCourse, pressControl } from '../support/steps';

const { golfSur, nineHole, contactOnly, noContacts, mixedRates, providerDown } = courses;

test('the page shows every field of the course', async () => {
  await openCourse(golfSur);

  const expectedTexts = [
    /Camino de los Naranjos 12/,
    '+34 900 00 00 00',
    'golf-sur.example',
    'reservas@golf-sur.example',
    '18-hole',
    'Holes',
    '72',
    '3.2',
    'Driving range',
    'Live',
    'updated just now',
  ];
  for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('a missing field leaves no empty row or heading', async () => {
  await openCourse(noContacts);

  for (const text of ['Holes', 'Par', 'Facilities', 'Call the course', /null|undefined|^,|, $/]) {
    expect(screen.queryByText(text)).toBeNull();
  }
  expect(screen.getByText('Walk in and ask for a tee time')).toBeOnTheScreen();
});

test('a contact-only course says so, and requests no tee times', async () => {
  const app = await openCourse(contactOnly);

  expect(screen.getByText('Contact only')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Date')).toBeNull();
  expect(app.stubApi.getRequests('/courses/{id}/teetimes')).toEqual([]);
});

test('the grid is filtered by players', async () => {
  await openCourse(nineHole);
  await expectTimes('09:04', '10:16', '11:28', '16:12');

  await pressControl('4 players', 'radio');

  await expectTimes('10:16', '11:28');
});

test('the grid shows one round length at a time', async () => {
  await openCourse(mixedRates);
  await expectTimes('07:50', '10:20', '12:40');

  await pressControl('9 holes', 'radio');

  await expectTimes('07:50', '09:10');
});

test('the day strip changes the date of the grid', async () => {
  await openCourse(golfSur);

  await pressControl(/16 January/, 'radio');

  expect(await screen.findByLabelText(/^08:10, 18 holes, 82 euros/)).toBeOnTheScreen();
});

test("the day strip shows each visible day's lowest price, from the cache batch", async () => {
  const app = await openCourse(golfSur, {
    configureApi: ({ data }) => (data.cachedCourseIds = 'all'),
  });

  expect(await screen.findByLabelText(/15 January, €41$/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/18 January, €25$/)).toBeOnTheScreen();
  const requests = app.stubApi.getRequests('/courses/{id}/teetimes');
  expect(requests.filter((request) => request.query.date !== today)).toEqual([]);
});

test("the selected day does not wait for the other days' prices", async () => {
  const app = await openCourse(nineHole, { configureApi: (stubApi) => stubApi.hold('/teetimes') });

  await expectTimes('09:04', '10:16', '11:28', '16:12');

  await waitFor(() => expect(app.stubApi.getRequests('/teetimes')[0].isPending).toBe(true));
});

test('the page shows the sunset', async () => {
  await openCourse(golfSur);

  expect(screen.getByText(/^18:2\d$/)).toBeOnTheScreen();
});

test('only a round that may end after sunset is marked', async () => {
  await openCourse(golfSur);

  expect(await screen.findByLabelText(/^14:40.*may not finish in daylight$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^13:00.*spots open$/)).toBeOnTheScreen();
});

test.each([
  ['2027-06-21', '24 h', 0],
  ['2027-12-21', '0 h', 4],
])('in Tromsø on %s, daylight is %s and %d rounds are marked', async (date, hours, markCount) => {
  const tromso = { ...nineHole, lat: 69.65, lng: 18.96, timezone: 'Europe/Oslo' };
  await openCourse(tromso, { phone: { nowMs: Date.parse(`${date}T05:00:00Z`) } });

  await screen.findByText('09:04');

  expect(screen.getByText(hours)).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/spots open, may not finish/)).toHaveLength(markCount);
});

test('a failed provider leaves the booking methods', async () => {
  await openCourse(providerDown);

  expect(await screen.findByText('Availability unavailable – contact course')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Call the course/)).toBeOnTheScreen();
});

test.each([
  [/^Book online/, { target: 'browser', url: 'https://golf-sur.example/' }],
  [/^Email/, { target: 'systemApp', url: 'mailto:reservas@golf-sur.example' }],
  [/^Directions/, { target: 'directions', destination: { lat: golfSur.lat, lng: golfSur.lng } }],
])('%s opens its app', async (name, expectedLink) => {
  const app = await openCourse(golfSur);

  await pressControl(name);

  expect(app.records.openedLinks).toMatchObject([expectedLink]);
});

test('a device that cannot call says so', async () => {
  await openCourse(contactOnly, { phone: { canOpenOtherApps: false } });

  await pressControl(/^Call the course/);

  expect(await screen.findByText("This device couldn't start the call")).toBeOnTheScreen();
});
