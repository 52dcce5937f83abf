import { showWriteToast } from '@/components/offline/write-toasts';
import { ConfirmSheet } from '@/components/shared';
import { useResetAntiPassback, type AntiPassbackTarget } from '@/hooks/use-door-control';

interface ResetAntiPassbackSheetProps {
  isOpen: boolean;
  onClose: () => void;
  target: AntiPassbackTarget;
  onReset?: () => void;
}

export function ResetAntiPassbackSheet({
  target,
  onReset,
  ...sheetProps
}: ResetAntiPassbackSheetProps) {
  const resetAntiPassback = useResetAntiPassback();
  const subject = target.personId ? target.name : `Everyone at ${target.name}`;
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="refresh"
      title="Reset anti-passback?"
      message={`${subject} can go in or out on their next swipe. After that, the rule applies again.`}
      confirmLabel="Reset"
      onConfirm={async () => {
        showWriteToast(await resetAntiPassback.submit(target), 'Anti-passback reset');
        onReset?.();
      }}
    />
  );
}
