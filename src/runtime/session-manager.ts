import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';
import { getHealth, getProfile, signIn } from '@/api/auth';
import type { ApiClient } from '@/api/request';
import type { SignInInput, Profile } from '@/api/schema.gen';
import type { DeviceServices } from '@/services/types';
import { useSelectedSiteStore } from '@/store/selected-site';
import { useSessionStore } from '@/store/session';
import { loadWrites, unloadWrites } from '@/store/write-queue';
import { QueryPersister } from '@/sync/query-persister';

import type { SignOutQueue } from './sign-out-queue';

const TOKEN_STORAGE_KEY = 'session-token';

/** The owner of cached queries and queued writes. */
function getScope(profile: Profile): string {
  return `${useSessionStore.getState().serverUrl}|${profile.user.id}`;
}

function hasLostAccess(previous: Profile, current: Profile): boolean {
  return (
    previous.user.role !== current.user.role ||
    previous.sites.some((site) => !current.sites.some(({ id }) => id === site.id))
  );
}

/** Starts and ends sessions, with the cache and write queue that belong to each. */
export class SessionManager {
  private readonly persister: QueryPersister;

  constructor(
    private readonly api: ApiClient,
    private readonly services: DeviceServices,
    private readonly queryClient: QueryClient,
    private readonly signOutQueue: SignOutQueue,
  ) {
    this.persister = new QueryPersister(queryClient);
  }

  /** Resumes the stored session without using the network. */
  async restore(defaultServerUrl = ''): Promise<void> {
    const [token] = await Promise.all([
      // Android's keystore can lose its key, which leaves the token unreadable.
      this.services.secureStorage.getItem(TOKEN_STORAGE_KEY).catch(() => null),
      useSessionStore.persist.rehydrate(),
      useSelectedSiteStore.persist.rehydrate(),
      this.signOutQueue.restore(),
    ]);
    const { profile, serverUrl } = useSessionStore.getState();
    if (token && profile) return this.start(token, profile);
    useSessionStore.setState({ status: 'signedOut', serverUrl: serverUrl || defaultServerUrl });
  }

  /** Rejects with an `ApiError`, and keeps the current server, unless the new one answers. */
  async changeServer(serverUrl: string): Promise<void> {
    const previousUrl = useSessionStore.getState().serverUrl;
    if (serverUrl === previousUrl) return;
    // The token must never reach another server.
    if (useSessionStore.getState().status === 'signedIn') await this.signOut();
    useSessionStore.setState({ serverUrl });
    try {
      await this.api.send(getHealth());
    } catch {
      useSessionStore.setState({ serverUrl: previousUrl });
      throw new ApiError({
        status: 0,
        code: 'serverNotFound',
        message: 'No Lintel server answers at this address. Check it and your connection.',
      });
    }
  }

  async signIn(credentials: SignInInput): Promise<void> {
    const { token } = await this.api.send(signIn(credentials));
    if (useSessionStore.getState().status === 'signedIn') await this.signOut();
    useSessionStore.setState({ token });
    try {
      const profile = await this.api.send(getProfile());
      await this.services.secureStorage.setItem(TOKEN_STORAGE_KEY, token);
      await this.start(token, profile);
    } catch (error) {
      unloadWrites();
      useSessionStore.setState({ token: null });
      throw error;
    }
  }

  /** Works offline too: the server is told once it can be reached. */
  async signOut(): Promise<void> {
    const { serverUrl, token } = useSessionStore.getState();
    void Promise.allSettled([
      this.signOutQueue.submit({ serverUrl, token }),
      this.services.notifications.deletePushToken(),
    ]);
    await this.end('signedOut');
  }

  /** Ends the session that `token` belongs to. A late answer to an earlier session does nothing. */
  async expire(token: string): Promise<void> {
    if (token === useSessionStore.getState().token) await this.end('expired');
  }

  /** Fetches the user, organisation and sites again. Rejects with an `ApiError`. */
  async refreshProfile(): Promise<void> {
    const { token } = useSessionStore.getState();
    const profile = await this.api.send(getProfile());
    const current = useSessionStore.getState();
    if (current.token !== token || !current.profile) return;
    useSessionStore.setState({ profile: replaceEqualDeep(current.profile, profile) });
    if (hasLostAccess(current.profile, profile)) await this.resetCache();
  }

  /** Discards every cached response and fetches the visible ones again. */
  async resetCache(): Promise<void> {
    await this.persister.clear();
    void this.queryClient.resetQueries();
  }

  private async start(token: string, profile: Profile): Promise<void> {
    this.queryClient.clear();
    await Promise.all([this.persister.start(getScope(profile)), loadWrites(getScope(profile))]);
    useSessionStore.setState({ status: 'signedIn', token, profile });
  }

  private async end(status: 'signedOut' | 'expired'): Promise<void> {
    unloadWrites();
    this.persister.stop();
    useSessionStore.setState({ status, token: null });
    await Promise.all([
      this.services.secureStorage.removeItem(TOKEN_STORAGE_KEY),
      this.services.files.deleteCachedFiles(),
      this.persister.clear(),
    ]);
    this.queryClient.clear();
  }
}
