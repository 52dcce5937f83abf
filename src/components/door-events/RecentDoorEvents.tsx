import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { DoorEventQuery } from '@/api/door-events';
import type { DoorEvent } from '@/api/schema.gen';
import { EmptyState, ListSkeleton, QueryContent, Section } from '@/components/shared';
import { useDoorEvents } from '@/hooks/use-door-events';
import { useNow } from '@/hooks/use-now';
import { formatCompactTime, formatRecentTime } from '@/lib/recent-time';
import { useCanOpenRoute } from '@/navigation/route-access';

import { DoorEventRow, type DoorEventRowProps } from './DoorEventRow';
import { DoorEventSheet } from './DoorEventSheet';

const DEFAULT_EVENT_COUNT = 5;

interface RecentDoorEventsProps extends Pick<DoorEventRowProps, 'omittedName'> {
  title: string;
  filter: DoorEventQuery;
  emptyMessage: string;
}

/** A section with the newest few events that match `filter`, and a link to all of them. */
export function RecentDoorEvents({
  title,
  filter,
  emptyMessage,
  omittedName,
}: RecentDoorEventsProps) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const query = useDoorEvents({ limit: DEFAULT_EVENT_COUNT, ...filter });
  const nowMs = useNow();
  const [selectedEvent, setSelectedEvent] = useState<DoorEvent>();
  // Events that lead up to an instant are compared with its time of day, not with the present.
  const formatEventTime = filter.until ? formatCompactTime : formatRecentTime;

  const viewAllAction = {
    label: 'View all',
    onPress: () =>
      navigation.navigate('DoorEvents', { doorId: filter.doorId, personId: filter.personId }),
  };

  return (
    <Section title={title} action={canOpenRoute('DoorEvents') ? viewAllAction : undefined}>
      <QueryContent query={query} isSection skeleton={<ListSkeleton rowCount={3} />}>
        {() =>
          query.items.length === 0 ? (
            <EmptyState isCompact illustration="events" title="No swipes" message={emptyMessage} />
          ) : (
            query.items.map((event) => (
              <DoorEventRow
                key={event.id}
                event={event}
                timeLabel={formatEventTime(event.at, nowMs)}
                omittedName={omittedName}
                onPress={setSelectedEvent}
              />
            ))
          )
        }
      </QueryContent>
      {selectedEvent && (
        <DoorEventSheet event={selectedEvent} onClose={() => setSelectedEvent(undefined)} />
      )}
    </Section>
  );
}
