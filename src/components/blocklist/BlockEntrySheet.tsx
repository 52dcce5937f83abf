import type { BlockEntry } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { Button, ConfirmSheet, Sheet, useSheet } from '@/components/shared';
import { useDeleteBlockEntry } from '@/hooks/use-blocklist';

import { BlockEntryDetails } from './BlockEntryDetails';

export function BlockEntrySheet({ entry, onClose }: { entry: BlockEntry; onClose: () => void }) {
  const deleteEntry = useDeleteBlockEntry();
  const confirmSheet = useSheet();
  const isConfirming = confirmSheet.props.isOpen;
  return (
    <>
      <Sheet
        isOpen={!isConfirming}
        onClose={onClose}
        title="Blocklist entry"
        footer={
          <Button variant="danger" label="Remove from blocklist" onPress={confirmSheet.open} />
        }
      >
        <BlockEntryDetails entry={entry} />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={onClose}
        isDestructive
        title={`Remove ${entry.fullName}?`}
        message="They can then be checked in at any site."
        confirmLabel="Remove"
        onConfirm={async () =>
          showWriteToast(await deleteEntry.submit(entry), 'Removed from the blocklist')
        }
      />
    </>
  );
}
