import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

test.each([
  ['active', ['inactive', 'background', 'inactive', 'active'], 1],
  ['active', ['background', 'active', 'background', 'active'], 2],
  ['active', ['inactive', 'active'], 0],
  ['background', ['active'], 1],
])('from %s, the states %j make %i resumes', (initialState, states, expectedCount) => {
  AppState.currentState = initialState;
  const listener = jest.fn();
  lifecycle.subscribeToResume(listener);

  states.forEach((state) => AppState.addEventListener.mock.lastCall[1](state));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
