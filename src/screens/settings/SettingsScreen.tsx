import Constants from 'expo-constants';

import { ProfileCard } from '@/components/more/ProfileCard';
import { SignOutRow } from '@/components/more/SignOutRow';
import { NotificationsDeniedBanner } from '@/components/notifications/NotificationsDeniedBanner';
import { ConnectionBanner } from '@/components/offline/ConnectionBanner';
import { ChannelSwitches } from '@/components/settings/ChannelSwitches';
import { PhoneMenuRow } from '@/components/settings/PhoneMenuRow';
import {
  Box,
  ListSkeleton,
  MenuGroup,
  MenuRow,
  MenuTitle,
  QueryContent,
  ScreenHeader,
  ScrollScreen,
} from '@/components/shared';
import { SiteMenuRow } from '@/components/site-selector/SiteMenuRow';
import { useNotificationSettings } from '@/hooks/use-notifications';
import { useServerUrl, useSessionUser } from '@/hooks/use-session';
import { allowEmailWrap } from '@/lib/allow-wrap';
import { formatServerUrl } from '@/lib/server-url';
import type { ScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { email } = useSessionUser();
  const serverUrl = useServerUrl();
  const query = useNotificationSettings();

  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <ConnectionBanner query={query} />
      <ProfileCard />
      <NotificationsDeniedBanner />
      <Box gap="s">
        <MenuTitle title="Notifications" />
        <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />} isSection>
          {(settings) => <ChannelSwitches settings={settings} />}
        </QueryContent>
      </Box>
      <MenuGroup title="Account">
        <SiteMenuRow />
        {query.data && <PhoneMenuRow phone={query.data.phone} />}
        <MenuRow
          icon="key"
          tone="info"
          label="Change password"
          description={allowEmailWrap(email)}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </MenuGroup>
      <MenuGroup title="About" hint="To use another server, sign out first.">
        <MenuRow
          icon="server"
          tone="neutral"
          label="Server"
          description={formatServerUrl(serverUrl)}
        />
        <MenuRow
          icon="information-circle"
          tone="neutral"
          label="Version"
          value={Constants.expoConfig?.version}
        />
      </MenuGroup>
      <MenuGroup>
        <SignOutRow />
      </MenuGroup>
    </ScrollScreen>
  );
}
