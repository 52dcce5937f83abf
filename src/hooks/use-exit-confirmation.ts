import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

/** While `isActive`, holds back an attempt to leave the screen until `exitScreen` is called. */
export function useExitConfirmation(isActive: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return {
    sheetProps: { isOpen: blockedAction !== undefined, onClose: () => setBlockedAction(undefined) },
    exitScreen: () => blockedAction && navigation.dispatch(blockedAction),
  };
}
