import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '@/theme/theme';

import { Box } from './Box';
import { FooterFade } from './FooterFade';
import { HasFooterContext, useBottomPadding } from './screen-insets';

export interface ScreenProps {
  header?: ReactNode;
  /** Actions pinned to the bottom edge, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Drawn behind everything, including the status bar. */
  background?: ReactNode;
  onFooterHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The frame of a screen that does not scroll itself: safe areas, margins, header and footer. */
export function Screen({
  header,
  footer,
  background,
  onFooterHeightChange,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  return (
    <Box flex={1} backgroundColor="background">
      {background}
      <Box
        flex={1}
        paddingTop="s"
        style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}
      >
        {header}
        <Box flex={1} gap="sm" paddingHorizontal="m">
          <HasFooterContext value={Boolean(footer)}>{children}</HasFooterContext>
        </Box>
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomPadding - theme.spacing.sm }}>
            <Box backgroundColor="background" style={{ paddingBottom: bottomPadding }}>
              <FooterFade surface="background" />
              <Box
                gap="s"
                paddingHorizontal="m"
                paddingTop="sm"
                onLayout={(event) => onFooterHeightChange?.(event.nativeEvent.layout.height)}
              >
                {footer}
              </Box>
            </Box>
          </KeyboardStickyView>
        ) : null}
      </Box>
    </Box>
  );
}
