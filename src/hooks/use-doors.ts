import {
  countDoorStates,
  createDoor,
  deleteDoor,
  getDoor,
  listDoors,
  updateDoor,
} from '@/api/doors';
import type { ApiRequest, Page, QueryOf } from '@/api/request';
import type { Door, DoorInput, DoorName } from '@/api/schema.gen';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useCompleteList } from './use-complete-list';
import { useItemsWithQueuedRows, useQueryWithQueuedRow } from './use-pending-writes';
import { useSiteNames } from './use-sites';
import { useQueuedWrite } from './use-write';

export type CompleteDoorInput = DoorInput & Pick<Door, 'isPerimeter' | 'driver' | 'directionMode'>;

/** The server lists whole doors to admins and operators, and only their names to HR. */
const listWholeDoors = (query?: QueryOf<'/doors'>) => listDoors(query) as ApiRequest<Page<Door>>;

/** Pages through doors with their live state. For admins and operators. */
export const useDoors = (filter: QueryOf<'/doors'>) =>
  usePagedQuery('doors', listWholeDoors(filter), {
    persistence: filter.search ? 'never' : 'default',
    keepsPreviousData: true,
  });

/** Returns every door, for admins and operators. A change of door state does not refetch it. */
export function useAllDoors() {
  const query = useCompleteList(['doorSettings', 'sites'], listWholeDoors());
  return { ...query, items: useItemsWithQueuedRows('Door', query.items) };
}

/** The part of `useAllDoors` that HR gets too. */
export function useDoorNames() {
  const query = useAllDoors();
  const items: DoorName[] = query.items;
  return { ...query, items };
}

export function useDoor(doorId: string) {
  const query = useApiQuery('doors', getDoor(doorId), { placeholderRowId: doorId });
  return useQueryWithQueuedRow('Door', doorId, query);
}

export const useDoorStateCounts = (siteId?: string) =>
  useApiQuery('doors', countDoorStates(siteId));

/** Edits the door if `input` has a version, and creates it otherwise. */
export function useSaveDoor(door?: Door) {
  const siteNames = useSiteNames();
  return useQueuedWrite((id: string, input: CompleteDoorInput) => ({
    request: input.version ? updateDoor(id, input) : createDoor({ ...input, id }),
    topics: ['doors', 'doorSettings'],
    label: `${input.version ? 'Edit' : 'Add'} ${input.name}`,
    entityId: id,
    parentId: input.siteId,
    queuedWarning: door && 'The door keeps its current rules until then.',
    row: {
      type: 'Door',
      data: {
        ...input,
        id,
        siteName: siteNames.get(input.siteId) ?? '',
        state: door?.state ?? 'closed',
        version: input.version ?? 1,
      },
    },
  }));
}

export const useDeleteDoor = () =>
  useQueuedWrite((door: Door) => ({
    request: deleteDoor(door.id),
    topics: ['doors', 'doorSettings'],
    label: `Delete ${door.name}`,
    entityId: door.id,
    tagLabel: 'Delete queued',
  }));
