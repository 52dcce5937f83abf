import type { AttendanceDay } from '@/api/schema.gen';
import { Box, Text } from '@/components/shared';
import { useScaledWindowWidth } from '@/components/shared/use-is-large-text';
import { formatDuration, formatTime } from '@/lib/format-time';

// Widths in points at the normal text size.
const CHARACTER_WIDTH = 7.5;
const MIN_VALUE_WIDTH = 28;
const MARGINS_AND_GAPS_WIDTH = 104;
const MIN_WIDTH_FOR_THREE_COLUMNS = 240;

function formatMinutes(minutes: number): string | undefined {
  return minutes > 0 ? formatDuration(minutes) : undefined;
}

/** A day's times and minutes in six columns, or in three or two where they would not fit. */
export function DayFigures({ day }: { day: AttendanceDay }) {
  const figures = [
    { label: 'In', value: day.firstIn && formatTime(day.firstIn), minWidth: '17%' },
    { label: 'Out', value: day.lastOut && formatTime(day.lastOut), minWidth: '17%' },
    { label: 'Worked', value: formatMinutes(day.workedMin), minWidth: '21%' },
    { label: 'Late', value: formatMinutes(day.lateMin), minWidth: '15%' },
    { label: 'Early', value: formatMinutes(day.earlyMin), minWidth: '14%' },
    { label: 'OT', value: formatMinutes(day.overtimeMin), minWidth: '8%' },
  ] as const;
  const requiredWidth = figures.reduce(
    (width, { value = '' }) => width + Math.max(MIN_VALUE_WIDTH, value.length * CHARACTER_WIDTH),
    MARGINS_AND_GAPS_WIDTH,
  );
  const scaledWidth = useScaledWindowWidth();
  const fitsOneLine = requiredWidth <= scaledWidth;
  const wrappedWidth = scaledWidth < MIN_WIDTH_FOR_THREE_COLUMNS ? '50%' : '33%';

  return (
    <Box flexDirection="row" flexWrap="wrap" rowGap="s">
      {figures.map(({ label, value, minWidth }, index) => (
        <Box
          key={label}
          gap="xxs"
          minWidth={fitsOneLine ? minWidth : wrappedWidth}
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
