import type { PropsWithChildren } from 'react';
import { ScrollView, type AccessibilityProps } from 'react-native';

import { Box } from './Box';

/** A horizontally scrolling row of chips that reaches the screen's edges. */
export function ChipRow({
  children,
  ...accessibilityProps
}: PropsWithChildren<AccessibilityProps>) {
  return (
    <Box marginHorizontal="bleed">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Box {...accessibilityProps} flexDirection="row" gap="s" paddingHorizontal="m">
          {children}
        </Box>
      </ScrollView>
    </Box>
  );
}
