import { CommonActions } from '@react-navigation/native';

import { ProfileCard } from '@/components/more/ProfileCard';
import { SignOutRow } from '@/components/more/SignOutRow';
import { ConnectionBanner } from '@/components/offline/ConnectionBanner';
import { MenuGroup, MenuRow, ScreenHeader, ScrollScreen } from '@/components/shared';
import { SiteMenuRow } from '@/components/site-selector/SiteMenuRow';
import { usePendingWriteCounts } from '@/hooks/use-pending-writes';
import { useRole } from '@/hooks/use-session';
import { buildMoreMenu } from '@/navigation/more-menu';
import { useCanOpenRoute } from '@/navigation/route-access';
import { useRouteBadgeStore } from '@/navigation/route-badges';
import type { ScreenProps } from '@/navigation/types';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const menu = buildMoreMenu(useRole(), useCanOpenRoute());
  const badgeCounts = useRouteBadgeStore();
  const { queuedCount, failedCount, refusedCount } = usePendingWriteCounts();

  return (
    <ScrollScreen header={<ScreenHeader title="More" />}>
      <ConnectionBanner />
      <ProfileCard />
      <MenuGroup>
        <SiteMenuRow />
      </MenuGroup>
      {menu.map(({ title, tone, entries }) => (
        <MenuGroup key={title} title={title}>
          {entries.map(({ route, label, icon }) => (
            <MenuRow
              key={route}
              icon={icon}
              tone={tone}
              label={label}
              count={badgeCounts[route]}
              onPress={() => navigation.dispatch(CommonActions.navigate(route))}
            />
          ))}
        </MenuGroup>
      ))}
      <MenuGroup title="Account">
        <MenuRow
          icon="settings"
          tone="neutral"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
        <MenuRow
          icon="sync"
          tone="neutral"
          label="Pending actions"
          count={queuedCount + failedCount + refusedCount}
          onPress={() => navigation.navigate('PendingWrites')}
        />
        <SignOutRow />
      </MenuGroup>
    </ScrollScreen>
  );
}
