import { useState } from 'react';
import { Platform } from 'react-native';

import type {
  NotificationChannel,
  NotificationSettings,
  NotificationSettingsInput,
} from '@/api/schema.gen';
import { CHANNELS } from '@/components/notifications/channels';
import { MenuGroup, showErrorToast, SwitchRow } from '@/components/shared';
import { useUpdateNotificationSettings } from '@/hooks/use-notifications';
import { useSessionUser } from '@/hooks/use-session';
import { useCanOpenRoute } from '@/navigation/route-access';

const CHANNEL_ORDER: NotificationChannel[] = ['push', 'email', 'sms'];
const NOT_ON_SERVER = 'Not set up on your server';

/** Returns undefined when the channel can reach the user. */
function getUnavailableReason(channel: NotificationChannel, settings: NotificationSettings) {
  const isOnServer = {
    push: settings.pushPlatforms.includes(Platform.OS === 'ios' ? 'ios' : 'android'),
    email: settings.canSendEmail,
    sms: settings.canSendSms,
  }[channel];
  if (!isOnServer) return NOT_ON_SERVER;
  return channel === 'sms' && !settings.phone ? 'Add your mobile number first' : undefined;
}

export function ChannelSwitches({ settings }: { settings: NotificationSettings }) {
  const { email } = useSessionUser();
  const canOpenRoute = useCanOpenRoute();
  const updateSettings = useUpdateNotificationSettings();
  // A switch moves at once, without waiting for the server.
  const [choices, setChoices] = useState<NotificationSettingsInput>({});
  const shownSettings = { ...settings, ...choices };
  const destinations = {
    push: canOpenRoute('Alarms') ? 'Fire alarms are always pushed' : 'To your signed-in phones',
    email,
    sms: settings.phone,
  };

  const changeChannel = async (channel: NotificationChannel, isOn: boolean) => {
    setChoices((current) => ({ ...current, [channel]: isOn }));
    try {
      await updateSettings.submit(shownSettings, { [channel]: isOn });
    } catch (error) {
      setChoices((current) => ({ ...current, [channel]: !isOn }));
      showErrorToast(error);
    }
  };

  return (
    <MenuGroup hint="Pop-ups always show while Lintel is open.">
      {CHANNEL_ORDER.map((channel) => {
        const unavailableReason = getUnavailableReason(channel, settings);
        return (
          <SwitchRow
            key={channel}
            {...CHANNELS[channel]}
            description={unavailableReason ?? destinations[channel]}
            value={shownSettings[channel] && !unavailableReason}
            isDisabled={unavailableReason !== undefined}
            onChange={(isOn) => changeChannel(channel, isOn)}
          />
        );
      })}
    </MenuGroup>
  );
}
