import { Children, type PropsWithChildren } from 'react';

import { Box } from '../Box';
import { useIsLargeText } from '../use-is-large-text';

/** Puts short fields or buttons side by side at equal widths; they stack when the text is large. */
export function FieldRow({ children }: PropsWithChildren) {
  const isStacked = useIsLargeText();
  return (
    <Box flexDirection={isStacked ? 'column' : 'row'} columnGap="s" rowGap="m">
      {Children.map(
        children,
        (child) => child && <Box flex={isStacked ? undefined : 1}>{child}</Box>,
      )}
    </Box>
  );
}
