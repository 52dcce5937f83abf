import {
  createAccessGroup,
  deleteAccessGroup,
  getAccessGroup,
  listAccessGroups,
  updateAccessGroup,
} from '@/api/access-groups';
import type { AccessGroup, AccessGroupInput } from '@/api/schema.gen';

import { useApiQuery } from './use-api-query';
import { useCompleteList } from './use-complete-list';
import { usePendingRows, useQueryWithQueuedRow } from './use-pending-writes';
import { useQueuedWrite } from './use-write';

/** Returns every access group. For admins and operators. */
export function useAccessGroups() {
  const query = useCompleteList(['accessGroups', 'people'], listAccessGroups());
  return { ...query, ...usePendingRows('AccessGroup', query.items) };
}

export function useAccessGroup(groupId: string) {
  const query = useApiQuery(['accessGroups', 'people'], getAccessGroup(groupId), {
    placeholderRowId: groupId,
  });
  return useQueryWithQueuedRow('AccessGroup', groupId, query);
}

/** Edits the group if `input` has a version, and creates it otherwise. */
export const useSaveAccessGroup = (group?: AccessGroup) =>
  useQueuedWrite((id: string, input: AccessGroupInput) => ({
    request: input.version ? updateAccessGroup(id, input) : createAccessGroup({ ...input, id }),
    topics: ['accessGroups'],
    label: `${input.version ? 'Edit' : 'Add'} ${input.name}`,
    entityId: id,
    queuedWarning: group && 'Members keep their current access until then.',
    row: {
      type: 'AccessGroup',
      data: { ...input, id, memberCount: group?.memberCount ?? 0, version: input.version ?? 1 },
    },
  }));

export const useDeleteAccessGroup = () =>
  useQueuedWrite((group: AccessGroup) => ({
    request: deleteAccessGroup(group.id),
    topics: ['accessGroups'],
    label: `Delete ${group.name}`,
    entityId: group.id,
    tagLabel: 'Delete queued',
  }));
