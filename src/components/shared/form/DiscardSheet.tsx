import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

/** Asks before unsaved edits are lost. */
export function DiscardSheet({ isOpen, onClose, onDiscard }: DiscardSheetProps) {
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      icon="trash"
      title="Discard changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
