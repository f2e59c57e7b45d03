import type { Course, TeeTime } from '@/api/generated';
import { describeOffer, describeStart, describeTown } from './descriptions';
import { joinText } from './joinText';
import { buildBookingUrl } from './links';
import type { Localization } from './localization';
import { buildCourseLink } from './routes';

/** Plain text for a recipient who does not have the app. */
export function buildTeeTimeMessage(
  teeTime: TeeTime,
  course: Course,
  players: number,
  localization: Localization,
): string {
  const bookingRoute = buildBookingUrl(teeTime, players) ?? course.website ?? course.phone;
  return joinText(
    [
      joinText(
        [localization.t('share.golfAt', { course: course.name }), course.municipality],
        ', ',
      ),
      describeStart(teeTime, course, localization),
      describeOffer(teeTime, players, localization),
      bookingRoute && localization.t('share.book', { bookingRoute }),
    ],
    '\n',
  );
}

export function buildCourseMessage(course: Course, { t }: Localization): string {
  const appLink = t('share.openInApp', { link: buildCourseLink(course.id) });
  return joinText([course.name, describeTown(course), course.phone, course.website, appLink], '\n');
}
