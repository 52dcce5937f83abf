import { listRollCalls } from '@/api/roll-calls';
import type { ProfileSite } from '@/api/schema.gen';
import { useCanOpenRoute } from '@/navigation/route-access';

import { useApiQuery } from './use-api-query';
import { useSelectedSite } from './use-selected-site';
import { useUserSites } from './use-session';

/** Five rosters of 5,000 people fit the cache together with one roll call's marks. */
const MAX_SITE_COUNT = 5;

/**
 * Returns the sites for which this phone stays ready to hold a roll call offline: the selected one,
 * then those with a running roll call, then the user's others. Other roles have none.
 */
export function useRollCallSites(): ProfileSite[] {
  const canHoldRollCall = useCanOpenRoute()('RollCall');
  const sites = useUserSites();
  const selectedSite = useSelectedSite();
  const { data } = useApiQuery(
    'rollCalls',
    canHoldRollCall && sites.length > MAX_SITE_COUNT ? listRollCalls({ isRunning: true }) : null,
  );
  if (!canHoldRollCall || !selectedSite) return [];

  const runningSites = sites.filter((site) => data?.items.some(({ siteId }) => siteId === site.id));
  return [...new Set([selectedSite, ...runningSites, ...sites])].slice(0, MAX_SITE_COUNT);
}
