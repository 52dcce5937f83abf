import type { RollCallEntry } from '@/api/schema.gen';
import { Avatar, IconButton, ListRow } from '@/components/shared';
import { joinParts } from '@/lib/format-text';
import { formatTime } from '@/lib/format-time';
import { formatCompactTime } from '@/lib/recent-time';

import { OCCUPANT_STATUSES } from './occupant-statuses';

interface ReportEntryRowProps {
  entry: RollCallEntry;
  /** A time on another day than the roll call's start shows its date. */
  startedAtMs: number;
  onCall: () => void;
}

export function ReportEntryRow({ entry, startedAtMs, onCall }: ReportEntryRowProps) {
  const { fullName, hostName, status, markedAt, lastAt } = entry;
  const detail =
    status === 'safe' && markedAt
      ? `Marked at ${formatTime(markedAt)} by ${entry.markedByName}`
      : joinParts(entry.lastDoorName, lastAt && formatCompactTime(lastAt, startedAtMs));
  return (
    <ListRow
      leading={<Avatar name={fullName} tone={OCCUPANT_STATUSES[status].tone} />}
      title={fullName}
      subtitle={joinParts(hostName && `Visitor of ${hostName}`, detail)}
      accessory={
        entry.phone &&
        status !== 'safe' && (
          <IconButton icon="call-outline" label={`Call ${fullName}`} onPress={onCall} />
        )
      }
    />
  );
}
