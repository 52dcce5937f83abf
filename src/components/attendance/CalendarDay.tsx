import type { AttendanceDay } from '@/api/schema.gen';
import { Box, PressableBox, Text } from '@/components/shared';
import { formatDate } from '@/lib/format-time';
import { parseDate } from '@/lib/site-time';
import { sizes, type Color } from '@/theme/theme';

import { getDayAppearance } from './day-appearance';

export const MAX_CALENDAR_FONT_SCALE = 1.5;

interface CalendarDayProps {
  date: string;
  today: string;
  day?: AttendanceDay;
  hasPendingLeave: boolean;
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
  const { date, today, day, hasPendingLeave, isDisabled, onPress } = props;
  const colors = getColors(props);
  const labelParts = [
    formatDate(date),
    day && getDayAppearance(day, today).label,
    hasPendingLeave && 'leave pending',
  ];

  return (
    <PressableBox
      aria-label={labelParts.filter(Boolean).join(', ')}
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
        borderWidth={date === today || hasPendingLeave ? 2 : 0}
        borderStyle={hasPendingLeave ? 'dashed' : 'solid'}
        borderColor={date === today ? 'white' : 'violet'}
        backgroundColor={colors.fill}
      >
        <Text
          variant="labelStrong"
          color={colors.text}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          isTabular
        >
          {parseDate(date).getDate()}
        </Text>
      </Box>
    </PressableBox>
  );
}
