import { useWindowDimensions } from 'react-native';

import { toggleValue } from '@/lib/toggle-value';
import { WEEKDAYS } from '@/lib/weekdays';
import { NARROW_WINDOW_WIDTH, sizes } from '@/theme/theme';

import { Box } from '../Box';
import { PressableBox } from '../PressableBox';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './use-form-field';

interface WeekdaysFieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** Seven toggles bound to the field `name`, a sorted array of day numbers where 0 is Sunday. */
export function WeekdaysField({ name, label, hint }: WeekdaysFieldProps) {
  const { value: days, error, setValue } = useFormField<number[]>(name);
  // Seven 44-point targets do not fit a narrow window, so the weekend moves to a second line.
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Box role="group" aria-label={label} flexDirection="row" flexWrap="wrap" gap="xs">
        {WEEKDAYS.map((weekday) => {
          const isSelected = days.includes(weekday.value);
          return (
            <PressableBox
              key={weekday.value}
              role="checkbox"
              aria-label={weekday.label}
              aria-checked={isSelected}
              onPress={() => setValue(toggleValue(days, weekday.value).sort())}
              hitSlop={2}
              {...(isNarrow ? { width: '18.8%' } : { flex: 1 })}
              alignItems="center"
              justifyContent="center"
              minHeight={sizes.touchTarget + 4}
              borderRadius="input"
              borderWidth={1}
              borderColor={isSelected ? 'accent' : 'border'}
              backgroundColor={isSelected ? 'accent' : 'card'}
            >
              <Text
                variant="tag"
                fontSize={13}
                color={isSelected ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={1.2}
              >
                {weekday.shortLabel}
              </Text>
            </PressableBox>
          );
        })}
      </Box>
    </FieldFrame>
  );
}
