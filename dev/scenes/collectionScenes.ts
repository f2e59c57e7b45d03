import { courses } from '../../mobile/test/stubApi/fixtures';
import { swipeElement } from '../browser/swipe';
import type { Scene, SceneContext } from './scene';
import { alerts, favorites, recentPlaces, savedPlaces } from './storedData';

const storedPlaces = { savedPlaces, recentPlaces };

async function typePlace({ page }: SceneContext, query: string): Promise<void> {
  const reply = page.waitForResponse(/\/places\?/);
  await page.getByRole('textbox').fill(query);
  await reply;
}

export const collectionScenes: Scene[] = [
  {
    name: 'places-permission-denied',
    storage: { origin: null },
    phone: { locationPromptResult: 'denied' },
    act: async ({ page, findControl, t }) => {
      await findControl(t('common.useMyLocation')).click();
      await page.getByRole('textbox').waitFor();
    },
  },
  {
    name: 'places-suggestions',
    path: '/places',
    storage: storedPlaces,
    act: (context) => typePlace(context, 'cordoba'),
  },
  { name: 'places-no-matches', path: '/places', act: (context) => typePlace(context, 'zzyzx') },
  {
    name: 'places-search-failed',
    path: '/places',
    configureApi: (stubApi) => stubApi.fail('/places'),
    act: (context) => typePlace(context, 'cordoba'),
  },
  {
    name: 'places-label',
    path: '/places',
    act: async (context) => {
      await typePlace(context, 'vilamoura');
      await context.findControl(context.t('places.save', { name: 'Vilamoura' })).click();
    },
  },
  {
    name: 'places-swiped',
    path: '/places',
    storage: storedPlaces,
    isMidSwipe: true,
    act: ({ page }) => swipeElement(page.getByText('Vilamoura', { exact: true }), { x: -110 }),
  },
  {
    name: 'places-undo',
    path: '/places',
    storage: storedPlaces,
    isTransient: true,
    act: async ({ findControl, t }) => {
      await findControl(t('places.unsave', { name: 'Home' })).click();
      await findControl(t('common.undo')).waitFor();
    },
  },
  { name: 'favorites', path: '/favorites', storage: { favorites, alerts } },
  { name: 'favorites-empty', path: '/favorites' },
  {
    name: 'favorites-offline',
    path: '/favorites',
    storage: { favorites },
    phone: { isOnline: false },
  },
  {
    name: 'alert-set',
    isTransient: true,
    configureApi: ({ data }) => {
      data.courses = [courses.singlesOnly];
    },
    act: async ({ page, findControl, t }) => {
      await page.getByRole('button', { name: t('alerts.alertMe'), exact: true }).click();
      await findControl(t('alerts.alertOn')).waitFor();
    },
  },
  {
    name: 'settings',
    path: '/settings',
    storage: { favorites, ...storedPlaces },
    phone: { locationPermission: 'granted' },
  },
  { name: 'link-not-found', path: '/no-such-screen' },
  {
    name: 'crash',
    configureApi: ({ data }) => {
      data.courses = [courses.golfSur, { ...courses.scottsdale, facilities: null as never }];
    },
    path: `/course/${courses.scottsdale.id}`,
    act: ({ page, t }) => page.getByText(t('failure.crashTitle')).waitFor(),
  },
];
