import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService, PushToken } from '../types';
import { createPermissionService } from './permission';

/** The keys are the `channel_id` values that the server sends through FCM. */
const ANDROID_CHANNELS: Record<string, Notifications.NotificationChannelInput> = {
  fire: {
    name: 'Fire alarms',
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 800, 200, 800, 200, 800],
    bypassDnd: true,
  },
  alarms: {
    name: 'Security alarms',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
  default: {
    name: 'Visitors and approvals',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
};

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, channel] of Object.entries(ANDROID_CHANNELS)) {
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
}

function convertPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: data };
}

export const notifications: NotificationService = {
  ...createPermissionService(Notifications.getPermissionsAsync, async () => {
    // Android 13 and later show the prompt only once a channel exists.
    await createAndroidChannels();
    return Notifications.requestPermissionsAsync();
  }),

  async getPushToken() {
    // Expo Go's token belongs to Expo Go's bundle identifier, so our server cannot use it.
    if (isRunningInExpoGo()) return null;
    // Android 12 and earlier grant the permission without a request.
    await createAndroidChannels();
    try {
      return convertPushToken(await Notifications.getDevicePushTokenAsync());
    } catch {
      // The build has no Firebase configuration, or the phone cannot reach APNs or FCM.
      return null;
    }
  },

  async deletePushToken() {
    if (!isRunningInExpoGo()) await Notifications.unregisterForNotificationsAsync();
  },

  subscribeToPushToken(listener) {
    if (isRunningInExpoGo()) return () => {};
    const subscription = Notifications.addPushTokenListener((pushToken) =>
      listener(convertPushToken(pushToken)),
    );
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
