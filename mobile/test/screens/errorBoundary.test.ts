import { screen } from '@testing-library/react-native';
import { courses } from '../stubApi/fixtures';
import { expectCourses, openResults, pressControl } from '../support/steps';

test('a screen that crashes offers a way back to Results', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openResults({
    configureServices: (services) => {
      services.MapView = () => {
        throw new Error('MapView failed to render.');
      };
    },
  });
  await pressControl(/^Club de Golf Sur/);
  await screen.findByText('Something went wrong');

  await pressControl('Back to tee times');

  await expectCourses(courses.golfSur);
  logError.mockRestore();
});
