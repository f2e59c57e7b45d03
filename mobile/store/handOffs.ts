import type { BookingMethod, Course, TeeTime } from '@/api/generated';
import { describeAddress } from '@/lib/addresses';
import { estimateFinishMs } from '@/lib/daylight';
import { joinText } from '@/lib/joinText';
import { buildEmailUrl, buildPhoneUrl, parseWebUrl } from '@/lib/links';
import type { Localization } from '@/lib/localization';
import { buildCourseMessage, buildTeeTimeMessage } from '@/lib/shareMessages';
import { getStartMs } from '@/lib/slots';
import type { MessageKey } from '@/locales/translate';
import type { Services } from '@/services/types';
import { selectLocalization } from './selectors/localization';
import { noticeShown } from './slices/notices';
import type { AppThunk } from './types';

/** Passes control to another app, and shows a notice if the phone refuses. */
function openOtherApp(
  failureKey: MessageKey,
  open: (services: Services, localization: Localization) => Promise<void>,
): AppThunk {
  return async (dispatch, getState, { services }) => {
    try {
      await open(services, selectLocalization(getState()));
    } catch {
      dispatch(noticeShown({ messageKey: failureKey }));
    }
  };
}

export function openWebPage(link: string): AppThunk {
  return openOtherApp('notices.linkFailed', ({ links }) => {
    const url = parseWebUrl(link);
    if (!url) throw new TypeError('link is not an http(s) URL');
    return links.openInBrowser(url.href);
  });
}

export function openDirections({ name, lat, lng }: Course): AppThunk {
  return openOtherApp('notices.directionsFailed', ({ links }) =>
    links.openDirections({ name, lat, lng }),
  );
}

export function openBookingMethod({ kind, value }: BookingMethod, course: Course): AppThunk {
  switch (kind) {
    case 'online':
      return openWebPage(value);
    case 'phone':
      return openOtherApp('notices.callFailed', ({ links }) =>
        links.openInSystemApp(buildPhoneUrl(value)),
      );
    case 'email':
      return openOtherApp('notices.emailFailed', ({ links }) =>
        links.openInSystemApp(buildEmailUrl(value)),
      );
    case 'walkIn':
      return openDirections(course);
  }
}

export function openSystemSettings(): AppThunk {
  return openOtherApp('notices.linkFailed', ({ links }) => links.openSystemSettings());
}

export function shareCourse(course: Course): AppThunk {
  return openOtherApp('notices.shareFailed', (services, localization) =>
    services.shareText(buildCourseMessage(course, localization)),
  );
}

export function shareTeeTime(teeTime: TeeTime, course: Course, players: number): AppThunk {
  return openOtherApp('notices.shareFailed', (services, localization) =>
    services.shareText(buildTeeTimeMessage(teeTime, course, players, localization)),
  );
}

export function addTeeTimeToCalendar(teeTime: TeeTime, course: Course, players: number): AppThunk {
  return openOtherApp('notices.calendarFailed', (services, localization) =>
    services.addCalendarEvent({
      title: localization.t('share.golfAt', { course: course.name }),
      startsAt: new Date(getStartMs(teeTime)),
      endsAt: new Date(estimateFinishMs(teeTime, course)),
      timeZone: course.timezone,
      location: joinText([course.name, describeAddress(course)], ', '),
      notes: buildTeeTimeMessage(teeTime, course, players, localization),
    }),
  );
}
