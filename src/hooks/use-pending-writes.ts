import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { ApiError } from '@/api/api-error';
import {
  isUnsavedCreation,
  useWriteQueueStore,
  type QueuedWrite,
  type RowData,
  type RowType,
} from '@/store/write-queue';

type EntityType = {
  [Type in RowType]: RowData<Type> extends { id: string } ? Type : never;
}[RowType];

/** Returns the queued, failed and refused writes that match `predicate`, oldest first. */
export function usePendingWrites(predicate?: (write: QueuedWrite) => boolean): QueuedWrite[] {
  return useWriteQueueStore(
    useShallow(({ writes }) =>
      writes.filter((write) => write.state !== 'sending' && (predicate?.(write) ?? true)),
    ),
  );
}

/** Returns the record's latest queued, failed or refused write. */
export function usePendingWrite(entityId: string | undefined): QueuedWrite | undefined {
  return usePendingWrites((write) => write.entityId === entityId).at(-1);
}

export function usePendingWriteCounts() {
  return useWriteQueueStore(
    useShallow(({ writes }) => ({
      queuedCount: writes.filter((write) => write.state === 'queued' && !write.isAccepted).length,
      failedCount: writes.filter((write) => write.state === 'failed').length,
      refusedCount: writes.filter((write) => write.state === 'refused').length,
    })),
  );
}

/** Leaves out the edits of a record whose creation was not saved, since it does not exist. */
function listQueuedRowWrites(writes: QueuedWrite[], type: RowType): QueuedWrite[] {
  const unsavedIds = new Set(writes.filter(isUnsavedCreation).map((write) => write.entityId));
  return writes.filter(
    ({ state, row, entityId }) =>
      state === 'queued' && row?.type === type && !unsavedIds.has(entityId),
  );
}

/** Returns the record as its latest queued write will leave it, if such a write exists. */
export function useQueuedRow<Type extends RowType>(
  type: Type,
  entityId: string | undefined,
): RowData<Type> | undefined {
  const latestWrite = useWriteQueueStore(({ writes }) =>
    listQueuedRowWrites(writes, type).findLast((write) => write.entityId === entityId),
  );
  return latestWrite?.row?.data as RowData<Type> | undefined;
}

/** Returns the record's query with the queued row, if there is one, in place of its data. */
export function useQueryWithQueuedRow<Type extends RowType>(
  type: Type,
  entityId: string | undefined,
  query: UseQueryResult<RowData<Type>, ApiError>,
): UseQueryResult<RowData<Type>, ApiError> {
  const row = useQueuedRow(type, entityId);
  // The server answers 404 for a record whose creation is still queued.
  return row ? ({ ...query, data: row, error: null } as typeof query) : query;
}

/** Returns the rows of the queued writes, oldest first. A record edited twice appears twice. */
export function useQueuedRows<Type extends RowType>(
  type: Type,
  predicate?: (row: RowData<Type>) => boolean,
): RowData<Type>[] {
  return useWriteQueueStore(
    useShallow(({ writes }) =>
      listQueuedRowWrites(writes, type)
        .map((write) => write.row?.data as RowData<Type>)
        .filter((row) => predicate?.(row) ?? true),
    ),
  );
}

/**
 * Returns `items` with the queued rows applied: an edited row replaces its item, and a row that is
 * not among them comes first if `belongsInList` accepts it.
 */
export function useItemsWithQueuedRows<Type extends EntityType>(
  type: Type,
  items: RowData<Type>[],
  belongsInList?: (row: RowData<Type>) => boolean,
): RowData<Type>[] {
  const queuedRows = useQueuedRows(type);
  const listedRows = useQueuedRows(type, belongsInList);
  return useMemo(() => {
    if (queuedRows.length === 0) return items;
    const latestRows = new Map(queuedRows.map((row) => [row.id, row]));
    const itemIds = new Set(items.map((item) => item.id));
    const newRows = listedRows.filter(
      (row) => !itemIds.has(row.id) && latestRows.get(row.id) === row,
    );
    return [...newRows.reverse(), ...items.map((item) => latestRows.get(item.id) ?? item)];
  }, [items, queuedRows, listedRows]);
}

/**
 * Returns `useItemsWithQueuedRows` as `items`, and the refused and failed creations, newest first,
 * as `unsavedRows`. Those stay out of `items` so that no total, calendar or picker includes them.
 */
export function usePendingRows<Type extends EntityType>(
  type: Type,
  items: RowData<Type>[],
  belongsInList?: (row: RowData<Type>) => boolean,
) {
  const unsavedRows = useWriteQueueStore(
    useShallow(({ writes }) =>
      writes
        .filter((write) => isUnsavedCreation(write) && write.row?.type === type)
        .map((write) => write.row?.data as RowData<Type>)
        .filter((row) => (belongsInList?.(row) ?? true) && !items.some(({ id }) => id === row.id))
        .reverse(),
    ),
  );
  return { items: useItemsWithQueuedRows(type, items, belongsInList), unsavedRows };
}
