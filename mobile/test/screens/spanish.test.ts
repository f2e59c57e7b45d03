import { screen } from '@testing-library/react-native';
import es from '@/locales/es.json';
import { courses } from '../stubApi/fixtures';
import { buildCourseAlert, buildFavorite } from '../support/builders';
import { openApp, openResults, pressControl } from '../support/steps';

const { golfSur, mixedRates, singlesOnly, contactOnly, providerDown } = courses;
const phone = { languageTags: ['es-ES'] };

test('Results uses Spanish text, numbers and currency', async () => {
  await openApp({ phone });

  expect(await screen.findByText('3,2 km')).toBeOnTheScreen();
  expect(await screen.findAllByText(/^68\s€$/)).toHaveLength(2);
  expect(screen.getByText(/^Hoy · .* · 2 jugadores · 25 km$/)).toBeOnTheScreen();
});

test('a shared tee time is in Spanish', async () => {
  const app = await openApp({ phone });
  await pressControl(/^08:10, 18 hoyos/);

  await pressControl(es.booking.share);

  expect(app.records.sharedTexts[0]).toContain('jueves, 14 de enero · 08:10\n18 hoyos');
});

test("the language follows the phone's when the app resumes", async () => {
  const app = await openResults();

  await app.updatePhone(phone);
  await app.resume();

  expect(await screen.findByText(es.search.eyebrow.results)).toBeOnTheScreen();
});

test.each([
  ['/', es.contact.unavailable],
  ['/plan', es.plan.legend],
  ['/favorites', es.alerts.frequencyNote],
  ['/settings', es.settings.privacy],
  ['/filters', es.filters.apply],
  ['/places', es.places.hint],
  ['/course/golf-sur', es.course.dayParts.twilight],
])('%s is in Spanish, with every placeholder filled', async (path, expectedText) => {
  await openApp({
    path,
    phone,
    courses: [golfSur, mixedRates, singlesOnly, contactOnly, providerDown],
    stored: { favorites: [buildFavorite(golfSur)], alerts: [buildCourseAlert(singlesOnly)] },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryAllByText(/\[missing|%\{/)).toEqual([]);
  expect(screen.queryAllByLabelText(/\[missing|%\{/)).toEqual([]);
});
