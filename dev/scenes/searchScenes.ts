import { courses, createCourse, places } from '../../mobile/test/stubApi/fixtures';
import { buildOrigin } from '../../mobile/test/support/builders';
import { waitUntilLoaded, type Scene, type SceneContext } from './scene';

const twoHoursLaterMs = Date.parse('2027-01-14T09:00:00+01:00');

async function openFilters({ findControl, t }: SceneContext): Promise<void> {
  await findControl(t('search.filtersLabel', { summary: '' })).click();
}

async function showMorningOnly(context: SceneContext): Promise<void> {
  const { findControl, t } = context;
  await openFilters(context);
  await findControl(t('filters.presets.morning'), 'checkbox').click();
  await findControl(t('filters.apply')).click();
}

async function waitForSavedResults({ page }: SceneContext): Promise<void> {
  await page.waitForFunction(() => localStorage.getItem('teeward.savedResults'));
}

export const searchScenes: Scene[] = [
  { name: 'first-run', storage: { origin: null } },
  { name: 'results' },
  {
    name: 'results-finding-courses',
    isTransient: true,
    configureApi: (stubApi) => stubApi.hold('/courses'),
  },
  {
    name: 'results-loading-times',
    isTransient: true,
    configureApi: (stubApi) => stubApi.hold({ courseId: courses.nineHole.id }),
    act: ({ findControl }) => findControl('08:10').waitFor(),
  },
  {
    name: 'results-card-states',
    configureApi: ({ data }) => {
      data.courses = [
        courses.afternoonOnly,
        courses.singlesOnly,
        courses.providerDown,
        courses.mixedRates,
        courses.noContacts,
        courses.longName,
      ];
    },
    act: showMorningOnly,
  },
  {
    name: 'results-by-price',
    act: ({ findControl, t }) => findControl(t('results.sortOrders.price'), 'radio').click(),
  },
  { name: 'results-map', act: ({ findControl, t }) => findControl(t('results.map')).click() },
  {
    name: 'results-map-unavailable',
    phone: { hasMap: false },
    act: ({ findControl, t }) => findControl(t('results.map')).click(),
  },
  {
    name: 'results-other-time-zone',
    storage: { origin: buildOrigin(places.scottsdale) },
    phone: {
      nowMs: Date.parse('2027-01-14T14:00:00+01:00'),
      uses24HourClock: false,
      usesMiles: true,
    },
  },
  { name: 'results-today-over', phone: { nowMs: Date.parse('2027-01-14T19:00:00+01:00') } },
  { name: 'results-empty', storage: { origin: buildOrigin(places.ronda) } },
  {
    name: 'results-limit',
    configureApi: ({ data }) => {
      data.courses = Array.from({ length: 100 }, (_, index) =>
        createCourse({ ...courses.contactOnly, id: `course-${index}`, lat: 36.51 + index / 1000 }),
      );
    },
    act: async ({ page, t }) => {
      const note = page.getByText(t('results.limit', { count: 100 }));
      // The list grows as it renders more rows, so one scroll does not reach its end.
      for (let scrollCount = 0; scrollCount < 30; scrollCount++) {
        await note.evaluate((element) => element.scrollIntoView());
        await page.waitForTimeout(100);
      }
    },
  },
  {
    name: 'results-offline',
    act: async (context) => {
      await waitForSavedResults(context);
      await context.updatePhone({ isOnline: false, nowMs: twoHoursLaterMs });
    },
  },
  { name: 'results-offline-nothing-saved', phone: { isOnline: false } },
  {
    name: 'results-server-unreachable',
    act: async (context) => {
      await waitForSavedResults(context);
      context.stubApi.refuse({});
      await context.restart();
    },
  },
  {
    name: 'filters',
    act: async (context) => {
      await waitUntilLoaded(context.page);
      await openFilters(context);
      await context.findControl(context.t('courseTypes.eighteen'), 'checkbox').click();
    },
  },
  { name: 'plan', path: '/plan' },
  {
    name: 'plan-week',
    path: '/plan',
    act: async (context) => {
      const { page, findControl, t } = context;
      await openFilters(context);
      const slider = page.getByRole('slider').first();
      const { width = 0, height = 0 } = (await slider.boundingBox()) ?? {};
      await slider.click({ position: { x: width - 2, y: height / 2 } });
      await findControl(t('filters.apply')).click();
    },
  },
  {
    name: 'plan-long-prices',
    path: '/plan',
    configureApi: ({ data }) => {
      data.courses = [courses.golfSur];
      data.slotsByCourseId[courses.golfSur.id] = [['09:00', 12400, 4, { currency: 'JPY' }]];
    },
  },
  {
    name: 'plan-no-live-courses',
    path: '/plan',
    configureApi: ({ data }) => {
      data.courses = [courses.contactOnly];
    },
  },
];
