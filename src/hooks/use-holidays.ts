import type { Holiday } from '@/api/schema.gen';
import { createHoliday, deleteHoliday, listHolidays } from '@/api/shifts';

import { useCompleteList } from './use-complete-list';
import { usePendingRows } from './use-pending-writes';
import { useQueuedWrite } from './use-write';

/** Returns the holidays of all the user's sites. */
export function useHolidays() {
  const query = useCompleteList('shifts', listHolidays());
  return { ...query, ...usePendingRows('Holiday', query.items) };
}

export const useCreateHoliday = () =>
  useQueuedWrite(({ siteName, ...input }: Holiday) => ({
    request: createHoliday(input),
    topics: ['shifts', 'attendance'],
    label: `Add ${input.name} at ${siteName}`,
    entityId: input.id,
    row: { type: 'Holiday', data: { ...input, siteName } },
  }));

export const useDeleteHoliday = () =>
  useQueuedWrite((holiday: Holiday) => ({
    request: deleteHoliday(holiday.id),
    topics: ['shifts', 'attendance'],
    label: `Delete ${holiday.name} at ${holiday.siteName}`,
    entityId: holiday.id,
    tagLabel: 'Delete queued',
  }));
