import { Banner } from '@/components/shared';
import { useNotificationSettings } from '@/hooks/use-notifications';

/** Names the channels that the server lacks, since those send nothing and so never fail. */
export function MissingChannelsBanner() {
  const settings = useNotificationSettings().data;
  if (!settings) return null;

  const missingChannels = [
    !settings.canSendEmail && 'e-mail',
    !settings.canSendSms && 'SMS',
    !settings.pushPlatforms.includes('ios') && 'iPhone push',
    !settings.pushPlatforms.includes('android') && 'Android push',
  ].filter(Boolean);
  if (missingChannels.length === 0) return null;

  return (
    <Banner
      title="Some channels aren't set up"
      message={`Your server sends nothing by ${missingChannels.join(' or ')}.`}
    />
  );
}
