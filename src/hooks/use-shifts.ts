import { randomUUID } from 'expo-crypto';

import type { Shift, ShiftAssignmentInput, ShiftUpdate } from '@/api/schema.gen';
import {
  assignShift,
  createShift,
  deleteShift,
  getShift,
  listShifts,
  updateShift,
} from '@/api/shifts';
import { formatCount } from '@/lib/format-text';

import { useApiQuery } from './use-api-query';
import { useCompleteList } from './use-complete-list';
import { usePendingRows, useQueryWithQueuedRow } from './use-pending-writes';
import { useSiteToday } from './use-selected-site';
import { useQueuedWrite } from './use-write';

export type ShiftValues = Omit<ShiftUpdate, 'version' | 'effectiveFrom'>;

/** Returns every shift. For admins and HR; a host gets only their own. */
export function useShifts() {
  const query = useCompleteList(['shifts', 'people'], listShifts());
  return { ...query, ...usePendingRows('Shift', query.items) };
}

export function useShift(shiftId: string) {
  const query = useApiQuery(['shifts', 'people'], getShift(shiftId), { placeholderRowId: shiftId });
  return useQueryWithQueuedRow('Shift', shiftId, query);
}

export const useCreateShift = () =>
  useQueuedWrite((id: string, values: ShiftValues) => ({
    request: createShift({ ...values, id }),
    topics: ['shifts'],
    label: `Add ${values.name}`,
    entityId: id,
    row: { type: 'Shift', data: { ...values, id, personCount: 0, periods: [values], version: 1 } },
  }));

export function useUpdateShift() {
  const today = useSiteToday();
  return useQueuedWrite((shift: Shift, input: Required<ShiftUpdate>) => ({
    request: updateShift(shift.id, input),
    topics: ['shifts', 'attendance', 'people'],
    label: `Edit ${input.name}`,
    entityId: shift.id,
    row: {
      type: 'Shift',
      data: input.effectiveFrom > today ? { ...shift, name: input.name } : { ...shift, ...input },
    },
  }));
}

export const useDeleteShift = () =>
  useQueuedWrite((shift: Shift) => ({
    request: deleteShift(shift.id),
    topics: ['shifts'],
    label: `Delete ${shift.name}`,
    entityId: shift.id,
    tagLabel: 'Delete queued',
  }));

export const useAssignShift = () =>
  useQueuedWrite((input: ShiftAssignmentInput) => ({
    request: assignShift(input),
    topics: ['shifts', 'attendance', 'people'],
    label: `Change the shift of ${formatCount(input.personIds.length, 'person', 'people')}`,
    entityId: randomUUID(),
  }));
