import { screen } from '@testing-library/react-native';
import { colorsByScheme } from '@/theme/tokens';
import { courses, places } from '../stubApi/fixtures';
import { buildFavorite, buildPlaceDetails } from '../support/builders';
import { openApp, openResults, openTab, pressControl, setControlValue } from '../support/steps';

function openSettings(options = {}) {
  return openApp({ path: '/settings', ...options });
}

test("units follow the phone's region until they are changed", async () => {
  await openResults({ phone: { usesMiles: true } });
  await screen.findByText('2 mi');

  await openTab('Settings');
  await pressControl('Kilometres', 'radio');
  await openTab('Tee times');

  expect(await screen.findByText('3.2 km')).toBeOnTheScreen();
});

test('the default players and radius apply to the search after a restart', async () => {
  const app = await openSettings();

  await pressControl('4 players', 'radio');
  await setControlValue('Default radius', 40);
  await app.restart();

  expect(await screen.findByText('Today · Any time · 4 players · 40 km')).toBeOnTheScreen();
});

test.each([
  ['Dark', colorsByScheme.dark],
  ['Light', colorsByScheme.light],
])('the %s theme applies and survives a restart', async (theme, colors) => {
  const app = await openSettings();

  await pressControl(theme, 'radio');
  await app.restart('/settings');

  const title = await screen.findByRole('heading', { name: 'Settings' });
  expect(title).toHaveStyle({ color: colors.text });
});

describe.each([
  ['Clear favourites', 'favorites', buildFavorite(courses.golfSur)],
  [
    'Clear recent searches',
    'recentPlaces',
    { ...buildPlaceDetails(places.ronda), id: 'a', usedAt: '2027-01-01T00:00:00.000Z' },
  ],
])('%s', (title, name, item) => {
  test('empties the list', async () => {
    const app = await openSettings({ stored: { [name]: [item] } });

    await pressControl(title);

    expect(app.store.getState()[name]).toEqual([]);
    expect(screen.getByRole('button', { name: title })).toBeDisabled();
  });

  test('can be undone', async () => {
    const app = await openSettings({ stored: { [name]: [item] } });
    await pressControl(title);

    await pressControl('Undo');

    expect(app.store.getState()[name]).toEqual([item]);
  });
});

test('the location status links to the system settings', async () => {
  const app = await openSettings({ phone: { locationPermission: 'denied' } });

  await pressControl(/^Location: not allowed/);

  expect(app.records.openedLinks).toEqual([{ target: 'systemSettings' }]);
});

test('the location status updates when the app resumes', async () => {
  const app = await openSettings({ phone: { locationPermission: 'denied' } });
  await screen.findByText('Location: not allowed');

  await app.updatePhone({ locationPermission: 'granted' });
  await app.resume();

  expect(await screen.findByText('Location: allowed')).toBeOnTheScreen();
});

test("the data credits are the server's, with their links", async () => {
  const app = await openSettings();

  await pressControl('GeoNames, CC BY 4.0');

  expect(app.records.openedLinks).toEqual([
    { target: 'browser', url: 'https://geonames.example/' },
  ]);
});
