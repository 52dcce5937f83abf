import type { RollCall } from '@/api/schema.gen';
import { IconBadge, ListRow } from '@/components/shared';
import { formatNumber } from '@/lib/format-text';
import { formatDayAndTime } from '@/lib/format-time';
import { getRollCallTitle } from '@/lib/roll-call';

interface PastRollCallRowProps {
  rollCall: RollCall;
  nowMs: number;
  onPress: () => void;
}

export function PastRollCallRow({ rollCall, nowMs, onPress }: PastRollCallRowProps) {
  const missingCount = rollCall.totals?.missingCount;
  return (
    <ListRow
      leading={
        rollCall.isDrill ? (
          <IconBadge icon="stopwatch" tone="info" />
        ) : (
          <IconBadge icon={rollCall.alarmId ? 'flame' : 'megaphone'} tone="danger" />
        )
      }
      title={getRollCallTitle(rollCall)}
      subtitle={formatDayAndTime(rollCall.startedAt, nowMs)}
      tag={
        missingCount
          ? { label: `${formatNumber(missingCount)} missing`, tone: 'danger' }
          : { label: 'None missing', tone: 'success' }
      }
      onPress={onPress}
    />
  );
}
