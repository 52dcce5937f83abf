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
import { matchesSearch } from '@/lib/matches-search';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useCompleteList } from './use-complete-list';
import { useIsOnline } from './use-connection';
import {
  useItemsWithQueuedRows,
  usePendingRows,
  useQueryWithQueuedRow,
} from './use-pending-writes';
import { useUserSites } from './use-session';
import { useSiteNames } from './use-sites';
import { useQueuedWrite } from './use-write';

export type CompleteDoorInput = DoorInput & Pick<Door, 'isPerimeter' | 'driver' | 'directionMode'>;

/** The server lists whole doors to admins and operators, and only their names to HR. */
const listWholeDoors = (query?: QueryOf<'/doors'>) => listDoors(query) as ApiRequest<Page<Door>>;

/**
 * Pages through a site's doors with their live state, for admins and operators. Offline, it filters
 * the cached list instead of asking the server to.
 */
export function useDoors({ siteId, search, state }: QueryOf<'/doors'>) {
  const isOnline = useIsOnline();
  const sites = useUserSites();
  const query = usePagedQuery(
    'doors',
    listWholeDoors(isOnline ? { siteId, search, state } : { siteId }),
    { persistence: isOnline && search ? 'never' : 'default', keepsPreviousData: true },
  );

  const matchesFilter = (door: Door) =>
    (!state || door.state === state) &&
    matchesSearch(`${door.name} ${door.readerId}`, search ?? '');
  // A site that was added offline cannot be selected yet, so its doors show under any site.
  const matchesSite = (door: Door) =>
    door.siteId === siteId || sites.every((site) => site.id !== door.siteId);
  const { items, unsavedRows } = usePendingRows(
    'Door',
    query.items,
    (door) => matchesSite(door) && matchesFilter(door),
  );
  return { ...query, items: isOnline ? items : items.filter(matchesFilter), unsavedRows };
}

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
