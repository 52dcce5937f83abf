import { Banner } from '@/components/shared';
import { useAlarmFeed } from '@/hooks/use-alarm-feed';
import { formatCount } from '@/lib/format-text';
import { selectSite } from '@/store/selected-site';

/** Points to the open alarms that a list of `siteId` leaves out. */
export function OtherSiteAlarms({ siteId }: { siteId: string | undefined }) {
  const alarms = useAlarmFeed().data?.items ?? [];
  const otherAlarms = alarms.filter((alarm) => alarm.state === 'open' && alarm.siteId !== siteId);
  const [newestAlarm] = otherAlarms;
  if (!newestAlarm) return null;

  const isOneSite = otherAlarms.every((alarm) => alarm.siteId === newestAlarm.siteId);
  const siteLabel = isOneSite ? newestAlarm.siteName : 'other sites';
  return (
    <Banner
      tone="danger"
      icon="business-outline"
      message={`${formatCount(otherAlarms.length, 'open alarm')} at ${siteLabel}`}
      action={{ label: 'Switch', onPress: () => selectSite(newestAlarm.siteId) }}
    />
  );
}
