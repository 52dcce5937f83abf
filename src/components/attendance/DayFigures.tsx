import type { AttendanceDay } from '@/api/schema.gen';
import { Box, Text, useIsLargeText } from '@/components/shared';
import { formatDuration, formatTime } from '@/lib/format-time';

function formatMinutes(minutes: number): string | undefined {
  return minutes > 0 ? formatDuration(minutes) : undefined;
}

/** A day's times and minutes in columns that line up from row to row. */
export function DayFigures({ day }: { day: AttendanceDay }) {
  const isLargeText = useIsLargeText();
  const figures = [
    { label: 'In', value: day.firstIn && formatTime(day.firstIn), minWidth: '17%' },
    { label: 'Out', value: day.lastOut && formatTime(day.lastOut), minWidth: '17%' },
    { label: 'Worked', value: formatMinutes(day.workedMin), minWidth: '21%' },
    { label: 'Late', value: formatMinutes(day.lateMin), minWidth: '13%' },
    { label: 'Early', value: formatMinutes(day.earlyMin), minWidth: '13%' },
    { label: 'OT', value: formatMinutes(day.overtimeMin), minWidth: '8%' },
  ] as const;

  return (
    <Box flexDirection="row" flexWrap="wrap" rowGap="s">
      {figures.map(({ label, value, minWidth }, index) => (
        <Box
          key={label}
          gap="xxs"
          minWidth={isLargeText ? '33%' : minWidth}
          paddingRight={index < figures.length - 1 ? 's' : 'none'}
        >
          <Text variant="micro">{label}</Text>
          <Text
            variant="labelStrong"
            fontSize={13}
            color={value ? 'textPrimary' : 'textSecondary'}
            isTabular
          >
            {value ?? '–'}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
