import type { Gateway } from '@/api/schema.gen';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { IconBadge, ListRow } from '@/components/shared';
import { formatRelativeTime } from '@/lib/format-time';

import { GATEWAY_STATUS_TAGS } from './gateway-statuses';

interface GatewayRowProps {
  gateway: Gateway;
  nowMs: number;
  onPress: () => void;
}

export function GatewayRow({ gateway, nowMs, onPress }: GatewayRowProps) {
  const statusTag = GATEWAY_STATUS_TAGS[gateway.status];
  return (
    <ListRow
      leading={<IconBadge icon="hardware-chip" tone={statusTag.tone} />}
      title={gateway.name}
      subtitle={gateway.siteName}
      tag={useWriteTag(gateway.id) ?? statusTag}
      meta={gateway.lastSeenAt ? formatRelativeTime(gateway.lastSeenAt, nowMs) : 'Never seen'}
      onPress={onPress}
    />
  );
}
