import type { AccessGroup } from '@/api/schema.gen';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { Box, IconBadge, ListRow, Text } from '@/components/shared';
import { formatWeekHours } from '@/lib/access-windows';
import { formatCount, joinParts } from '@/lib/format-text';
import { WEEKDAYS } from '@/lib/weekdays';

import { DayTrack } from './DayTrack';

export function AccessGroupRow({ group, onPress }: { group: AccessGroup; onPress: () => void }) {
  return (
    <ListRow
      leading={<IconBadge icon="key" />}
      title={group.name}
      subtitle={joinParts(
        formatCount(group.doorIds.length, 'door'),
        formatCount(group.memberCount, 'person', 'people'),
      )}
      tag={useWriteTag(group.id)}
      hasChevron
      onPress={onPress}
    >
      <Box gap="s" padding="xxs">
        <Box aria-hidden flexDirection="row" gap="xs">
          {WEEKDAYS.map(({ value, shortLabel }) => (
            <Box key={value} flex={1} gap="xs">
              <Text variant="micro" textAlign="center" maxFontSizeMultiplier={1.2}>
                {shortLabel}
              </Text>
              <DayTrack windows={group.windows} day={value} height={6} />
            </Box>
          ))}
        </Box>
        <Text variant="label">{formatWeekHours(group.windows)}</Text>
      </Box>
    </ListRow>
  );
}
