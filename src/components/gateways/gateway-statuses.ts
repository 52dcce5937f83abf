import type { GatewayStatus } from '@/api/schema.gen';
import type { TagProps } from '@/components/shared';

export const GATEWAY_STATUS_TAGS: Record<GatewayStatus, TagProps> = {
  neverSeen: { label: 'Waiting', tone: 'accent' },
  online: { label: 'Online', tone: 'success', hasDot: true },
  offline: { label: 'Offline', tone: 'danger' },
  revoked: { label: 'Revoked', tone: 'neutral' },
};
