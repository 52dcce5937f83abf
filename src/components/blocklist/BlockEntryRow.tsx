import type { BlockEntry } from '@/api/schema.gen';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { Avatar, ListRow } from '@/components/shared';

export function BlockEntryRow({ entry, onPress }: { entry: BlockEntry; onPress: () => void }) {
  return (
    <ListRow
      leading={<Avatar name={entry.fullName} tone="danger" />}
      title={entry.fullName}
      subtitle={`${entry.formattedPhone ?? 'No phone number'}\n${entry.reason}`}
      tag={useWriteTag(entry.id)}
      hasChevron
      onPress={onPress}
    />
  );
}
