import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { listAlarms } from '@/api/alarms';
import type { ApiError } from '@/api/api-error';
import type { Alarm, AlarmList } from '@/api/schema.gen';
import { useRuntime } from '@/runtime/context';
import type { QueryDescriptor } from '@/sync/query-client';

import { useIsLive } from './use-connection';
import { useProfile } from './use-session';

const POLL_INTERVAL_MS = 5_000;
const RESOLVED_ALARM_LIMIT = 50;
const NO_ALARMS: Alarm[] = [];

/** `since` changes with every poll, so it is left out of the cache key. */
const FEED_DESCRIPTOR: QueryDescriptor = {
  topics: ['alarms'],
  request: listAlarms({}),
  persistence: 'keep',
  isPaged: false,
};

function useFeedOptions() {
  const { api, queryClient } = useRuntime();
  const { organisation } = useProfile();
  const queryKey = [FEED_DESCRIPTOR];

  function fetchFeed() {
    const since = queryClient.getQueryData<AlarmList>(queryKey)?.serverTime;
    return api.send(
      listAlarms({ since: since ?? organisation.currentTime, limit: RESOLVED_ALARM_LIMIT }),
    );
  }

  return { queryKey, queryFn: fetchFeed };
}

/** Every unresolved alarm at all of the user's sites, and those resolved since the last poll. */
export function useAlarmFeed() {
  return useQuery<AlarmList, ApiError>({ ...useFeedOptions(), subscribed: useIsFocused() });
}

/** Polls the feed while the app is in the foreground, and returns its alarms. Mount it once. */
export function usePolledAlarms(): Alarm[] {
  const { refresher } = useRuntime();
  const isLive = useIsLive();
  const { data: alarms } = useQuery({
    ...useFeedOptions(),
    refetchInterval: POLL_INTERVAL_MS,
    select: (feed) => feed.items,
  });
  const previousAlarmsRef = useRef(alarms);

  useEffect(
    function announceChangeWithoutSocket() {
      const hasChanged = previousAlarmsRef.current && previousAlarmsRef.current !== alarms;
      previousAlarmsRef.current = alarms;
      if (hasChanged && !isLive) void refresher.scheduleRefetch(['alarms']);
    },
    [alarms, isLive, refresher],
  );

  return alarms ?? NO_ALARMS;
}

/** Reads the newest acknowledged, unresolved fire from the polled feed, without fetching it. */
export function useAcknowledgedFire(): Alarm | undefined {
  return useQuery({
    ...useFeedOptions(),
    enabled: false,
    select: (feed) =>
      feed.items.find(({ type, state }) => type === 'fire' && state === 'acknowledged'),
  }).data;
}

/** Returns a function that replaces an alarm in the feed, ahead of the next fetch. */
export function useUpdateAlarmFeed() {
  const { queryClient } = useRuntime();
  return (updatedAlarm: Alarm) =>
    queryClient.setQueryData<AlarmList>(
      [FEED_DESCRIPTOR],
      (feed) =>
        feed && {
          ...feed,
          items: feed.items.map((alarm) => (alarm.id === updatedAlarm.id ? updatedAlarm : alarm)),
        },
    );
}
