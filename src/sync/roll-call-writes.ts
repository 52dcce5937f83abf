import type { QueryClient } from '@tanstack/react-query';

import { getSiteRollCall, mergeRollCall } from '@/api/roll-calls';
import type { RollCallChanges } from '@/api/schema.gen';
import { formatCount, joinParts } from '@/lib/format-text';
import {
  applyLocalChanges,
  combineChanges,
  getRollCallTitle,
  type LocalChanges,
} from '@/lib/roll-call';
import { isWaiting, removeWrite, useWriteQueueStore, type QueuedWrite } from '@/store/write-queue';

import { findCachedQuery } from './find-cached-query';
import type { WriteSender } from './write-sender';

/** A write for each of 5,000 marks would fill the phone's storage, and one for all would be slow. */
const MAX_MARKS_PER_WRITE = 100;

function isRollCallWrite(write: QueuedWrite): boolean {
  return write.request.path === '/roll-calls/{id}' && write.state !== 'refused';
}

export function listRollCallWrites(writes: QueuedWrite[], siteId: string): QueuedWrite[] {
  return writes.filter((write) => isRollCallWrite(write) && write.request.body?.siteId === siteId);
}

export function toLocalChanges(write: QueuedWrite): LocalChanges {
  return { rollCallId: write.entityId, changes: write.request.body as RollCallChanges };
}

/**
 * Queues `changes`, combined with the roll call's last waiting write, which it replaces. That write
 * may already be on its way: the server accepts a repeated change.
 */
export async function enqueueRollCallChanges(
  writeSender: WriteSender,
  { rollCallId, changes }: LocalChanges,
): Promise<void> {
  const replaced = findExtendableWrite(rollCallId);
  const body = replaced ? combineChanges(toLocalChanges(replaced).changes, changes) : changes;
  await writeSender.submitInBackground({
    request: mergeRollCall(rollCallId, body),
    topics: ['rollCalls'],
    label: joinParts(
      getRollCallTitle(body),
      body.marks.length > 0 && formatCount(body.marks.length, 'mark'),
      body.endedAt && 'Ended',
    ),
    entityId: rollCallId,
    queuedWarning: "Other operators can't see this until it is sent.",
  });
  if (replaced) await removeWrite(replaced);
}

function findExtendableWrite(rollCallId: string): QueuedWrite | undefined {
  const lastWrite = useWriteQueueStore.getState().writes.at(-1);
  if (lastWrite?.entityId !== rollCallId || !isWaiting(lastWrite)) return undefined;
  return toLocalChanges(lastWrite).changes.marks.length < MAX_MARKS_PER_WRITE
    ? lastWrite
    : undefined;
}

/**
 * Copies an accepted write into the cache when it leaves the queue without a successful refetch.
 * On a failing network, people who were marked safe would otherwise show as missing again.
 */
export function subscribeToAcceptedChanges(queryClient: QueryClient): () => void {
  return useWriteQueueStore.subscribe(({ writes }, previous) => {
    const removedWrites = previous.writes.filter(
      (write) => write.isAccepted && isRollCallWrite(write) && !writes.includes(write),
    );
    for (const accepted of removedWrites.map(toLocalChanges)) {
      const query = findCachedQuery(queryClient, getSiteRollCall(accepted.changes.siteId));
      if (!query?.state.isInvalidated) continue;
      queryClient.setQueryData(query.queryKey, {
        current: applyLocalChanges(query.state.data?.current, accepted),
      });
      query.invalidate();
    }
  });
}
