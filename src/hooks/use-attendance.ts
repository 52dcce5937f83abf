import { getAttendanceDay, getAttendanceTotals, listAttendanceDays } from '@/api/attendance';
import type { QueryOf } from '@/api/request';
import type { LiveTopic } from '@/api/schema.gen';
import { getMonthRange } from '@/lib/calendar';

import { useApiQuery, usePagedQuery } from './use-api-query';

const TOPICS: LiveTopic[] = ['attendance', 'shifts', 'people'];

// A day turns absent or incomplete as time passes, which no live update announces.
const REFETCH_OPTIONS = { refetchIntervalMs: 60_000 };

export function useAttendanceDays(query: QueryOf<'/attendance-days'>) {
  return usePagedQuery(TOPICS, listAttendanceDays(query), {
    ...REFETCH_OPTIONS,
    persistence: query.search ? 'never' : 'default',
  });
}

/** Returns each day of `month` (`YYYY-MM`) on which the person was employed or punched. */
export function usePersonMonth(personId: string, month: string) {
  return useAttendanceDays({ ...getMonthRange(month), personId, status: 'all' });
}

export function useAttendanceTotals(query: QueryOf<'/attendance-totals'>) {
  return useApiQuery(TOPICS, getAttendanceTotals(query), REFETCH_OPTIONS);
}

export function useAttendanceDay(personId: string, date: string) {
  return useApiQuery(TOPICS, getAttendanceDay(personId, date), REFETCH_OPTIONS);
}
