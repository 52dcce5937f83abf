import type { Lockdown, ProfileSite } from '@/api/schema.gen';
import { LockdownControls } from '@/components/door-control/LockdownControls';
import { UnenforcedDoors } from '@/components/door-control/UnenforcedDoors';
import {
  DetailList,
  Hero,
  QueryContent,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '@/components/shared';
import { NoSiteScreen } from '@/components/site-selector/NoSiteScreen';
import { SiteButton } from '@/components/site-selector/SiteButton';
import { useSiteLockdown } from '@/hooks/use-door-control';
import { useNow } from '@/hooks/use-now';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';
import { formatDayAndTime } from '@/lib/format-time';
import type { ScreenProps } from '@/navigation/types';

export function LockdownScreen({ route }: ScreenProps<'Lockdown'>) {
  const selectedSite = useSelectedSite();
  const linkedSiteId = route.params?.siteId;
  const siteId = linkedSiteId ?? selectedSite?.id;
  const site = useUserSites().find(({ id }) => id === siteId);
  if (!site) return <NoSiteScreen title="Lockdown" />;
  return <SiteLockdown site={site} canChangeSite={!linkedSiteId} />;
}

function SiteLockdown({ site, canChangeSite }: { site: ProfileSite; canChangeSite: boolean }) {
  const query = useSiteLockdown(site.id);
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Lockdown"
          subtitle={site.name}
          actions={canChangeSite && <SiteButton />}
        />
      }
      footer={
        query.data && <LockdownControls site={site} isLockedDown={Boolean(query.data.lockdown)} />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {({ lockdown, unenforcedDoors }) => (
          <>
            {lockdown ? (
              <LockdownDetails lockdown={lockdown} />
            ) : (
              <Hero
                icon="shield-checkmark"
                tone="success"
                title="No lockdown"
                subtitle="A lockdown denies every entry and alerts the other operators. People can still leave."
              />
            )}
            <UnenforcedDoors doors={unenforcedDoors} />
            <Text variant="caption" textAlign="center">
              Emergency exits must be wired to the fire panel. They never depend on Lintel.
            </Text>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function LockdownDetails({ lockdown }: { lockdown: Lockdown }) {
  const nowMs = useNow();
  return (
    <>
      <Hero
        icon="lock-closed"
        tone="danger"
        title="Site locked down"
        subtitle="Entry is denied. People can still leave."
      />
      <DetailList
        items={[
          { label: 'Reason', value: lockdown.reason },
          { label: 'Since', value: formatDayAndTime(lockdown.startedAt, nowMs) },
          { label: 'Started by', value: lockdown.startedByName },
        ]}
      />
    </>
  );
}
