import type { Alarm, AlarmState, AlarmType } from '@/api/schema.gen';

import { getDatePart, type DateRange } from './site-time';

export interface AlarmFilters {
  type?: AlarmType;
  door?: { id: string; name: string };
  dates?: DateRange;
}

const STATE_RANKS: Record<AlarmState, number> = { open: 0, acknowledged: 1, resolved: 2 };

export function matchesAlarmFilters(alarm: Alarm, { type, door, dates }: AlarmFilters): boolean {
  const date = getDatePart(alarm.raisedAt);
  return (
    (!type || alarm.type === type) &&
    (!door || alarm.doorId === door.id) &&
    (!dates || (date >= dates.from && date <= dates.to))
  );
}

function compareAlarms(first: Alarm, second: Alarm): number {
  return (
    STATE_RANKS[first.state] - STATE_RANKS[second.state] ||
    Date.parse(second.raisedAt) - Date.parse(first.raisedAt)
  );
}

/** Merges lists that were fetched at different times. Each alarm appears once, in its last state. */
export function mergeAlarms(...lists: Alarm[][]): Alarm[] {
  const alarms = lists.flat().sort(compareAlarms);
  const latestById = new Map(alarms.map((alarm) => [alarm.id, alarm]));
  return alarms.filter((alarm) => latestById.get(alarm.id) === alarm);
}
