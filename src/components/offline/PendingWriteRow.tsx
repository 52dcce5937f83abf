import { Box, Button, IconBadge, ListRow, Text } from '@/components/shared';
import { useSiteTimestamp } from '@/hooks/use-selected-site';
import { formatDayAndTime } from '@/lib/format-time';
import type { QueuedWrite } from '@/store/write-queue';

import { getWriteTag } from './WriteStatusTag';

interface PendingWriteRowProps {
  write: QueuedWrite;
  nowMs: number;
  onResend: () => void;
  onRemove: () => void;
}

export function PendingWriteRow({ write, nowMs, onResend, onRemove }: PendingWriteRowProps) {
  const createdAt = useSiteTimestamp(write.createdAt);
  const { state } = write;
  const tag = getWriteTag({ state });
  const notice = write.errorMessage ?? write.queuedWarning;

  return (
    <ListRow
      leading={
        <IconBadge icon={state === 'queued' ? 'cloud-upload' : 'alert-circle'} tone={tag.tone} />
      }
      title={write.label}
      subtitle={formatDayAndTime(createdAt, nowMs)}
      tag={tag}
      footer={
        <Box flexDirection="row" flexWrap="wrap" gap="s" flexGrow={1}>
          <Button
            label={state === 'refused' ? 'Dismiss' : 'Discard'}
            variant="secondary"
            size="small"
            flexGrow={1}
            onPress={onRemove}
          />
          {state === 'failed' && (
            <Button label="Send again" size="small" flexGrow={1} onPress={onResend} />
          )}
        </Box>
      }
    >
      {notice && (
        <Text variant="bodySmall" color={write.errorMessage ? 'dangerLight' : 'accentLight'}>
          {notice}
        </Text>
      )}
    </ListRow>
  );
}
