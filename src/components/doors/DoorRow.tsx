import type { Door } from '@/api/schema.gen';
import { WriteStatusTag } from '@/components/offline/WriteStatusTag';
import { IconBadge, ListRow } from '@/components/shared';
import { joinParts } from '@/lib/format-text';

import { ANTI_PASSBACK_MODES } from './anti-passback';
import { DOOR_STATES } from './door-states';

export function DoorRow({ door, onPress }: { door: Door; onPress?: () => void }) {
  const { label, tone, icon } = DOOR_STATES[door.state];
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      title={door.name}
      subtitle={joinParts(
        door.isPerimeter ? 'Perimeter' : 'Interior',
        door.antiPassback !== 'off' &&
          `${ANTI_PASSBACK_MODES[door.antiPassback].label} anti-passback`,
        door.interlockGroup && 'Interlocked',
      )}
      tag={{ label, tone }}
      // A pending write must not hide a forced or held door, so both tags show.
      trailing={<WriteStatusTag entityId={door.id} />}
      onPress={onPress}
    />
  );
}
