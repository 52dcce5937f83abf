import { Children, type PropsWithChildren } from 'react';

import { Box } from '../Box';
import { useIsLargeText, useScaledWindowWidth } from '../use-is-large-text';

// In a narrower window, a date with its year wraps in a half-width field.
const MIN_WINDOW_WIDTH_FOR_DATES = 360;

/** Puts short fields or buttons side by side at equal widths; they stack when the text is large. */
export function FieldRow({ hasDate, children }: PropsWithChildren<{ hasDate?: boolean }>) {
  const fitsDate = useScaledWindowWidth() >= MIN_WINDOW_WIDTH_FOR_DATES;
  const isStacked = useIsLargeText() || (hasDate && !fitsDate);
  return (
    <Box flexDirection={isStacked ? 'column' : 'row'} columnGap="s" rowGap="m">
      {Children.map(
        children,
        (child) => child && <Box flex={isStacked ? undefined : 1}>{child}</Box>,
      )}
    </Box>
  );
}
