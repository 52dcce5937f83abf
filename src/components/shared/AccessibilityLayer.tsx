import { useIsCovered } from '@/store/modals';

import { Box, type BoxProps } from './Box';

/**
 * A Box that screen readers skip while a modal covers the sheet `sheetId` or, without one, the
 * screen. `aria-modal` cannot do this: Android ignores it, and iOS applies it only to siblings.
 */
export function AccessibilityLayer({ sheetId, ...props }: BoxProps & { sheetId?: string }) {
  const isCovered = useIsCovered(sheetId);
  return (
    <Box
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      // A view that is flattened only while uncovered would detach its native children each time.
      collapsable={false}
      {...props}
    />
  );
}
