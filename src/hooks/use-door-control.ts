import { useState } from 'react';

import {
  getSiteLockdown,
  getUnlockCommand,
  liftLockdown,
  listLockdowns,
  resetAntiPassback,
  startLockdown,
  unlockDoor,
} from '@/api/door-control';
import type { UnlockState } from '@/api/schema.gen';
import { useRuntime } from '@/runtime/context';
import { findCachedQuery } from '@/sync/find-cached-query';

import { useApiQuery } from './use-api-query';
import { useFallbackPollInterval } from './use-fallback-poll-interval';
import { useOnlineWrite, useQueuedWrite } from './use-write';

/** An expiry publishes no live update. */
const OUTCOME_POLL_INTERVAL_MS = 1_000;

export function isAwaitingOutcome(state: UnlockState | undefined): boolean {
  return state === 'pending' || state === 'delivered';
}

function useUnlockState(commandId: string | undefined): UnlockState | undefined {
  const { queryClient } = useRuntime();
  const request = commandId ? getUnlockCommand(commandId) : null;
  const cachedCommand = request && findCachedQuery(queryClient, request)?.state.data;
  const isAwaiting = isAwaitingOutcome(cachedCommand?.state ?? 'pending');
  const { data, error } = useApiQuery('doors', request, {
    persistence: 'never',
    refetchIntervalMs: isAwaiting ? OUTCOME_POLL_INTERVAL_MS : undefined,
  });
  if (!commandId) return undefined;
  return error && isAwaiting ? 'unconfirmed' : (data?.state ?? 'pending');
}

/** Requests a remote unlock, and follows the latest one until its outcome is known. */
export function useUnlockDoor(doorId: string) {
  const write = useOnlineWrite([], unlockDoor);
  const [commandId, setCommandId] = useState<string>();

  async function requestUnlock() {
    setCommandId(undefined);
    setCommandId((await write.submit(doorId)).id);
  }

  return { requestUnlock, state: useUnlockState(commandId) };
}

export function useLockdowns(isEnabled: boolean) {
  const { data } = useApiQuery('sites', isEnabled ? listLockdowns() : null, {
    persistence: 'keep',
    refetchIntervalMs: useFallbackPollInterval(),
  });
  return data?.items ?? [];
}

export const useSiteLockdown = (siteId: string) =>
  useApiQuery(['sites', 'doors'], getSiteLockdown(siteId), {
    refetchIntervalMs: useFallbackPollInterval(),
  });

export const useStartLockdown = () => useOnlineWrite(['sites'], startLockdown);

export const useLiftLockdown = () => useOnlineWrite(['sites'], liftLockdown);

export interface AntiPassbackTarget {
  siteId: string;
  /** Absent for everyone at the site. */
  personId?: string;
  /** The person's name, or the site's. */
  name: string;
}

export const useResetAntiPassback = () =>
  useQueuedWrite(({ siteId, personId, name }: AntiPassbackTarget) => ({
    request: resetAntiPassback(siteId, personId),
    topics: ['presence'],
    label: `Reset anti-passback for ${name}`,
    entityId: `antiPassback:${personId ?? siteId}`,
    queuedWarning: 'Doors keep refusing a repeated entry until then.',
  }));
