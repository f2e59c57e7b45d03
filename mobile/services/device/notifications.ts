import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Services } from '../types';

const channelId = 'alerts';

/** Alerts are also checked on resume, and by default a foreground notification is not shown. */
export function showForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const notifications: Services['notifications'] = {
  requestPermission: async (channelName) => {
    // Android 13 shows the prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).status;
  },

  post: async ({ title, body, path }) => {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { path } },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  },

  subscribeToTaps: (listener) => {
    let lastNotificationId: string | undefined;

    function reportTap(response: Notifications.NotificationResponse | null): void {
      // The tap that launched the app can arrive both as the last response and as an event.
      if (!response || response.notification.request.identifier === lastNotificationId) return;
      const { identifier, content } = response.notification.request;
      lastNotificationId = identifier;
      Notifications.clearLastNotificationResponse();
      if (typeof content.data?.path === 'string') listener(content.data.path);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
