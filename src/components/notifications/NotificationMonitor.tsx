import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/components/shared';
import { usePushRegistration } from '@/hooks/use-push-registration';
import { useDeviceServices } from '@/services/context';
import type { NotificationData } from '@/services/types';

import { usePopUps } from './use-pop-ups';

/** Registers for push, shows pop-ups, and opens the screen of a tapped push or pop-up. */
export function NotificationMonitor() {
  const { notifications } = useDeviceServices();
  const linkTo = useLinkTo();

  const openPath = (path: string) => {
    try {
      linkTo(`/${path}`);
    } catch {
      // No route matches if the user's role has changed since the notification was sent.
      showToast({ tone: 'info', title: "This notification can't be opened any more" });
    }
  };

  usePushRegistration();
  const { skipPopUp } = usePopUps(openPath);

  const handleTap = useEffectEvent(({ notificationId, path }: NotificationData) => {
    if (typeof notificationId === 'string') skipPopUp(notificationId);
    if (typeof path === 'string') openPath(path);
  });
  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);

  return null;
}
