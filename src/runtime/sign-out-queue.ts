import { ApiError } from '@/api/api-error';
import { signOut } from '@/api/auth';
import type { ApiClient, ServerCredentials } from '@/api/request';
import type { SecureStorageService } from '@/services/types';

const STORAGE_KEY = 'unsent-sign-outs';
/** Keeps the stored value under the 2 KB that some iOS versions accept. */
const MAX_SESSION_COUNT = 4;

/** Ends signed-out sessions, with their push registrations, once their server can be reached. */
export class SignOutQueue {
  private sessions: ServerCredentials[] = [];

  /** `api` must not be the monitored client: a 401 here says nothing about the current session. */
  constructor(
    private readonly api: ApiClient,
    private readonly storage: SecureStorageService,
  ) {}

  async restore(): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY).catch(() => null);
    this.sessions = json ? JSON.parse(json) : [];
  }

  async submit(session: ServerCredentials): Promise<void> {
    const sessions = [...this.sessions, session].slice(-MAX_SESSION_COUNT);
    await this.saveSessions(sessions).finally(() => this.flush());
  }

  /** Never rejects. A session whose server does not answer stays in the queue. */
  async flush(): Promise<void> {
    await Promise.allSettled(this.sessions.map((session) => this.endSession(session)));
  }

  private async endSession(session: ServerCredentials): Promise<void> {
    try {
      await this.api.send({ ...signOut(), credentials: session });
    } catch (error) {
      const hasAlreadyEnded = error instanceof ApiError && error.status === 401;
      if (!hasAlreadyEnded) return;
    }
    await this.saveSessions(this.sessions.filter((other) => other !== session));
  }

  private saveSessions(sessions: ServerCredentials[]): Promise<void> {
    this.sessions = sessions;
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(sessions));
  }
}
