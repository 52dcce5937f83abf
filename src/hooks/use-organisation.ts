import { getOrganisation, getSetupProgress, updateOrganisation } from '@/api/organisation';
import type { Organisation, OrganisationUpdate } from '@/api/schema.gen';

import { useApiQuery } from './use-api-query';
import { useQueryWithQueuedRow } from './use-pending-writes';
import { useSessionUser } from './use-session';
import { useQueuedWrite } from './use-write';

export function useOrganisation() {
  const query = useApiQuery(['organisation', 'sites', 'people'], getOrganisation());
  return useQueryWithQueuedRow('Organisation', useSessionUser().orgId, query);
}

export const useSaveOrganisation = () =>
  useQueuedWrite((organisation: Organisation, input: OrganisationUpdate) => ({
    request: updateOrganisation(input),
    topics: ['organisation'],
    label: `Edit ${organisation.name}`,
    entityId: organisation.id,
    row: { type: 'Organisation', data: { ...organisation, ...input } },
  }));

export const useSetupProgress = () =>
  useApiQuery(
    ['sites', 'doorSettings', 'gateways', 'accessGroups', 'shifts', 'people'],
    getSetupProgress(),
  );
