import type { ImportSummary } from '@/api/schema.gen';
import { IconBadge, ListRow } from '@/components/shared';
import { formatNumber, joinParts } from '@/lib/format-text';
import { formatDay } from '@/lib/format-time';
import { formatImportCount } from '@/lib/import-fields';

interface PastImportRowProps {
  job: ImportSummary;
  nowMs: number;
  onPress: () => void;
}

export function PastImportRow({ job, nowMs, onPress }: PastImportRowProps) {
  return (
    <ListRow
      leading={
        job.kind === 'people' ? <IconBadge icon="people" /> : <IconBadge icon="card" tone="info" />
      }
      title={job.fileName}
      subtitle={joinParts(
        formatImportCount(job.kind, job.imported),
        formatDay(job.committedAt, nowMs),
      )}
      tag={
        job.failed > 0 ? { label: `${formatNumber(job.failed)} failed`, tone: 'danger' } : undefined
      }
      hasChevron
      onPress={onPress}
    />
  );
}
