import { courses } from '../../mobile/test/stubApi/fixtures';
import { buildOrigin } from '../../mobile/test/support/builders';
import { waitUntilLoaded, type Scene, type SceneContext } from './scene';

const golfSurRequests = {
  endpoint: '/courses/{id}/teetimes',
  courseId: courses.golfSur.id,
} as const;

/** Opens 08:10 at Club de Golf Sur from Results, after `change` has altered the server's reply. */
async function openFirstTime(context: SceneContext, change?: () => void): Promise<void> {
  await waitUntilLoaded(context.page);
  change?.();
  const recheck = context.page.waitForResponse(/maxAgeSeconds/);
  await context.findControl('08:10').click();
  await recheck;
}

export const courseScenes: Scene[] = [
  {
    name: 'course',
    path: `/course/${courses.golfSur.id}?date=2027-01-16`,
    configureApi: ({ data }) => {
      data.cachedCourseIds = 'all';
    },
    act: ({ page }) => page.getByRole('radio', { name: /17.*€/ }).waitFor(),
  },
  { name: 'course-two-round-lengths', path: `/course/${courses.mixedRates.id}` },
  { name: 'course-long-name', path: `/course/${courses.longName.id}` },
  {
    name: 'course-booking-not-open',
    path: `/course/${courses.shortBookingWindow.id}?date=2027-01-24`,
  },
  { name: 'course-provider-failed', path: `/course/${courses.providerDown.id}` },
  { name: 'course-contact-only', path: `/course/${courses.contactOnly.id}` },
  {
    name: 'course-no-contacts',
    path: `/course/${courses.noContacts.id}`,
    phone: { hasMap: false },
  },
  { name: 'course-not-found', path: '/course/unknown' },
  {
    name: 'course-loading',
    path: `/course/${courses.scottsdale.id}`,
    isTransient: true,
    configureApi: (stubApi) => stubApi.hold('/courses/{id}'),
  },
  {
    name: 'tee-time',
    storage: { origin: { ...buildOrigin(), label: '', source: 'device' } },
    phone: { locationPermission: 'granted' },
    act: (context) => openFirstTime(context),
  },
  {
    name: 'tee-time-twilight-no-price',
    path: `/tee-time?courseId=${courses.golfSur.id}&startsAt=2027-01-14T15:50:00%2B01:00&holes=18&players=2`,
    configureApi: ({ data }) => {
      data.slotsByCourseId[courses.golfSur.id] = [['15:50', null, 3]];
    },
    act: ({ findControl, t }) => findControl(t('booking.bookOnProvider')).waitFor(),
  },
  {
    name: 'tee-time-gone',
    act: (context) =>
      openFirstTime(context, () => {
        context.stubApi.data.slotsByCourseId[courses.golfSur.id] = [
          ['07:50', 68, 4],
          ['08:40', 68, 2],
          ['09:20', 82, 3],
        ];
      }),
  },
  {
    name: 'tee-time-price-changed',
    act: (context) =>
      openFirstTime(context, () => {
        context.stubApi.data.slotsByCourseId[courses.golfSur.id] = [
          ['08:10', 74, 4],
          ['08:40', 68, 2],
        ];
      }),
  },
  {
    name: 'tee-time-check-failed',
    act: (context) => openFirstTime(context, () => context.stubApi.fail(golfSurRequests)),
  },
];
