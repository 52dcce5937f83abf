import { formatLabelWithCount } from '@/lib/format-text';
import { sizes } from '@/theme/theme';

import { Box } from './Box';
import { PressableBox } from './PressableBox';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';
import type { Choice } from './types';
import { useIsLargeText, useScaledWindowWidth } from './use-is-large-text';

// The window width that each character of the longest label needs, in each segment.
const WIDTH_PER_CHARACTER = 8.75;

interface SegmentedControlProps<Value> {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** `tab` switches views; `radio` chooses a value in a form. */
  role?: 'tab' | 'radio';
  /** Names the group for screen readers. */
  label?: string;
}

/** Two to four exclusive choices in one pill; they stack when the text is large. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  role = 'tab',
  label,
}: SegmentedControlProps<Value>) {
  const isStacked = useIsLargeText();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const labels = options.map(({ label, count }) => formatLabelWithCount(label, count));
  const maxLabelLength = Math.max(...labels.map((label) => label.length));
  const isCrowded = maxLabelLength * options.length * WIDTH_PER_CHARACTER > useScaledWindowWidth();
  return (
    <Box
      paddingHorizontal="xs"
      paddingVertical={isStacked ? 'xs' : 'none'}
      borderRadius="sheet"
      borderWidth={1}
      borderColor="raised"
      backgroundColor="card"
    >
      <Box
        role={role === 'tab' ? 'tablist' : 'radiogroup'}
        aria-label={label}
        flexDirection={isStacked ? 'column' : 'row'}
      >
        {selectedIndex >= 0 && !isStacked && (
          <SlidingIndicator index={selectedIndex} itemCount={options.length} color="border" />
        )}
        {options.map((option, index) => {
          const isSelected = index === selectedIndex;
          return (
            <PressableBox
              key={String(option.value)}
              role={role}
              aria-selected={role === 'tab' ? isSelected : undefined}
              aria-checked={role === 'radio' ? isSelected : undefined}
              onPress={() => onChange(option.value)}
              flex={isStacked ? undefined : 1}
              minHeight={sizes.touchTarget}
              justifyContent="center"
              paddingVertical="xs"
              paddingHorizontal="xxs"
              borderRadius="pill"
              backgroundColor={isStacked && isSelected ? 'border' : 'transparent'}
            >
              <Text
                variant={isCrowded && !isStacked ? 'tag' : 'labelStrong'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                textAlign="center"
              >
                {labels[index]}
              </Text>
            </PressableBox>
          );
        })}
      </Box>
    </Box>
  );
}
