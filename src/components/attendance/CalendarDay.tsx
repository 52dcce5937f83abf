import type { AttendanceDay } from '@/api/schema.gen';
import { Box, PressableBox, Text } from '@/components/shared';
import { formatDate } from '@/lib/format-time';
import { parseDate } from '@/lib/site-time';
import { sizes, type Color } from '@/theme/theme';

import { getDayAppearance } from './day-appearance';

interface CalendarDayProps {
  date: string;
  today: string;
  day?: AttendanceDay;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function getColors({ day, today, isSelected, isDisabled }: CalendarDayProps): {
  fill: Color;
  text: Color;
} {
  if (isSelected) return { fill: 'accent', text: 'onAccent' };
  if (isDisabled) return { fill: 'transparent', text: 'muted' };
  if (day?.status === 'weekOff') return { fill: 'transparent', text: 'textPlaceholder' };
  if (day?.status === 'holiday') return { fill: 'neutralBorder', text: 'neutralLight' };
  const tone = day ? getDayAppearance(day, today).tone : 'neutral';
  return tone === 'neutral'
    ? { fill: 'transparent', text: 'textPrimary' }
    : { fill: `${tone}Tint`, text: tone };
}

/** One cell of a MonthCalendar. */
export function CalendarDay(props: CalendarDayProps) {
  const { date, today, day, isDisabled, onPress } = props;
  const colors = getColors(props);

  return (
    <PressableBox
      aria-label={
        day ? `${formatDate(date)}, ${getDayAppearance(day, today).label}` : formatDate(date)
      }
      disabled={isDisabled}
      onPress={onPress}
      flex={1}
      minHeight={sizes.touchTarget}
    >
      <Box
        flexGrow={1}
        margin="xxs"
        alignItems="center"
        justifyContent="center"
        borderRadius="input"
        borderWidth={date === today ? 2 : 0}
        borderColor="white"
        backgroundColor={colors.fill}
      >
        <Text variant="labelStrong" color={colors.text} maxFontSizeMultiplier={1.5} isTabular>
          {parseDate(date).getDate()}
        </Text>
      </Box>
    </PressableBox>
  );
}
