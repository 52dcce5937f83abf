import { useEffect, useEffectEvent, useRef } from 'react';

import type { InAppNotification } from '@/api/schema.gen';
import { hideToast, showToast, type ToastOptions } from '@/components/shared';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useMarkNotificationsShown, useUnshownNotifications } from '@/hooks/use-notifications';
import { formatCount } from '@/lib/format-text';
import { navigationRef } from '@/navigation/navigation-ref';
import { useDeviceServices } from '@/services/context';

const FIRE_KIND = 'fireAlarmRaised';
const ALARM_KINDS = ['alarmRaised', 'lateAlarmsRaised'];

/** A fire has its full-screen banner, and another alarm may be on the current screen. */
function isAlreadyVisible({ kind, path }: InAppNotification): boolean {
  if (kind === FIRE_KIND) return true;
  const { name, params } = navigationRef.getCurrentRoute() ?? {};
  if (params && 'alarmId' in params) return path === `alarms/${params.alarmId}`;
  return name === 'Alarms' && ALARM_KINDS.includes(kind);
}

/** Shows new notifications as a pop-up. Several that arrive together share the newest one's. */
export function usePopUps(openPath: (path: string) => void) {
  const { haptics } = useDeviceServices();
  const isForeground = useIsForeground();
  const { data, dataUpdatedAt } = useUnshownNotifications();
  const markShown = useMarkNotificationsShown();
  const handledIdsRef = useRef(new Set<string>());
  const latestPopUpRef = useRef<{ notification: InAppNotification; toast: ToastOptions }>(null);

  const showPopUp = (notification: InAppNotification, earlierCount: number) => {
    const { kind, title, body, path } = notification;
    const isAlarm = ALARM_KINDS.includes(kind);
    const earlierText = formatCount(earlierCount, 'earlier notification', 'earlier notifications');
    const toast: ToastOptions = {
      tone: isAlarm ? 'danger' : 'accent',
      icon: isAlarm ? 'warning' : 'notifications',
      title,
      message: earlierCount > 0 ? `${body}\n+ ${earlierText}` : body,
      onPress: () => openPath(path),
    };
    latestPopUpRef.current = { notification, toast };
    showToast(toast);
    // The alarm monitor gives the feedback for alarms.
    if (!isAlarm) haptics.playFeedback('success');
  };

  const handleNotifications = useEffectEvent((unshown: InAppNotification[]) => {
    const [newest, ...earlier] = unshown.filter(
      (notification) =>
        !handledIdsRef.current.has(notification.id) && !isAlreadyVisible(notification),
    );
    if (newest) showPopUp(newest, earlier.length);
    const ids = unshown.map(({ id }) => id);
    ids.forEach((id) => handledIdsRef.current.add(id));
    // After a failure, the next fetch lists them again and this is repeated.
    markShown.submit(ids).catch(() => {});
  });

  useEffect(() => {
    if (isForeground && data?.items.length) handleNotifications(data.items);
  }, [data, dataUpdatedAt, isForeground]);

  useEffect(function hideRedundantPopUp() {
    return navigationRef.addListener('state', () => {
      const popUp = latestPopUpRef.current;
      if (popUp && isAlreadyVisible(popUp.notification)) hideToast(popUp.toast);
    });
  }, []);

  return { skipPopUp: (notificationId: string) => void handledIdsRef.current.add(notificationId) };
}
