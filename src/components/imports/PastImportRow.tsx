import type { ImportSummary } from '@/api/schema.gen';
import { Box, IconBadge, ListRow, Tag } from '@/components/shared';
import { allowFileNameWrap } from '@/lib/allow-wrap';
import { formatNumber, joinParts } from '@/lib/format-text';
import { formatDay } from '@/lib/format-time';
import { formatImportCount } from '@/lib/import-fields';

interface PastImportRowProps {
  job: ImportSummary;
  nowMs: number;
  onPress: () => void;
}

export function PastImportRow({ job, nowMs, onPress }: PastImportRowProps) {
  const { kind, imported, skipped, failed } = job;
  return (
    <ListRow
      leading={
        kind === 'people' ? <IconBadge icon="people" /> : <IconBadge icon="card" tone="info" />
      }
      title={allowFileNameWrap(job.fileName)}
      subtitle={joinParts(formatDay(job.committedAt, nowMs), job.userName)}
      hasChevron
      onPress={onPress}
    >
      <Box flexDirection="row" flexWrap="wrap" gap="s" paddingHorizontal="xxs">
        <Tag
          label={`${formatImportCount(kind, imported)} imported`}
          tone={imported > 0 ? 'success' : 'neutral'}
        />
        {skipped > 0 && <Tag label={`${formatNumber(skipped)} skipped`} tone="neutral" />}
        {failed > 0 && <Tag label={`${formatNumber(failed)} failed`} tone="danger" />}
      </Box>
    </ListRow>
  );
}
