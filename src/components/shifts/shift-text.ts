import type { Shift, ShiftPeriod } from '@/api/schema.gen';
import { joinParts } from '@/lib/format-text';
import { formatWeekdays, WEEKDAYS } from '@/lib/weekdays';

/** Formats a shift as "09:00–17:00 · Mon–Fri". */
export function describeShiftHours({ start, end, weekOff }: ShiftPeriod): string {
  const workingDays = WEEKDAYS.map(({ value }) => value).filter((day) => !weekOff.includes(day));
  return joinParts(`${start}–${end}`, formatWeekdays(workingDays));
}

/** Formats a shift as "10 min grace · overtime after 30 min". */
export function describeShiftAllowances({ graceMin, overtimeAfterMin }: ShiftPeriod): string {
  return joinParts(
    graceMin > 0 ? `${graceMin} min grace` : 'No grace',
    overtimeAfterMin > 0 ? `overtime after ${overtimeAfterMin} min` : 'overtime at once',
  );
}

/** Returns the date of the shift's first dated change after `date`. */
export function findNextChangeDate({ periods }: Shift, date: string): string | undefined {
  return periods.find(({ effectiveFrom }) => effectiveFrom && effectiveFrom > date)?.effectiveFrom;
}
