import * as Network from 'expo-network';
import { network } from './network';

jest.mock('expo-network');

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('for the state %j, isOnline is %s', async (state, expectedIsOnline) => {
  Network.getNetworkStateAsync.mockResolvedValue(state);

  expect(await network.getIsOnline()).toBe(expectedIsOnline);
});

test('counts as online when the state cannot be read', async () => {
  Network.getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network state.'));

  expect(await network.getIsOnline()).toBe(true);
});

test('reports changes until unsubscribed', () => {
  const remove = jest.fn();
  Network.addNetworkStateListener.mockReturnValue({ remove });
  const listener = jest.fn();

  const unsubscribe = network.subscribe(listener);
  Network.addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  unsubscribe();

  expect(listener.mock.calls).toEqual([[false]]);
  expect(remove).toHaveBeenCalled();
});
