import { screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { courses } from '../stubApi/fixtures';
import { expectCourses, expectTimes, openApp, openCourse, pressControl } from '../support/steps';

// The real `createURL` reads the scheme from the app's manifest, which only a build has.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `teeward://${path}`,
  getLinkingURL: jest.fn(),
}));

const { golfSur, nineHole } = courses;

/** The router reads the first on iOS and the second on Android. */
function setLaunchLink(link: string) {
  getLinkingURL.mockReturnValue(link);
  Linking.getInitialURL.mockResolvedValue(link);
}

test('the link in a shared course opens that course, with Results behind it', async () => {
  const course = { ...golfSur, id: 'osm:way/12' };
  const app = await openApp({ courses: [course] });
  await pressControl(/^Club de Golf Sur/);
  await pressControl('Share this course');
  const [link] = app.records.sharedTexts[0].match(/teeward:\S+/);

  setLaunchLink(link);
  await app.restart(null);

  expect(await screen.findByRole('heading', { name: course.name })).toBeOnTheScreen();
  await pressControl('Back');
  await expectCourses(course);
});

test('a link opens a course on a fresh install', async () => {
  await openCourse(nineHole, { storedValues: {} });

  await expectTimes('09:04', '10:16', '11:28', '16:12');
});

test.each([
  ['/course/removed', "We can't find this course"],
  ['/tee-time?courseId=golf-sur&startsAt=soon', "We can't find this course"],
  ['/nowhere', "This link doesn't lead anywhere"],
])('%s says "%s"', async (path, expectedText) => {
  await openApp({ path });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
