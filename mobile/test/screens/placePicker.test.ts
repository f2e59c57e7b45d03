import { setTimeout as sleep } from 'node:timers/promises';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { courses, places } from '../stubApi/fixtures';
import { buildPlaceDetails, minuteMs, nowMs } from '../support/builders';
import {
  changePlace,
  expectCourses,
  openApp,
  openResults,
  pressControl,
  swipeToDelete,
  typePlace,
} from '../support/steps';

const earlier = new Date(nowMs - minuteMs).toISOString();
const trip = { ...buildPlaceDetails(places.cordoba), id: 'a', label: 'Trip', createdAt: earlier };

function buildRecentPlace(name: string) {
  return { ...buildPlaceDetails({ ...places.ronda, name }), id: name, usedAt: earlier };
}

function getRecentNames(): string[] {
  const buttons = screen.queryAllByLabelText(/from recent places$/);
  return buttons.map((button) => button.props.accessibilityLabel.match(/^Remove (.+) from/)[1]);
}

function listQueries(app): string[] {
  return app.stubApi.getRequests('/places').map((request) => request.query.q);
}

describe('suggestions', () => {
  test('quick typing sends one request', async () => {
    const app = await openApp({ path: '/places' });
    const field = await screen.findByLabelText('Search for a place');

    for (const query of ['ro', 'ron', 'rond']) fireEvent.changeText(field, query);

    await screen.findByText('Ronda');
    expect(listQueries(app)).toEqual(['rond']);
  });

  test('a query under 2 characters sends no request', async () => {
    const app = await openApp({ path: '/places' });

    await typePlace(' r ');
    await sleep(500);
    await typePlace('ro');

    await screen.findByText('Ronda');
    expect(listQueries(app)).toEqual(['ro']);
  });

  test('a late reply does not replace a newer one', async () => {
    const app = await openApp({ path: '/places' });
    const releaseReply = app.stubApi.hold({ query: { q: 'ronda' } });
    await typePlace('ronda');
    await waitFor(() => expect(listQueries(app)).toEqual(['ronda']));
    await typePlace('malaga');
    await screen.findByLabelText(/^Málaga, City/);

    releaseReply();
    await waitFor(() => expect(JSON.stringify(app.store.getState().api)).toContain('Ronda'));

    expect(screen.getByLabelText(/^Málaga, City/)).toBeOnTheScreen();
    expect(screen.queryByText('Ronda')).toBeNull();
  });

  test('a query without matches says so', async () => {
    await openApp({ path: '/places' });

    await typePlace('zzz');

    expect(await screen.findByText(/^Nothing found for “zzz”/)).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    const app = await openApp({ path: '/places' });
    const removeFault = app.stubApi.fail('/places');
    await typePlace('ronda');
    await screen.findByText("Couldn't search for places");
    removeFault();

    await pressControl('Retry');

    expect(await screen.findByText('Ronda')).toBeOnTheScreen();
  });

  test('a query typed offline is sent on reconnecting', async () => {
    const app = await openApp({ path: '/places', phone: { isOnline: false } });
    await typePlace('ronda');
    await screen.findByText(/^You're offline\. Place search/);

    await app.updatePhone({ isOnline: true });

    expect(await screen.findByText('Ronda')).toBeOnTheScreen();
  });

  test('a suggested course opens its page', async () => {
    await openApp({ path: '/places' });

    await typePlace('golf sur');
    await pressControl(/^Club de Golf Sur, Golf course/);

    expect(await screen.findByText('Ways to book')).toBeOnTheScreen();
  });
});

describe('recent places', () => {
  test('the newest 10 are kept', async () => {
    const names = Array.from({ length: 10 }, (_, index) => `Town ${index}`);
    await openResults({ stored: { recentPlaces: names.map(buildRecentPlace) } });

    await changePlace('malaga', /^Málaga, City/);
    await pressControl(/^Change place, /);

    expect(getRecentNames()).toEqual(['Málaga', ...names.slice(0, 9)]);
  });

  test('choosing a place again moves it to the top without a duplicate', async () => {
    await openResults({ stored: { recentPlaces: ['Town', 'Ronda'].map(buildRecentPlace) } });

    await changePlace('ronda', /^Ronda, City/);
    await pressControl(/^Change place, /);

    expect(getRecentNames()).toEqual(['Ronda', 'Town']);
  });

  test('a swipe deletes one, and Undo restores it', async () => {
    await openApp({ path: '/places', stored: { recentPlaces: [buildRecentPlace('Ronda')] } });

    await swipeToDelete('Ronda');
    expect(getRecentNames()).toEqual([]);
    await pressControl('Undo');

    expect(getRecentNames()).toEqual(['Ronda']);
  });
});

describe('saved places', () => {
  test('a place saved without a label is listed under its name', async () => {
    await openApp({ path: '/places' });
    await typePlace('ronda');

    await pressControl('Save Ronda');
    await pressControl('Clear the search');

    expect(await screen.findByLabelText('Ronda, Andalusia, Spain')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('choosing one searches there under its label', async () => {
    await openApp({ path: '/places', courses: [courses.cordoba], stored: { savedPlaces: [trip] } });

    await pressControl(/^Trip, Córdoba/);

    await expectCourses(courses.cordoba);
    expect(screen.getByLabelText('Change place, Trip')).toBeOnTheScreen();
  });

  test('the star deletes one without a swipe, and Undo restores its label', async () => {
    await openApp({ path: '/places', stored: { savedPlaces: [trip] } });

    await pressControl('Remove Trip from saved places');
    expect(screen.queryByText('Trip')).toBeNull();
    await pressControl('Undo');

    expect(screen.getByText('Trip')).toBeOnTheScreen();
  });
});

test('"Use my location" returns from a chosen place to the phone\'s location', async () => {
  const phone = { position: places.cordoba };
  await openResults({ courses: [courses.golfSur, courses.cordoba], phone });
  await pressControl('Change place, Marbella');

  await pressControl('Use my location');

  await expectCourses(courses.cordoba);
  expect(screen.getByLabelText('Change place, Current location')).toBeOnTheScreen();
});

test('a denied permission offers the system settings', async () => {
  const app = await openApp({ path: '/places', phone: { locationPermission: 'denied' } });

  await pressControl('Use my location');
  await pressControl('Open system settings');

  expect(app.records.openedLinks).toEqual([{ target: 'systemSettings' }]);
});
