import { minutesInDay } from 'date-fns/constants';

import type { AccessWindow } from '@/api/schema.gen';
import { Box } from '@/components/shared';
import { listDaySegments } from '@/lib/access-windows';

interface DayTrackProps {
  windows: readonly AccessWindow[];
  day: number;
  height: number;
}

/** One day from midnight to midnight, filled where `windows` allow access. */
export function DayTrack({ windows, day, height }: DayTrackProps) {
  return (
    <Box height={height} borderRadius="pill" backgroundColor="border" overflow="hidden">
      {listDaySegments(windows, day).map(({ startMinute, endMinute }, index) => (
        <Box
          key={index}
          position="absolute"
          left={`${(startMinute / minutesInDay) * 100}%`}
          width={`${((endMinute - startMinute) / minutesInDay) * 100}%`}
          minWidth={2}
          height="100%"
          borderRadius="pill"
          backgroundColor="accent"
        />
      ))}
    </Box>
  );
}
