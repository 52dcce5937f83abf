import type { ComponentType, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccessibilityLayer } from '@/components/shared/AccessibilityLayer';
import { Box } from '@/components/shared/Box';

interface StripContainerProps {
  strips: ComponentType[];
  children: ReactNode;
}

/** Shows the app-wide strips under the status bar and moves the screen down by their height. */
export function StripContainer({ strips, children }: StripContainerProps) {
  const insets = useSafeAreaInsets();

  return (
    // zIndex 0 keeps the strips' own zIndex from lifting them over sheets and overlays.
    <AccessibilityLayer flex={1} zIndex={0}>
      {/* The offset overlaps only the empty top inset that every screen keeps. */}
      <Box top={insets.top} zIndex={1}>
        {strips.map((Strip, index) => (
          <Strip key={index} />
        ))}
      </Box>
      {children}
    </AccessibilityLayer>
  );
}
