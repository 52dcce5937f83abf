import type { Shift } from '@/api/schema.gen';
import { Section, Timeline } from '@/components/shared';
import { useSiteToday } from '@/hooks/use-selected-site';
import { formatDateWithYear } from '@/lib/format-time';

import { describeShiftAllowances, describeShiftHours } from './shift-text';

/** A shift's values over time, newest first. It renders nothing for a shift that never changed. */
export function ShiftHistory({ shift }: { shift: Shift }) {
  const today = useSiteToday();
  if (shift.periods.length < 2) return null;
  const periods = [...shift.periods].reverse();
  const currentPeriod = periods.find(({ effectiveFrom = '' }) => effectiveFrom <= today);

  return (
    <Section title="History">
      <Timeline
        items={periods.map((period) => ({
          title: period.effectiveFrom
            ? `From ${formatDateWithYear(period.effectiveFrom)}`
            : 'At first',
          description: `${describeShiftHours(period)}\n${describeShiftAllowances(period)}`,
          ...(period === currentPeriod && {
            tone: 'success',
            tag: { label: 'Current', tone: 'success' },
          }),
        }))}
      />
    </Section>
  );
}
