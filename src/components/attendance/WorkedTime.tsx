import type { AttendanceDay } from '@/api/schema.gen';
import { Box, Skeleton } from '@/components/shared';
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

export function WorkedTimeSkeleton() {
  return (
    <>
      <Skeleton height={6} />
      <Box flexDirection="row" gap="sm">
        {Array.from({ length: 6 }, (_, index) => (
          <Box key={index} flex={1} gap="s" paddingVertical="xs">
            <Skeleton width="60%" height={8} />
            <Skeleton />
          </Box>
        ))}
      </Box>
    </>
  );
}
