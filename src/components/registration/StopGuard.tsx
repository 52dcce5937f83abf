import { ConfirmSheet } from '@/components/shared';
import { useExitConfirmation } from '@/hooks/use-exit-confirmation';
import { formatCount } from '@/lib/format-text';

/** Asks before a registration is left half done. */
export function StopGuard({ remainingCount }: { remainingCount: number }) {
  const { sheetProps, exitScreen } = useExitConfirmation(true);
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="card"
      title="Stop registering?"
      message={`${formatCount(remainingCount, 'person is', 'people are')} still waiting for a card. The cards you registered are saved.`}
      confirmLabel="Stop"
      cancelLabel="Keep going"
      onConfirm={exitScreen}
    />
  );
}
