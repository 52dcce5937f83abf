import type { ProfileSite } from '@/api/schema.gen';
import { formatUtcOffset, getDatePart, toSiteTimestamp } from '@/lib/site-time';
import { useSelectedSiteStore } from '@/store/selected-site';

import { useProfile, useUserSites } from './use-session';

/** Returns the site that the user chose, else their first site, or undefined if they have none. */
export function useSelectedSite(): ProfileSite | undefined {
  const sites = useUserSites();
  const siteId = useSelectedSiteStore((state) => state.siteId);
  return sites.find((site) => site.id === siteId) ?? sites[0];
}

/** Returns today's `YYYY-MM-DD` at the selected site, or for the organisation if it has no site. */
export function useSiteToday(): string {
  const { organisation } = useProfile();
  return useSelectedSite()?.currentDate ?? getDatePart(organisation.currentTime);
}

/** Expresses an instant from the phone's clock as a timestamp in the selected site's time. */
export function useSiteTimestamp(epochMs: number): string {
  const { organisation } = useProfile();
  const site = useSelectedSite();
  return toSiteTimestamp(
    epochMs,
    site ? formatUtcOffset(site.utcOffsetMin) : organisation.currentTime,
  );
}
