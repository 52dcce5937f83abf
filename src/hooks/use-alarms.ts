import { useMemo } from 'react';

import { acknowledgeAlarm, getAlarm, listAlarms, resolveAlarm } from '@/api/alarms';
import type { Alarm, AlarmState } from '@/api/schema.gen';
import { describeAlarm } from '@/lib/alarm-labels';
import { matchesAlarmFilters, mergeAlarms, type AlarmFilters } from '@/lib/alarm-list';

import { useAlarmFeed } from './use-alarm-feed';
import { useApiQuery, usePagedQuery } from './use-api-query';
import { useSessionUser } from './use-session';
import { useQueuedWrite } from './use-write';

/**
 * One site's alarms as a paged query. The unresolved ones come from the feed, so that they are
 * there offline under any filter; only the resolved ones are paged from the server.
 */
export function useAlarmList(
  siteId: string | undefined,
  state: AlarmState | 'all',
  filters: AlarmFilters,
) {
  const { type, door, dates } = filters;
  const includesResolved = state === 'all' || state === 'resolved';
  const feed = useAlarmFeed();
  const history = usePagedQuery(
    'alarms',
    includesResolved
      ? listAlarms({ siteId, state: 'resolved', type, doorId: door?.id, ...dates })
      : null,
  );

  const feedAlarms = feed.data?.items;
  const alarms = useMemo(
    () =>
      mergeAlarms(feedAlarms ?? [], history.items).filter(
        (alarm) => alarm.siteId === siteId && matchesAlarmFilters(alarm, filters),
      ),
    [feedAlarms, history.items, siteId, filters],
  );
  const items = alarms.filter((alarm) => state === 'all' || alarm.state === state);
  const isLoaded = feed.data && (items.length > 0 || !includesResolved || history.data);

  return {
    ...history,
    data: isLoaded ? { pages: [{ items }] } : undefined,
    dataUpdatedAt: feed.dataUpdatedAt,
    error: feed.error ?? history.error,
    isFetching: feed.isFetching || history.isFetching,
    refetch: () => Promise.all([feed.refetch(), includesResolved && history.refetch()]),
    openCount: alarms.filter((alarm) => alarm.state === 'open').length,
  };
}

export function useAlarm(alarmId: string) {
  return useApiQuery(['alarms', 'doors'], getAlarm(alarmId), { placeholderRowId: alarmId });
}

/** A queued row has no `ackAt`, because the server sets the time. */
export function useAcknowledgeAlarm() {
  const { displayName } = useSessionUser();
  return useQueuedWrite((alarm: Alarm, note?: string) => ({
    request: acknowledgeAlarm(alarm.id, { note }),
    topics: ['alarms'],
    label: `Acknowledge “${describeAlarm(alarm)}”`,
    entityId: alarm.id,
    tagLabel: 'Acknowledge queued',
    row: {
      type: 'Alarm',
      data: { ...alarm, state: 'acknowledged', ackByName: displayName, ackNote: note },
    },
  }));
}

/** A queued row has no `resolvedAt`, because the server sets the time. */
export function useResolveAlarm() {
  const { displayName } = useSessionUser();
  return useQueuedWrite((alarm: Alarm, note: string) => ({
    request: resolveAlarm(alarm.id, { note }),
    topics: ['alarms'],
    label: `Resolve “${describeAlarm(alarm)}”`,
    entityId: alarm.id,
    tagLabel: 'Resolve queued',
    row: {
      type: 'Alarm',
      data: {
        ackByName: displayName,
        ...alarm,
        state: 'resolved',
        resolvedByName: displayName,
        note,
      },
    },
  }));
}
