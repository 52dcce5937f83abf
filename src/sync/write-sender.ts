import { ApiError, getErrorMessage } from '@/api/api-error';
import type { ApiClient } from '@/api/request';
import { selectIsOnline, useConnectionStore } from '@/store/connection';
import {
  enqueueWrite,
  isWaiting,
  removeWrite,
  updateWrite,
  useWriteQueueStore,
  type QueuedWrite,
  type Write,
} from '@/store/write-queue';

import { getBackoffDelayMs } from './backoff';
import type { QueryRefresher } from './query-refresher';
import { getVersionKey, incrementVersion } from './write-versions';

const MAX_SERVER_ERROR_RETRIES = 3;
const MAX_RETRY_DELAY_MS = 30_000;

export type WriteResult<Response> =
  { status: 'sent'; data: Response } | { status: 'queued'; warning?: string };

interface Caller {
  resolve: (result: WriteResult<unknown>) => void;
  reject: (error: unknown) => void;
  queuedWarning?: string;
}

const getWrites = () => useWriteQueueStore.getState().writes;

function areRelated(first: Write, second: Write): boolean {
  return (
    first.entityId === second.entityId ||
    first.entityId === second.parentId ||
    first.parentId === second.entityId
  );
}

/** Returns the earlier refusals of the same action, which its success makes obsolete. */
function listRefusedAttempts({ entityId, request }: Write): QueuedWrite[] {
  return getWrites().filter(
    (other) =>
      other.state === 'refused' &&
      other.entityId === entityId &&
      other.request.path === request.path,
  );
}

/** Sends the queued writes one at a time, oldest first. */
export class WriteSender {
  /** The callers of `submit` that still wait for the server's answer, by write ID. */
  private readonly callers = new Map<string, Caller>();
  /** Record versions that a background write has replaced, perhaps while an editor was open. */
  private readonly replacedVersionKeys = new Set<string | undefined>();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryCount = 0;
  private isFlushing = false;

  constructor(
    private readonly api: ApiClient,
    private readonly refresher: QueryRefresher,
    private readonly onBackgroundFailure: (write: QueuedWrite, errorMessage: string) => void,
  ) {}

  /** Stores the write, then resolves with the server's answer or as queued. A refusal rejects. */
  async submit<Response>(write: Write<Response>): Promise<WriteResult<Response>> {
    while (this.replacedVersionKeys.has(getVersionKey(write))) write = incrementVersion(write);
    const { id, queuedWarning } = await enqueueWrite(write);
    const result = new Promise((resolve, reject) =>
      this.callers.set(id, { resolve, reject, queuedWarning }),
    );
    if (this.retryTimer || !selectIsOnline(useConnectionStore.getState())) this.releaseCallers();
    void this.flush();
    return result as Promise<WriteResult<Response>>;
  }

  /** Resolves once the write is stored. It then behaves like a write that was queued offline. */
  async submitInBackground(write: Write): Promise<void> {
    const { id } = await enqueueWrite(write);
    void updateWrite(id, { state: 'queued' });
    void this.flush();
  }

  /** Sends without waiting for the retry delay. */
  resume(): Promise<void> {
    this.pause();
    return this.flush();
  }

  pause(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  /** Queues a failed write again, with the failed writes of the same record. */
  async resend(write: QueuedWrite): Promise<void> {
    const failed = getWrites().filter((other) => other.state === 'failed');
    await Promise.all(
      failed
        .filter((other) => areRelated(write, other))
        .map(({ id }) =>
          updateWrite(id, { state: 'queued', serverErrorCount: 0, errorMessage: undefined }),
        ),
    );
    await this.resume();
  }

  private async flush(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    try {
      while (!this.retryTimer) {
        const write = getWrites().find(isWaiting);
        if (!write) break;
        await this.api.send({ ...write.request, idempotencyKey: write.id }).then(
          (data) => this.handleAcceptance(write, data),
          (error) => this.handleError(write, error),
        );
        if (!this.retryTimer) this.retryCount = 0;
      }
    } finally {
      this.isFlushing = false;
      this.releaseCallers();
    }
  }

  private async handleAcceptance(write: QueuedWrite, data: unknown): Promise<void> {
    const caller = this.takeCaller(write);
    const versionKey = getVersionKey(write);
    if (versionKey) {
      if (!caller) this.replacedVersionKeys.add(versionKey);
      await this.rebaseLaterEdits(write, versionKey);
    }
    if (caller) {
      await Promise.all([write, ...listRefusedAttempts(write)].map(removeWrite));
      this.refresher.refetchTopics(write.topics);
      caller.resolve({ status: 'sent', data });
      return;
    }
    await updateWrite(write.id, { isAccepted: true });
    // Removing it any earlier would show the row's old state until the refetch ends.
    void this.refresher.scheduleRefetch(write.topics).then(() => removeWrite(write));
  }

  /** Edits queued from the same version as `accepted` would otherwise conflict with it. */
  private async rebaseLaterEdits(accepted: QueuedWrite, versionKey: string): Promise<void> {
    const laterEdits = getWrites().filter(
      (write) =>
        write.id !== accepted.id && isWaiting(write) && getVersionKey(write) === versionKey,
    );
    await Promise.all(
      laterEdits.map((edit) => updateWrite(edit.id, { request: incrementVersion(edit).request })),
    );
  }

  private async handleError(write: QueuedWrite, error: unknown): Promise<void> {
    if (!(error instanceof ApiError)) return this.handleRefusal(write, error);
    if (error.isNetworkError || error.status === 401 || error.status === 429) {
      return this.scheduleRetry();
    }
    if (error.status < 500) return this.handleRefusal(write, error);
    if (write.serverErrorCount >= MAX_SERVER_ERROR_RETRIES) return this.handleFailure(write, error);
    await updateWrite(write.id, { serverErrorCount: write.serverErrorCount + 1 });
    this.scheduleRetry();
  }

  private async handleRefusal(write: QueuedWrite, error: unknown): Promise<void> {
    const caller = this.takeCaller(write);
    if (caller) {
      await removeWrite(write);
      caller.reject(error);
      return;
    }
    const errorMessage = getErrorMessage(error);
    await updateWrite(write.id, { state: 'refused', errorMessage });
    this.onBackgroundFailure(write, errorMessage);
  }

  /** Later writes of the same record fail too: sent alone, they would be refused and lost. */
  private async handleFailure(write: QueuedWrite, { message }: ApiError): Promise<void> {
    this.releaseCallers();
    const related = getWrites().filter((other) => isWaiting(other) && areRelated(write, other));
    await Promise.all(
      related.map(({ id }) => updateWrite(id, { state: 'failed', errorMessage: message })),
    );
    this.onBackgroundFailure(write, message);
  }

  private scheduleRetry(): void {
    const delayMs = getBackoffDelayMs(this.retryCount, MAX_RETRY_DELAY_MS);
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => void this.resume(), delayMs);
  }

  private takeCaller({ id }: QueuedWrite): Caller | undefined {
    const caller = this.callers.get(id);
    this.callers.delete(id);
    return caller;
  }

  private releaseCallers(): void {
    for (const [id, caller] of this.callers) {
      void updateWrite(id, { state: 'queued' });
      caller.resolve({ status: 'queued', warning: caller.queuedWarning });
    }
    this.callers.clear();
  }
}
