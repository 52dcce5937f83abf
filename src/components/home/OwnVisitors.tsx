import { useNavigation } from '@react-navigation/native';

import { IconBadge, ListRow } from '@/components/shared';
import { useHomeSummary } from '@/hooks/use-home';
import { formatCount } from '@/lib/format-text';

/** A host's visitors who are on site now. It renders nothing while there are none. */
export function OwnVisitors({ siteId }: { siteId: string }) {
  const navigation = useNavigation();
  const visitorCount = useHomeSummary(siteId).data?.visitorsOnSiteCount;
  if (!visitorCount) return null;
  return (
    <ListRow
      leading={<IconBadge icon="id-card" tone="success" />}
      title={`${formatCount(visitorCount, 'visitor')} on site`}
      subtitle="Here to see you"
      hasChevron
      onPress={() => navigation.navigate('Visitors', { tab: 'onSite' })}
    />
  );
}
