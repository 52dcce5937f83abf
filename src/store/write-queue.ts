import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { ApiError } from '@/api/api-error';
import type { ApiRequest } from '@/api/request';
import type { components, LiveTopic } from '@/api/schema.gen';

type Schemas = components['schemas'];
export type RowType = keyof Schemas;
export type RowData<Type extends RowType> = Schemas[Type];

export interface Write<Response = unknown> {
  request: ApiRequest<Response>;
  /** The topics whose queries refetch once the server has accepted the write. */
  topics: LiveTopic[];
  /** The action in the user's words, such as "Add Priya Nair". */
  label: string;
  /** The record that the write creates or changes. `request.body.version` is this record's. */
  entityId: string;
  /** The record that owns the entity, such as a credential's person. */
  parentId?: string;
  /** Replaces "Queued" on the row's tag. */
  tagLabel?: string;
  /** What holds until the write is sent, such as "The card still works until then." */
  queuedWarning?: string;
  /** The record as it will be after the write, for lists and details to show in the meantime. */
  row?: { [Type in RowType]: { type: Type; data: RowData<Type> } }[RowType];
}

export interface QueuedWrite extends Write {
  /** Also the `Idempotency-Key` of every attempt. */
  id: string;
  /** The server and user that own the write. */
  scope: string;
  sequence: number;
  createdAt: number;
  /**
   * `sending`: its caller is waiting for the answer. `queued`: it is sent in the background.
   * `failed`: the user may send it again. `refused`: it is only shown, until dismissed.
   */
  state: 'sending' | 'queued' | 'failed' | 'refused';
  /** The server has accepted it, and it is shown only until its queries have refetched. */
  isAccepted?: boolean;
  serverErrorCount: number;
  errorMessage?: string;
}

interface WriteQueueState {
  scope: string | null;
  /** Oldest first. */
  writes: QueuedWrite[];
  lastSequence: number;
}

export const useWriteQueueStore = create<WriteQueueState>(() => ({
  scope: null,
  writes: [],
  lastSequence: 0,
}));

const { getState, setState } = useWriteQueueStore;

// Each write has its own entry, so a long queue stays under Android's entry size limit.
const getKeyPrefix = (scope: string) => `write:v1:${scope}:`;
const getStorageKey = (write: QueuedWrite) => getKeyPrefix(write.scope) + write.id;

/** The queue keeps running: the server ignores a replay of an entry that was left behind. */
function logStorageError(error: unknown): void {
  console.warn('cannot update a stored write', error);
}

export async function loadWrites(scope: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(getKeyPrefix(scope))),
  );
  const writes = entries
    .flatMap(([, json]): QueuedWrite[] => (json ? [JSON.parse(json)] : []))
    .sort((first, second) => first.sequence - second.sequence);
  setState({ scope, writes, lastSequence: writes.at(-1)?.sequence ?? 0 });
}

/** Empties the store. The writes stay in storage for their user's next session. */
export function unloadWrites(): void {
  setState({ scope: null, writes: [] });
}

export async function enqueueWrite(write: Write): Promise<QueuedWrite> {
  const { scope, lastSequence } = getState();
  if (!scope) throw new Error(`cannot enqueue ${write.request.path} without a session`);
  const storedWrite: QueuedWrite = {
    ...write,
    id: randomUUID(),
    scope,
    sequence: lastSequence + 1,
    createdAt: Date.now(),
    state: 'queued',
    serverErrorCount: 0,
  };
  setState({ lastSequence: storedWrite.sequence });
  try {
    await AsyncStorage.setItem(getStorageKey(storedWrite), JSON.stringify(storedWrite));
  } catch {
    throw new ApiError({
      status: 507,
      code: 'storageFull',
      message: "This couldn't be saved on your phone. Free some storage and try again.",
    });
  }
  if (getState().scope === scope) {
    setState(({ writes }) => ({ writes: [...writes, { ...storedWrite, state: 'sending' }] }));
  }
  return storedWrite;
}

export async function updateWrite(id: string, changes: Partial<QueuedWrite>): Promise<void> {
  const current = getState().writes.find((write) => write.id === id);
  if (!current) return;
  const updated = { ...current, ...changes };
  setState(({ writes }) => ({
    writes: writes.map((write) => (write.id === id ? updated : write)),
  }));
  const key = getStorageKey(updated);
  if (updated.isAccepted) return AsyncStorage.removeItem(key).catch(logStorageError);
  // After a restart no caller is waiting.
  const state = updated.state === 'sending' ? 'queued' : updated.state;
  return AsyncStorage.setItem(key, JSON.stringify({ ...updated, state })).catch(logStorageError);
}

export async function removeWrite(removed: QueuedWrite): Promise<void> {
  setState(({ writes }) => ({ writes: writes.filter((write) => write.id !== removed.id) }));
  await AsyncStorage.removeItem(getStorageKey(removed)).catch(logStorageError);
}

/** Removes the record's refused writes: a refused creation, and the edits that followed it. */
export async function dismissRefusals(entityId: string): Promise<void> {
  const refusedWrites = getState().writes.filter(
    (write) => write.entityId === entityId && write.state === 'refused',
  );
  await Promise.all(refusedWrites.map(removeWrite));
}

/** Reports whether `write` is a refused or failed creation. Each one posts its record's `id`. */
export function isUnsavedCreation({ state, request, entityId }: QueuedWrite): boolean {
  const isCreation = request.method === 'post' && request.body?.id === entityId;
  return isCreation && (state === 'refused' || state === 'failed');
}

export function isWaiting(write: QueuedWrite): boolean {
  return (write.state === 'sending' || write.state === 'queued') && !write.isAccepted;
}
