import { memo } from 'react';

import type { DoorEvent } from '@/api/schema.gen';
import { IconBadge, ListRow } from '@/components/shared';
import { joinParts } from '@/lib/format-text';
import { formatTime } from '@/lib/format-time';
import { isDeepEqual } from '@/lib/is-deep-equal';

import { DIRECTION_LABELS, getEventRemark, getEventTag, getEventTitle } from './door-event-labels';
import { DoorEventAvatar } from './DoorEventAvatar';

export interface DoorEventRowProps {
  event: DoorEvent;
  /** Defaults to the event's time of day. */
  timeLabel?: string;
  /** The name to leave out, on a screen that is about one person or one door. */
  omittedName?: 'person' | 'door';
  /** Keep its identity stable, or every row renders again with its list. */
  onPress?: (event: DoorEvent) => void;
}

function buildSubtitle({ event, omittedName }: DoorEventRowProps): string {
  const direction = event.direction && DIRECTION_LABELS[event.direction];
  const remark = getEventRemark(event);
  if (omittedName) return joinParts(direction, remark);
  return remark ? joinParts(event.doorName, remark) : joinParts(direction, event.doorName);
}

export const DoorEventRow = memo(function DoorEventRow(props: DoorEventRowProps) {
  const { event, timeLabel = formatTime(event.at), omittedName, onPress } = props;
  const isDoorFirst = omittedName === 'person';
  return (
    <ListRow
      leading={
        isDoorFirst ? (
          <IconBadge
            icon={event.direction === 'out' ? 'log-out' : 'log-in'}
            tone={event.direction === 'out' ? 'violet' : 'info'}
          />
        ) : (
          <DoorEventAvatar event={event} />
        )
      }
      title={isDoorFirst ? event.doorName : getEventTitle(event)}
      subtitle={buildSubtitle(props)}
      tag={getEventTag(event)}
      meta={timeLabel}
      onPress={onPress && (() => onPress(event))}
    />
  );
}, isDeepEqual);
