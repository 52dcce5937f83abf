import { PermissionNotice } from '@/components/shared';
import { useCanOpenRoute } from '@/navigation/route-access';
import { useNotificationPermissionStore } from '@/store/notification-permission';

/** Renders nothing unless the phone blocks Lintel's notifications. */
export function NotificationsDeniedBanner() {
  const isDenied = useNotificationPermissionStore((state) => state.status === 'denied');
  const canOpenRoute = useCanOpenRoute();
  if (!isDenied) return null;

  return (
    <PermissionNotice
      icon="notifications-off-outline"
      title="Notifications are off"
      message={
        canOpenRoute('Alarms')
          ? "You won't hear about alarms, even a fire, while Lintel is closed."
          : "You won't hear about visitors or requests while Lintel is closed."
      }
    />
  );
}
