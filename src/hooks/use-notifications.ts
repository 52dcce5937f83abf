import {
  getNotificationSettings,
  listFailedDeliveries,
  listNotifications,
  markNotificationsShown,
  retryDelivery,
  updateNotificationSettings,
} from '@/api/notifications';
import type { NotificationSettings, NotificationSettingsInput } from '@/api/schema.gen';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useFallbackPollInterval } from './use-fallback-poll-interval';
import { useQueryWithQueuedRow } from './use-pending-writes';
import { useOnlineWrite, useQueuedWrite } from './use-write';

const SETTINGS_ENTITY_ID = 'notification-settings';

export function useNotificationSettings() {
  const query = useApiQuery('users', getNotificationSettings());
  return useQueryWithQueuedRow('NotificationSettings', SETTINGS_ENTITY_ID, query);
}

export const useUpdateNotificationSettings = () =>
  useQueuedWrite((settings: NotificationSettings, choices: NotificationSettingsInput) => ({
    request: updateNotificationSettings(choices),
    topics: ['users'],
    label: 'Change notification settings',
    entityId: SETTINGS_ENTITY_ID,
    row: { type: 'NotificationSettings', data: { ...settings, ...choices } },
  }));

export const useUnshownNotifications = () =>
  useApiQuery('notifications', listNotifications(), {
    persistence: 'never',
    refetchIntervalMs: useFallbackPollInterval(),
  });

export const useMarkNotificationsShown = () => useOnlineWrite([], markNotificationsShown);

export const useFailedDeliveries = () => usePagedQuery('notifications', listFailedDeliveries());

export const useRetryDelivery = () => useOnlineWrite(['notifications'], retryDelivery);
