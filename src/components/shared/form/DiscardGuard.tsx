import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

/** While `isActive`, asks before the screen is left by the back button, gesture or key. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    <DiscardSheet
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
