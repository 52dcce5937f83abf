import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';

import { DiscardSheet } from './DiscardSheet';

/** While `isActive`, asks before the screen is left by the back button, gesture or key. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const { sheetProps, leaveScreen } = useLeaveConfirmation(isActive);
  return <DiscardSheet {...sheetProps} onDiscard={leaveScreen} />;
}
