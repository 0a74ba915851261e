import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { DeviceToken, PushPayload } from '@/domain/notifications/notifications';
import type { PushService } from '@/services/interfaces/PushService';

/** app.json names this channel as the default for remote notifications. */
const ANDROID_CHANNEL_ID = 'activity';

function createPayload({ request: { content } }: Notifications.Notification): PushPayload {
  return { title: content.title ?? '', body: content.body ?? '', link: String(content.data?.link ?? '') };
}

async function readDeviceToken(): Promise<DeviceToken> {
  const { data } = await Notifications.getDevicePushTokenAsync();
  return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

export const devicePushService: PushService = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Activity and messages',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted ? readDeviceToken() : null;
  },

  getToken: async () => ((await Notifications.getPermissionsAsync()).granted ? readDeviceToken() : null),

  unregister: () => Notifications.unregisterForNotificationsAsync(),

  // Without a notification handler the system shows nothing in the foreground, where the app shows a toast.
  onReceive(handlePayload) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      handlePayload(createPayload(notification)),
    );
    return () => subscription.remove();
  },

  onOpen(handlePayload) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handlePayload(createPayload(response.notification));
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
