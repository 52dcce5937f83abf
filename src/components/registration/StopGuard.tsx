import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/shared';
import { formatCount } from '@/lib/format-text';

/** Asks before a registration is left half done. */
export function StopGuard({ remainingCount }: { remainingCount: number }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      icon="card"
      title="Stop registering?"
      message={`${formatCount(remainingCount, 'person is', 'people are')} still waiting for a card. The cards you registered are saved.`}
      confirmLabel="Stop"
      cancelLabel="Keep going"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
