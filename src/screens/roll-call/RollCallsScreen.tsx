import { useNavigation } from '@react-navigation/native';

import type { ProfileSite } from '@/api/schema.gen';
import { PastRollCallRow } from '@/components/roll-call/PastRollCallRow';
import { RollCallActions } from '@/components/roll-call/RollCallActions';
import { Banner, ListSkeleton, PagedList, Screen, ScreenHeader } from '@/components/shared';
import { NoSiteScreen } from '@/components/site-selector/NoSiteScreen';
import { SiteButton } from '@/components/site-selector/SiteButton';
import { useNow } from '@/hooks/use-now';
import { usePastRollCalls } from '@/hooks/use-roll-call-reports';
import { useSelectedSite } from '@/hooks/use-selected-site';

export function RollCallsScreen() {
  const site = useSelectedSite();
  return site ? <SiteRollCalls site={site} /> : <NoSiteScreen title="Roll call" />;
}

function SiteRollCalls({ site }: { site: ProfileSite }) {
  const navigation = useNavigation();
  const query = usePastRollCalls(site.id);
  const nowMs = useNow();
  const loadFailure = (
    <Banner
      tone="neutral"
      message="Couldn't load past roll calls. You can still start one."
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Roll call" subtitle={site.name} actions={<SiteButton />} />}
    >
      <PagedList
        // The list's own error state would suggest that a roll call cannot be started.
        query={query.data ? query : { ...query, error: null }}
        header={<RollCallActions site={site} />}
        getSectionTitle={() => 'Past roll calls'}
        renderItem={(rollCall) => (
          <PastRollCallRow
            rollCall={rollCall}
            nowMs={nowMs}
            onPress={() => navigation.navigate('RollCallReport', { rollCallId: rollCall.id })}
          />
        )}
        skeleton={query.error ? loadFailure : <ListSkeleton rowCount={2} />}
        empty={{
          illustration: 'reports',
          title: 'No roll calls yet',
          message: 'Each roll call and drill leaves its report here.',
          isCompact: true,
        }}
      />
    </Screen>
  );
}
