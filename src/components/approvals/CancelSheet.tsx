import type { ApprovalKind } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { ConfirmSheet, NoteSheet } from '@/components/shared';
import { useCancelItem } from '@/hooks/use-approvals';
import { useSessionUser } from '@/hooks/use-session';
import { getApprovalKind, type ApprovalItem } from '@/lib/approval-items';

export const CANCEL_TEXTS: Record<ApprovalKind, { label: string; effect: string; toast: string }> =
  {
    leave: {
      label: 'Cancel leave',
      effect: 'The days go back to the balance.',
      toast: 'Leave cancelled',
    },
    overtime: {
      label: 'Cancel decision',
      effect: 'The overtime goes back to Approvals.',
      toast: 'Decision cancelled',
    },
    correction: {
      label: 'Cancel correction',
      effect: 'The day counts without it.',
      toast: 'Correction cancelled',
    },
  };

interface CancelSheetProps {
  item: ApprovalItem;
  isOpen: boolean;
  onClose: () => void;
  onCancelled: () => void;
}

/** Confirms a cancellation. Cancelling someone else's item takes a note. */
export function CancelSheet({ item, onCancelled, ...sheetProps }: CancelSheetProps) {
  const isOwn = useSessionUser().personId === item.personId;
  const cancellation = useCancelItem();
  const { label, effect, toast } = CANCEL_TEXTS[getApprovalKind(item)];

  const cancelItem = async (note?: string) => {
    showWriteToast(await cancellation.submit(item, note), toast);
    onCancelled();
  };

  return isOwn ? (
    <ConfirmSheet
      {...sheetProps}
      title={`${label}?`}
      message={effect}
      icon="close-circle"
      confirmLabel={label}
      cancelLabel="Keep it"
      isDestructive
      onConfirm={cancelItem}
    />
  ) : (
    <NoteSheet
      {...sheetProps}
      title={`${label}?`}
      subtitle={effect}
      requiredMessage="Add a note that says why."
      submitLabel={label}
      isDestructive
      onSubmit={cancelItem}
    />
  );
}
