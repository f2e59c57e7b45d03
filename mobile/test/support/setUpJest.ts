import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import * as fc from 'fast-check';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// The missing hook is added to the mock itself, because expo-router's test helpers load it again.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A passing query returns at once; the timeout only has to outlast a loaded machine.
configure({ asyncUtilTimeout: 20_000 });

fc.configureGlobal({ seed: 20270114 });
