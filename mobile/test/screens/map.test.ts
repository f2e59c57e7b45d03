import { screen } from '@testing-library/react-native';
import { courses } from '../stubApi/fixtures';
import { expectCourses, openResults, pressControl } from '../support/steps';

const { golfSur, contactOnly } = courses;

async function openMap(phone = {}) {
  const app = await openResults({ courses: [golfSur, contactOnly], phone });
  await pressControl('Map');
  return app;
}

test("a live course's pin shows its first time, and a contact-only pin shows none", async () => {
  await openMap();

  expect(screen.getByLabelText('Club de Golf Sur, 08:10')).toHaveTextContent('08:10');
  expect(screen.getByLabelText(contactOnly.name)).toHaveTextContent('');
});

test("selecting a pin shows that course's card", async () => {
  await openMap();
  await expectCourses(golfSur);

  await pressControl(contactOnly.name);

  await expectCourses(contactOnly);
});

test('the map has the three attribution links that Mapbox requires', async () => {
  await openMap();

  const labels = screen.getAllByRole('link').map((link) => link.props.accessibilityLabel);

  expect(labels).toEqual(['© Mapbox', '© OpenStreetMap', 'Improve this map']);
});

test('a build without a map shows a notice, and the list remains available', async () => {
  await openMap({ hasMap: false });
  expect(screen.getByText("The map isn't available")).toBeOnTheScreen();

  await pressControl('List');

  await expectCourses(golfSur, contactOnly);
});
