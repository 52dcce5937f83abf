import type { AttendanceTotals } from '@/api/schema.gen';
import {
  DetailList,
  ListSkeleton,
  QueryContent,
  Section,
  StatRow,
  StatTile,
} from '@/components/shared';
import { useAttendanceTotals } from '@/hooks/use-attendance';
import { getMonthRange } from '@/lib/calendar';
import { formatDuration } from '@/lib/format-time';

import { LATE_APPEARANCE, STATUS_APPEARANCE } from './day-appearance';

function Totals({ totals }: { totals: AttendanceTotals }) {
  return (
    <>
      <StatRow>
        <StatTile {...STATUS_APPEARANCE.present} value={totals.present} />
        <StatTile {...LATE_APPEARANCE} value={totals.late} />
        <StatTile {...STATUS_APPEARANCE.absent} value={totals.absent} />
        <StatTile {...STATUS_APPEARANCE.leave} value={totals.leaveDays} />
      </StatRow>
      <DetailList
        items={[
          { label: 'Worked', value: formatDuration(totals.workedMin) },
          { label: 'Arrived late by', value: formatDuration(totals.lateMin) },
          { label: 'Left early by', value: formatDuration(totals.earlyMin) },
          { label: 'Overtime', value: formatDuration(totals.overtimeMin) },
          { label: 'Approved overtime', value: formatDuration(totals.approvedOvertimeMin) },
        ]}
      />
    </>
  );
}

/** One person's days and minutes in `month` (`YYYY-MM`). */
export function MonthTotals({ personId, month }: { personId: string; month: string }) {
  const query = useAttendanceTotals({ ...getMonthRange(month), personId });
  return (
    <Section title="Month totals">
      <QueryContent isSection query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(totals) => <Totals totals={totals} />}
      </QueryContent>
    </Section>
  );
}
