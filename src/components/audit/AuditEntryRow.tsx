import type { AuditEntry } from '@/api/schema.gen';
import { IconBadge, ListRow } from '@/components/shared';
import { formatTime } from '@/lib/format-time';

import { getAuditAppearance } from './audit-appearance';
import { describeAuditAction, getActorName } from './audit-text';

interface AuditEntryRowProps {
  entry: AuditEntry;
  onPress: (entry: AuditEntry) => void;
}

export function AuditEntryRow({ entry, onPress }: AuditEntryRowProps) {
  return (
    <ListRow
      leading={<IconBadge {...getAuditAppearance(entry)} />}
      title={entry.entityName}
      subtitle={`${describeAuditAction(entry)} by ${getActorName(entry)}`}
      meta={formatTime(entry.at)}
      onPress={() => onPress(entry)}
    />
  );
}
