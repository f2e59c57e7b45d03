import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications, showForegroundNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const createTap = (identifier, data) => ({
  notification: { request: { identifier, content: { data } } },
});
const emitTap = (tap) =>
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap);

function subscribeAfterLaunch(launchTap) {
  Notifications.getLastNotificationResponse.mockReturnValue(launchTap);
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  return listener;
}

beforeEach(() => jest.resetAllMocks());

test('prompts for permission, on Android after creating the channel', async () => {
  const steps = [];
  Notifications.setNotificationChannelAsync.mockImplementation((id, { name }) => steps.push(name));
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    steps.push('prompt');
    return { status: 'granted' };
  });

  expect(await notifications.requestPermission('Alerts')).toBe('granted');
  expect(steps).toEqual(Platform.select({ ios: ['prompt'], android: ['Alerts', 'prompt'] }));
});

test('posts at once, with the route that a tap opens', async () => {
  await notifications.post({ title: '08:10', body: 'Club de Golf Sur', path: '/course/1' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: '08:10', body: 'Club de Golf Sur', sound: true, data: { path: '/course/1' } },
    trigger: Platform.OS === 'android' ? { channelId: 'alerts' } : null,
  });
});

test('shows a banner while the app is open', async () => {
  showForegroundNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('reports the route of each tap', () => {
  const listener = subscribeAfterLaunch(null);

  emitTap(createTap('a', { path: '/course/1' }));
  emitTap(createTap('b', { path: '/course/2' }));

  expect(listener.mock.calls).toEqual([['/course/1'], ['/course/2']]);
});

test('reports the tap that launched the app once', () => {
  const tap = createTap('a', { path: '/course/1' });

  const listener = subscribeAfterLaunch(tap);
  emitTap(tap);

  expect(listener.mock.calls).toEqual([['/course/1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('ignores a notification without a route', () => {
  expect(subscribeAfterLaunch(createTap('a', undefined))).not.toHaveBeenCalled();
});
