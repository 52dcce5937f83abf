import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { ProfileSite } from '@/api/schema.gen';
import { AppStrip } from '@/components/app/AppStrip';
import { useNow } from '@/hooks/use-now';
import { useRollCall } from '@/hooks/use-roll-call';
import { useRollCallSites } from '@/hooks/use-roll-call-sites';
import { joinParts } from '@/lib/format-text';
import { getRollCallTitle } from '@/lib/roll-call';
import { navigationRef } from '@/navigation/navigation-ref';

import { formatSiteTime } from './format-site-time';

const subscribeToNavigation = (listener: () => void) =>
  navigationRef.addListener('state', listener);
const getIsRollCallOpen = () =>
  navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'RollCall';

/** Leads to each running roll call from every other screen. */
export function RollCallStrips() {
  const sites = useRollCallSites();
  const isRollCallOpen = useSyncExternalStore(subscribeToNavigation, getIsRollCallOpen);
  return isRollCallOpen ? null : sites.map((site) => <RollCallStrip key={site.id} site={site} />);
}

function RollCallStrip({ site }: { site: ProfileSite }) {
  const navigation = useNavigation();
  const rollCall = useRollCall(site.id);
  const nowMs = useNow();
  if (!rollCall || rollCall.endedAt) return null;
  return (
    <AppStrip
      icon="megaphone"
      tone={rollCall.isDrill ? 'info' : 'accent'}
      title={`${getRollCallTitle(rollCall)} in progress`}
      message={joinParts(
        site.name,
        `Since ${formatSiteTime(Date.parse(rollCall.startedAt), site, nowMs)}`,
      )}
      onPress={() => navigation.navigate('RollCall', { siteId: site.id })}
    />
  );
}
