import type { Site, SiteInput } from '@/api/schema.gen';
import { createSite, deleteSite, getSite, listSites, updateSite } from '@/api/sites';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { usePendingRows, useQueryWithQueuedRow, useQueuedRows } from './use-pending-writes';
import { useSelectedSite } from './use-selected-site';
import { useProfile, useUserSites } from './use-session';
import { useQueuedWrite } from './use-write';

export function useSites() {
  const query = usePagedQuery(['sites', 'doorSettings', 'people'], listSites());
  return { ...query, ...usePendingRows('Site', query.items) };
}

export function useSite(siteId: string) {
  const query = useApiQuery('sites', getSite(siteId), { placeholderRowId: siteId });
  return useQueryWithQueuedRow('Site', siteId, query);
}

/** Returns the names of the user's sites by ID, including sites that were added offline. */
export function useSiteNames(): Map<string, string> {
  const sites = [...useUserSites(), ...useQueuedRows('Site')];
  return new Map(sites.map((site) => [site.id, site.name]));
}

/** Returns the site that a new record starts with, which may itself be waiting to be sent. */
export function useDefaultSiteId(): string | undefined {
  const [firstSiteId] = useSiteNames().keys();
  return useSelectedSite()?.id ?? firstSiteId;
}

/** Edits the site if `input` has a version, and creates it otherwise. */
export function useSaveSite() {
  const { organisation } = useProfile();
  return useQueuedWrite((id: string, input: SiteInput & Pick<Site, 'timezone'>) => ({
    request: input.version ? updateSite(id, input) : createSite({ ...input, id }),
    topics: ['sites'],
    label: `${input.version ? 'Edit' : 'Add'} ${input.name}`,
    entityId: id,
    row: {
      type: 'Site',
      data: { ...input, id, orgId: organisation.id, version: input.version ?? 1 },
    },
  }));
}

export const useDeleteSite = () =>
  useQueuedWrite((site: Site) => ({
    request: deleteSite(site.id),
    topics: ['sites'],
    label: `Delete ${site.name}`,
    entityId: site.id,
    tagLabel: 'Delete queued',
  }));
