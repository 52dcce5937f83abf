import type { Site } from '@/api/schema.gen';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { Box, Icon, IconBadge, ListRow, Text, type IconName } from '@/components/shared';
import { formatCount } from '@/lib/format-text';
import { formatTimeZone } from '@/lib/time-zones';

export function SiteRow({ site, onPress }: { site: Site; onPress: () => void }) {
  const { doorCount, peopleCount } = site;
  return (
    <ListRow
      leading={<IconBadge icon="business" />}
      title={site.name}
      subtitle={formatTimeZone(site.timezone)}
      tag={useWriteTag(site.id)}
      hasChevron
      onPress={onPress}
    >
      {doorCount !== undefined && peopleCount !== undefined && (
        <Box
          flexDirection="row"
          flexWrap="wrap"
          columnGap="m"
          marginHorizontal="xxs"
          marginTop="xs"
          paddingTop="sm"
          borderTopWidth={1}
          borderColor="raised"
        >
          <SiteCount icon="lock-closed-outline" label={formatCount(doorCount, 'door')} />
          <SiteCount icon="people-outline" label={formatCount(peopleCount, 'person', 'people')} />
        </Box>
      )}
    </ListRow>
  );
}

function SiteCount({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Box flexDirection="row" alignItems="center" gap="xs">
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="label">{label}</Text>
    </Box>
  );
}
