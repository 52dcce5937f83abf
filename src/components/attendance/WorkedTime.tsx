import type { AttendanceDay } from '@/api/schema.gen';
import type { Tone } from '@/theme/theme';

import { hasPunches } from './day-appearance';
import { DayFigures } from './DayFigures';
import { ShiftBar } from './ShiftBar';

/** A day's bar above its figures. It renders nothing for a day without punches. */
export function WorkedTime({ day, tone }: { day: AttendanceDay; tone: Tone }) {
  if (!hasPunches(day)) return null;
  return (
    <>
      <ShiftBar day={day} tone={tone} />
      <DayFigures day={day} />
    </>
  );
}
