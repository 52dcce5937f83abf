import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetRegistration } from '@/store/modals';
import { theme } from '@/theme/theme';

import { AccessibilityLayer } from '../AccessibilityLayer';
import { IsInSheetContext } from './sheet-context';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useSheetPresentation } from './use-sheet-presentation';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
// When the window shrinks, as in split screen, @gorhom/bottom-sheet ignores a move to position 0
// and leaves the sheet's end outside the window. A sheet that is sized to its content stops short.
const MIN_POSITION = 1;
const ANIMATION_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  canDragToClose?: boolean;
  /** Leaves vertical drags to the content, for example a picker wheel. */
  hasDraggableContent?: boolean;
  /** Wraps the dialog inside the portal, in a provider that `children` and `footer` share. */
  renderProvider?: (dialog: ReactNode) => ReactNode;
}

/**
 * A bottom sheet sized to its content, which is mounted only while `isOpen`. The content renders in
 * a portal, so keep the state of its text inputs, and its Form, inside `children`.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

type PresentedSheetProps = Omit<SheetProps, 'isOpen'>;

function PresentedSheet({ renderProvider = (dialog) => dialog, ...props }: PresentedSheetProps) {
  const { onClose, isFullHeight = false, canDragToClose = true, hasDraggableContent } = props;
  const sheetId = useSheetRegistration();
  const { modalRef, requestClose, isClosing } = useSheetPresentation(onClose);
  const topInset = useSafeAreaInsets().top + theme.spacing.l;
  const windowHeight = useWindowDimensions().height;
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
          <AccessibilityLayer sheetId={sheetId} flex={1}>
            {renderProvider(<SheetContent {...props} isClosing={isClosing} />)}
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
      topInset={topInset}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={windowHeight - topInset - MIN_POSITION}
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
      {content}
    </BottomSheetModal>
  );
}
