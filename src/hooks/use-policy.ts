import type { Policy } from '@/api/schema.gen';
import { getPolicy, updatePolicy } from '@/api/shifts';

import { useApiQuery } from './use-api-query';
import { useQueryWithQueuedRow } from './use-pending-writes';
import { useSessionUser } from './use-session';
import { useQueuedWrite } from './use-write';

export function usePolicy() {
  const { orgId } = useSessionUser();
  return useQueryWithQueuedRow('Policy', orgId, useApiQuery('organisation', getPolicy()));
}

export function useUpdatePolicy() {
  // The policy is part of the organisation's record, and shares its version.
  const { orgId } = useSessionUser();
  return useQueuedWrite((policy: Policy) => ({
    request: updatePolicy(policy),
    topics: ['organisation', 'attendance'],
    label: 'Change the policy',
    entityId: orgId,
    row: { type: 'Policy', data: policy },
  }));
}
