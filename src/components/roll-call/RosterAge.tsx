import { millisecondsInMinute } from 'date-fns/constants';

import { Text } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { joinParts } from '@/lib/format-text';
import { formatRelativeTime } from '@/lib/format-time';

const OUTDATED_AGE_MS = 3 * millisecondsInMinute;
const TICK_INTERVAL_MS = 10_000;

/** Says how old this phone's list of the people inside is. */
export function RosterAge({ updatedAtMs, note }: { updatedAtMs: number; note?: string }) {
  const nowMs = Math.max(useNow(TICK_INTERVAL_MS), updatedAtMs);
  const age = formatRelativeTime(new Date(updatedAtMs).toISOString(), nowMs).toLowerCase();
  return (
    <Text
      variant="caption"
      color={nowMs - updatedAtMs >= OUTDATED_AGE_MS ? 'accent' : 'textSecondary'}
    >
      {joinParts(`List updated ${age}`, note)}
    </Text>
  );
}
