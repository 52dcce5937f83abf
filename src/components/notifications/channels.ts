import type { NotificationChannel } from '@/api/schema.gen';
import type { IconName } from '@/components/shared';

export const CHANNELS: Record<NotificationChannel, { label: string; icon: IconName }> = {
  push: { label: 'Push', icon: 'notifications' },
  email: { label: 'E-mail', icon: 'mail' },
  sms: { label: 'SMS', icon: 'chatbubble' },
};
