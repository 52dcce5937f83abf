import { useEffect } from 'react';

import { registerDevice, unregisterDevice } from '@/api/notifications';
import type { ApiRequest } from '@/api/request';
import { useRuntime } from '@/runtime/context';
import { useDeviceServices } from '@/services/context';
import type { NotificationService, PushToken } from '@/services/types';
import { useNotificationPermissionStore } from '@/store/notification-permission';

import { useIsOnline } from './use-connection';
import { useIsForeground } from './use-is-foreground';
import { useDeviceId } from './use-session';

async function refreshPermission(notifications: NotificationService): Promise<void> {
  const status = await notifications.getPermission();
  useNotificationPermissionStore.setState({
    status: status === 'undetermined' ? await notifications.requestPermission() : status,
  });
}

/** Asks for the notification permission, and keeps this phone's push token on the server. */
export function usePushRegistration(): void {
  const { api } = useRuntime();
  const { notifications } = useDeviceServices();
  const deviceId = useDeviceId();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const permission = useNotificationPermissionStore((state) => state.status);

  useEffect(() => {
    // The user may have been in the system settings.
    if (isForeground) void refreshPermission(notifications);
  }, [isForeground, notifications]);

  useEffect(() => {
    if (!isForeground || !isOnline || permission === 'undetermined') return;
    // A failed request is repeated when the app next comes online or to the foreground.
    const sendRequest = (request: ApiRequest) => void api.send(request).catch(() => {});
    // Without this, a push that the phone never shows would count as delivered.
    if (permission === 'denied') return sendRequest(unregisterDevice());

    const sendToken = (pushToken: PushToken | null) => {
      if (!pushToken) return;
      const { token, platform } = pushToken;
      sendRequest(registerDevice({ pushToken: token, platform, deviceId }));
    };
    void notifications.getPushToken().then(sendToken);
    return notifications.subscribeToPushToken(sendToken);
  }, [api, notifications, deviceId, isForeground, isOnline, permission]);
}
