import type { FailedDelivery, FailedDeliveryStatus } from '@/api/schema.gen';
import { Box, Button, IconBadge, ListRow, Text, type TagProps } from '@/components/shared';
import { formatCount, joinParts } from '@/lib/format-text';
import { formatDayAndTime } from '@/lib/format-time';

import { CHANNELS } from './channels';

const STATUS_TAGS: Record<FailedDeliveryStatus, TagProps> = {
  retrying: { label: 'Retrying', tone: 'accent' },
  failed: { label: 'Failed', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
};

interface FailedDeliveryRowProps {
  delivery: FailedDelivery;
  nowMs: number;
  onRetry: (delivery: FailedDelivery) => void;
}

export function FailedDeliveryRow({ delivery, nowMs, onRetry }: FailedDeliveryRowProps) {
  const channel = CHANNELS[delivery.channel];
  const tag = STATUS_TAGS[delivery.status];
  const attemptText = formatCount(delivery.attemptCount, 'attempt', 'attempts');

  return (
    <ListRow
      leading={<IconBadge icon={channel.icon} tone={tag.tone} />}
      title={delivery.recipientName}
      subtitle={formatDayAndTime(delivery.failedAt, nowMs)}
      tag={tag}
      footer={
        delivery.status === 'failed' && (
          <Button
            label="Send again"
            icon="refresh"
            variant="secondary"
            size="small"
            onPress={() => onRetry(delivery)}
          />
        )
      }
    >
      <Box gap="xxs" paddingHorizontal="xxs">
        <Text variant="labelStrong">{delivery.title}</Text>
        <Text variant="caption" color="dangerLight">
          {delivery.error}
        </Text>
        <Text variant="caption">
          {joinParts(
            `${channel.label} to ${delivery.address ?? 'their phone'}`,
            delivery.attemptCount > 1 ? attemptText : undefined,
          )}
        </Text>
      </Box>
    </ListRow>
  );
}
