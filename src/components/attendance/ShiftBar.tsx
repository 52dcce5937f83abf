import type { AttendanceDay } from '@/api/schema.gen';
import { Box } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import type { Tone } from '@/theme/theme';

import { layOutShiftBar } from './shift-bar-layout';

const BAR = { height: 6, borderRadius: 'pill' } as const;

/** The time between a day's punches, drawn over the hours that are due. */
export function ShiftBar({ day, tone }: { day: AttendanceDay; tone: Tone }) {
  const { due, attended } = layOutShiftBar(day, useNow());
  return (
    <Box aria-hidden {...BAR} backgroundColor="control">
      {due && <Box {...BAR} {...due} position="absolute" backgroundColor="muted" opacity={0.7} />}
      {attended && (
        <Box {...BAR} {...attended} position="absolute" minWidth={8} backgroundColor={tone} />
      )}
    </Box>
  );
}
