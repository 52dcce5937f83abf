import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/**
 * Presents the modal on mount and dismisses it on unmount. Calls `onClose` on Android back, when
 * the screen loses focus, and through the returned `requestClose`, whose identity is stable.
 */
export function useSheetPresentation(onClose: () => void) {
  const modalRef = useRef<BottomSheetModal>(null);
  const navigation = useContext(NavigationContext);

  const onCloseRef = useRef(onClose);
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
  });

  // The modal stays in its portal during the exit animation, by when `modalRef` is null.
  const requestClose = useCallback(() => {
    if (modalRef.current) onCloseRef.current();
  }, []);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  useEffect(() => navigation?.addListener('blur', requestClose), [navigation, requestClose]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return { modalRef, requestClose, isClosing: () => modalRef.current === null };
}
