import type { AttendanceDayDetail } from '@/api/schema.gen';
import { DayFigures } from '@/components/attendance/DayFigures';
import { DayNotices } from '@/components/attendance/DayNotices';
import { explainFigures } from '@/components/attendance/explain-figures';
import { ShiftBar } from '@/components/attendance/ShiftBar';
import { Card, Text } from '@/components/shared';
import { useAttendanceDay } from '@/hooks/use-attendance';

import { LiveFigures } from './LiveFigures';

const explainOvertime = (detail: AttendanceDayDetail) =>
  explainFigures(detail).find(({ label }) => label === 'Overtime')?.text;

/** The day behind some overtime, and how its minutes were reached. */
export function OvertimeDayCard({ personId, date }: { personId: string; date: string }) {
  const query = useAttendanceDay(personId, date);
  return (
    <LiveFigures query={query} offlineMessage="The day's punches show when you reconnect.">
      {(detail) => (
        <>
          <Card gap="sm">
            <ShiftBar day={detail.day} tone="success" />
            <DayFigures day={detail.day} />
            <Text variant="caption">{explainOvertime(detail)}</Text>
          </Card>
          <DayNotices detail={detail} />
        </>
      )}
    </LiveFigures>
  );
}
