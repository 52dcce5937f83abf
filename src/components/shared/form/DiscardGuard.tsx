import { useExitConfirmation } from '@/hooks/use-exit-confirmation';

import { DiscardSheet } from './DiscardSheet';

/** While `isActive`, asks before the screen is left by the back button, gesture or key. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const { sheetProps, exitScreen } = useExitConfirmation(isActive);
  return <DiscardSheet {...sheetProps} onDiscard={exitScreen} />;
}
