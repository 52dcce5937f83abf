import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, theme } from '@/theme/theme';

import { Box } from '../Box';
import { FooterFade } from '../FooterFade';
import { IconButton } from '../IconButton';
import { HasFooterContext } from '../screen-insets';
import { Text } from '../Text';
import { SheetScrollView } from './SheetScrollView';

export interface SheetContentProps {
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Hides the title row, for content that starts with a Hero; `title` still labels the dialog. */
  isHeaderHidden?: boolean;
  /** Fills the screen and leaves scrolling to the content, for example a PagedList. */
  isFullHeight?: boolean;
  /** Buttons under the content, which stay in view while it scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The dialog inside a Sheet: its title row, content and footer. */
export function SheetContent({
  isHeaderHidden,
  isFullHeight,
  footer,
  children,
  isClosing,
  ...header
}: SheetContentProps & { isClosing: () => boolean }) {
  const bottomInset = useSafeAreaInsets().bottom + theme.spacing.m;
  const [footerHeight, setFooterHeight] = useState(sizes.button + bottomInset);

  const body = (
    <>
      {!isHeaderHidden && <SheetHeader {...header} />}
      <Box flex={isFullHeight ? 1 : undefined} gap="sm" paddingTop="sm">
        <HasFooterContext value={Boolean(footer)}>{children}</HasFooterContext>
      </Box>
    </>
  );
  const coveredHeight = footer ? footerHeight : 0;
  // The sheet takes the height of its scrolled content, so that reserves the footer's space.
  const scrollPadding = footer ? footerHeight + theme.spacing.m : bottomInset;

  return (
    <Box
      role="dialog"
      aria-modal
      aria-label={header.title}
      onAccessibilityEscape={header.onClose}
      // Swallows the second tap of a double tap, which arrives during the exit animation.
      onStartShouldSetResponderCapture={isClosing}
      flex={1}
    >
      {isFullHeight ? (
        // Without a footer, a list scrolls under the home indicator and pads itself.
        <Box flex={1} paddingHorizontal="m" style={{ paddingBottom: coveredHeight }}>
          {body}
        </Box>
      ) : (
        <SheetScrollView footerHeight={coveredHeight}>
          <Box paddingHorizontal="m" style={{ paddingBottom: scrollPadding }}>
            {body}
          </Box>
        </SheetScrollView>
      )}
      {footer ? (
        <Box
          position="absolute"
          bottom={0}
          left={0}
          right={0}
          gap="s"
          paddingHorizontal="m"
          backgroundColor="card"
          style={{ paddingBottom: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <FooterFade surface="card" />
          {footer}
        </Box>
      ) : null}
    </Box>
  );
}

function SheetHeader({
  title,
  subtitle,
  onClose,
}: Pick<SheetContentProps, 'title' | 'subtitle' | 'onClose'>) {
  return (
    <Box flexDirection="row" alignItems="flex-start" gap="sm">
      <Box flex={1} gap="xxs" paddingTop="s" paddingLeft="xxs">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Box>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Box>
  );
}
