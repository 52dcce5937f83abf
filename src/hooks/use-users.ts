import type { User, UserUpdate } from '@/api/schema.gen';
import {
  createUser,
  deactivateUser,
  getUser,
  inviteHosts,
  issuePasswordLink,
  listHostCandidates,
  listUsers,
  reactivateUser,
  updateOwnPhone,
  updateUser,
  type HostCandidateFilter,
  type UserFilter,
} from '@/api/users';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useItemsWithQueuedRows, useQueryWithQueuedRow } from './use-pending-writes';
import { useOnlineWrite, useQueuedWrite } from './use-write';

export function useUsers(filter: UserFilter) {
  const query = usePagedQuery('users', listUsers(filter), {
    keepsPreviousData: true,
    persistence: filter.search ? 'never' : 'default',
  });
  // A user is never created offline, so a queued row only replaces a listed one.
  return { ...query, items: useItemsWithQueuedRows('User', query.items, () => false) };
}

export function useUser(userId: string) {
  const query = useApiQuery('users', getUser(userId), { placeholderRowId: userId });
  return useQueryWithQueuedRow('User', userId, query);
}

export const useHostCandidates = (filter: HostCandidateFilter) =>
  usePagedQuery(['users', 'people'], listHostCandidates(filter), {
    keepsPreviousData: true,
    persistence: 'never',
  });

export const useCreateUser = () => useOnlineWrite(['users', 'people'], createUser);

export const useIssuePasswordLink = () => useOnlineWrite(['users'], issuePasswordLink);

export const useInviteHosts = () => useOnlineWrite(['users', 'people'], inviteHosts);

export const useUpdateOwnPhone = () => useOnlineWrite(['users'], updateOwnPhone);

export const useUpdateUser = () =>
  useQueuedWrite((user: User, fields: Omit<UserUpdate, 'version'>, personName?: string) => ({
    request: updateUser(user.id, { ...fields, version: user.version }),
    topics: ['users', 'people'],
    label: `Edit ${user.displayName}`,
    entityId: user.id,
    queuedWarning: 'They keep their current role and sites until then.',
    row: { type: 'User', data: { ...user, ...fields, personName } },
  }));

export const useDeactivateUser = () =>
  useQueuedWrite((user: User) => ({
    request: deactivateUser(user.id),
    topics: ['users', 'people'],
    label: `Deactivate ${user.displayName}`,
    entityId: user.id,
    tagLabel: 'Deactivation queued',
    queuedWarning: 'They can still use Lintel until then.',
  }));

export const useReactivateUser = () =>
  useQueuedWrite((user: User) => ({
    request: reactivateUser(user.id),
    topics: ['users', 'people'],
    label: `Reactivate ${user.displayName}`,
    entityId: user.id,
    tagLabel: 'Reactivation queued',
  }));
