import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Box, PressableBox, Text } from '@/components/shared';
import { listWeekDates } from '@/lib/calendar';
import { formatDate } from '@/lib/format-time';
import { addDaysToDate, parseDate } from '@/lib/site-time';
import { WEEKDAYS } from '@/lib/weekdays';

const SWIPE_DISTANCE = 24;
const MAX_FONT_SCALE = 1.3;

interface DateStripProps {
  value: string;
  today: string;
  onChange: (date: string) => void;
}

/** The week around `value`. A sideways swipe moves to the same weekday of another week. */
export function DateStrip({ value, today, onChange }: DateStripProps) {
  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX, velocityX }) => {
      const direction = Math.sign(translationX || velocityX);
      onChange(addDaysToDate(value, -direction * WEEKDAYS.length));
    });

  return (
    <GestureDetector gesture={swipe}>
      <Box role="radiogroup" aria-label="Date" flexDirection="row" collapsable={false}>
        {listWeekDates(value).map((date, index) => {
          const isSelected = date === value;
          const todayColor = date === today ? 'accent' : undefined;
          const color = isSelected ? 'onAccent' : todayColor;
          return (
            <PressableBox
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(date)}
              onPress={() => onChange(date)}
              flex={1}
              alignItems="center"
              paddingVertical="s"
              borderRadius="input"
              backgroundColor={isSelected ? 'accent' : 'transparent'}
            >
              <Text
                variant="caption"
                color={color ?? 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {WEEKDAYS[index]?.shortLabel}
              </Text>
              <Text
                variant="subheading"
                color={color ?? 'textPrimary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {parseDate(date).getDate()}
              </Text>
            </PressableBox>
          );
        })}
      </Box>
    </GestureDetector>
  );
}
