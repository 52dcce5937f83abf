import { IconButton } from '../IconButton';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useSheet } from '../sheets/use-sheet';

interface DeleteButtonProps {
  /** For example "Delete door". */
  label: string;
  recordName: string;
  message: string;
  /** The sheet shows the message of an ApiError that this throws. */
  onConfirm: () => unknown;
}

/** An editor's header action that asks before deleting its record. */
export function DeleteButton({ label, recordName, message, onConfirm }: DeleteButtonProps) {
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="trash-outline" label={label} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.props}
        icon="trash"
        title={`Delete ${recordName}?`}
        message={message}
        confirmLabel={label}
        isDestructive
        onConfirm={onConfirm}
      />
    </>
  );
}
