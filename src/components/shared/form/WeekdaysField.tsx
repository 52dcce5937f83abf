import { toggleValue } from '@/lib/toggle-value';
import { WEEKDAYS } from '@/lib/weekdays';
import { sizes, theme } from '@/theme/theme';

import { Box } from '../Box';
import { PressableBox } from '../PressableBox';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './use-form-field';

// Half of the gap, so that the targets meet without overlapping.
const HIT_SLOP = theme.spacing.xs / 2;

interface WeekdaysFieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** Seven toggles bound to the field `name`, a sorted array of day numbers where 0 is Sunday. */
export function WeekdaysField({ name, label, hint }: WeekdaysFieldProps) {
  const { value: days, error, setValue } = useFormField<number[]>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Box role="group" aria-label={label} flexDirection="row" gap="xs">
        {WEEKDAYS.map((weekday) => {
          const isSelected = days.includes(weekday.value);
          return (
            <PressableBox
              key={weekday.value}
              role="checkbox"
              aria-label={weekday.label}
              aria-checked={isSelected}
              onPress={() => setValue(toggleValue(days, weekday.value).sort())}
              hitSlop={HIT_SLOP}
              flex={1}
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
