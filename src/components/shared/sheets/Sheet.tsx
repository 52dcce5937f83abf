import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, type ReactNode } from 'react';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetRegistration } from '@/store/modals';
import { theme } from '@/theme/theme';

import { AccessibilityLayer } from '../AccessibilityLayer';
import { Box } from '../Box';
import { IconButton } from '../IconButton';
import { HasFooterContext } from '../screen-insets';
import { Text } from '../Text';
import { IsInSheetContext } from './sheet-context';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { SheetScrollView } from './SheetScrollView';
import { useSheetPresentation } from './use-sheet-presentation';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Hides the title row, for content that starts with a Hero; `title` still labels the dialog. */
  isHeaderHidden?: boolean;
  /** Fills the screen and leaves scrolling to the content, for example a PagedList. */
  isFullHeight?: boolean;
  canDragToClose?: boolean;
  /** Leaves vertical drags to the content, for example a picker wheel. */
  hasDraggableContent?: boolean;
  /** Buttons under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet sized to its content, which is mounted only while `isOpen`. The content renders in
 * a portal, so keep the state of its text inputs, and its Form, inside `children`.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

type PresentedSheetProps = Omit<SheetProps, 'isOpen'>;

function PresentedSheet(props: PresentedSheetProps) {
  const { onClose, isFullHeight = false, canDragToClose = true, hasDraggableContent } = props;
  const sheetId = useSheetRegistration();
  const { modalRef, requestClose, isClosing } = useSheetPresentation(onClose);
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={requestClose} />
    ),
    [requestClose],
  );

  const content = (
    <NavigationContext value={navigation}>
      <NavigationRouteContext value={route}>
        <IsInSheetContext value>
          <AccessibilityLayer sheetId={sheetId} flex={isFullHeight ? 1 : undefined}>
            <SheetContent {...props} isClosing={isClosing} />
          </AccessibilityLayer>
        </IsInSheetContext>
      </NavigationRouteContext>
    </NavigationContext>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={requestClose}
      stackBehavior="push"
      topInset={insets.top + theme.spacing.l}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={!isFullHeight && !hasDraggableContent}
      enablePanDownToClose={canDragToClose}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the whole sheet is one "adjustable" element, which hides its controls.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      {isFullHeight ? content : <SheetScrollView>{content}</SheetScrollView>}
    </BottomSheetModal>
  );
}

function SheetContent({
  onClose,
  title,
  subtitle,
  isHeaderHidden,
  isFullHeight,
  footer,
  children,
  isClosing,
}: PresentedSheetProps & { isClosing: () => boolean }) {
  const insets = useSafeAreaInsets();
  const flex = isFullHeight ? 1 : undefined;
  // A full-height list without a footer scrolls under the home indicator and pads itself.
  const paddingBottom = isFullHeight && !footer ? 0 : insets.bottom + theme.spacing.m;

  return (
    <Box
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      // Swallows the second tap of a double tap, which arrives during the exit animation.
      onStartShouldSetResponderCapture={isClosing}
      flex={flex}
      paddingHorizontal="m"
      style={{ paddingBottom }}
    >
      {!isHeaderHidden && (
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
      )}
      <Box flex={flex} gap="sm" paddingTop="sm">
        <HasFooterContext value={Boolean(footer)}>{children}</HasFooterContext>
      </Box>
      {footer ? (
        <Box gap="s" paddingTop="m">
          {footer}
        </Box>
      ) : null}
    </Box>
  );
}
