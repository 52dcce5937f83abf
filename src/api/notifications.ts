import { buildRequest } from './request';
import type { NotificationSettingsInput, PushDeviceInput } from './schema.gen';

export const registerDevice = (body: PushDeviceInput) =>
  buildRequest('put', '/me/device', { body });

export const unregisterDevice = () => buildRequest('delete', '/me/device');

export const getNotificationSettings = () => buildRequest('get', '/me/notification-settings');

export const updateNotificationSettings = (body: NotificationSettingsInput) =>
  buildRequest('put', '/me/notification-settings', { body });

export const listNotifications = () => buildRequest('get', '/me/notifications');

export const markNotificationsShown = (ids: string[]) =>
  buildRequest('post', '/me/notifications/mark-shown', { body: { ids } });

export const listFailedDeliveries = () => buildRequest('get', '/failed-deliveries');

export const retryDelivery = (id: string) =>
  buildRequest('post', '/failed-deliveries/{id}/retry', { pathParams: { id } });
