import { useState } from 'react';

import { PendingWriteRow } from '@/components/offline/PendingWriteRow';
import { CardList, ConfirmSheet, EmptyState, Screen, ScreenHeader } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import { useRuntime } from '@/runtime/context';
import { removeWrite, type QueuedWrite } from '@/store/write-queue';

export function PendingWritesScreen() {
  const { writeSender } = useRuntime();
  const nowMs = useNow();
  const unsavedWrites = usePendingWrites((write) => write.state !== 'queued');
  const queuedWrites = usePendingWrites((write) => write.state === 'queued' && !write.isAccepted);
  const [writeToDiscard, setWriteToDiscard] = useState<QueuedWrite>();

  return (
    <Screen header={<ScreenHeader title="Pending actions" />}>
      <CardList
        items={[...unsavedWrites, ...queuedWrites]}
        getSectionTitle={(write) => (write.state === 'queued' ? 'Waiting to be sent' : 'Not saved')}
        onRefresh={() => writeSender.resume()}
        renderItem={(write) => (
          <PendingWriteRow
            write={write}
            nowMs={nowMs}
            onResend={() => writeSender.resend(write)}
            onRemove={() =>
              write.state === 'refused' ? removeWrite(write) : setWriteToDiscard(write)
            }
          />
        )}
        placeholder={
          <EmptyState
            illustration="approvals"
            title="Everything is sent"
            message="What you do without a connection waits here until you reconnect."
          />
        }
      />
      {writeToDiscard && (
        <ConfirmSheet
          isOpen
          onClose={() => setWriteToDiscard(undefined)}
          title="Discard this action?"
          message={`Lintel will stop trying to send “${writeToDiscard.label}”.`}
          confirmLabel="Discard action"
          isDestructive
          onConfirm={() => removeWrite(writeToDiscard)}
        />
      )}
    </Screen>
  );
}
