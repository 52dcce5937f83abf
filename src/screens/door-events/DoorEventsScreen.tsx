import { useState } from 'react';

import type { DoorEvent } from '@/api/schema.gen';
import {
  DoorEventFilterChips,
  listResults,
  type DoorEventFilters,
} from '@/components/door-events/DoorEventFilterChips';
import { DoorEventRow } from '@/components/door-events/DoorEventRow';
import { DoorEventSheet } from '@/components/door-events/DoorEventSheet';
import { PagedList, Screen, ScreenHeader } from '@/components/shared';
import { useChangeCount } from '@/hooks/use-change-count';
import { useDoorEvents } from '@/hooks/use-door-events';
import { useNow } from '@/hooks/use-now';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';
import { formatDay } from '@/lib/format-time';
import type { ScreenProps } from '@/navigation/types';

export function DoorEventsScreen({ route }: ScreenProps<'DoorEvents'>) {
  const linkCount = useChangeCount(route.params);
  const { doorId, personId } = route.params ?? {};
  return <FilteredDoorEvents key={linkCount} initialFilters={{ doorId, personId }} />;
}

function FilteredDoorEvents({ initialFilters }: { initialFilters: DoorEventFilters }) {
  const selectedSite = useSelectedSite();
  const hasSeveralSites = useUserSites().length > 1;
  const nowMs = useNow();
  const [filters, setFilters] = useState(initialFilters);
  const [selectedEvent, setSelectedEvent] = useState<DoorEvent>();

  const { doorId, personId, result, dates } = filters;
  // A door implies its site, and a person is followed across sites.
  const site = doorId || personId ? undefined : selectedSite;
  const query = useDoorEvents({
    siteId: site?.id,
    doorId,
    personId,
    result: result && listResults(result),
    ...dates,
  });
  const subtitle = hasSeveralSites && !doorId ? (site?.name ?? 'All your sites') : undefined;

  return (
    <Screen header={<ScreenHeader title="Door events" subtitle={subtitle} />}>
      <DoorEventFilterChips filters={filters} onChange={setFilters} />
      <PagedList
        query={query}
        getSectionTitle={(event) => formatDay(event.at, nowMs)}
        renderItem={(event) => <DoorEventRow event={event} onPress={setSelectedEvent} />}
        empty={{
          illustration: 'events',
          title: 'No door events yet',
          message: 'Every swipe appears here as it happens, with the reason for any denial.',
        }}
        isFiltered={Object.values(filters).some(Boolean)}
        onClearFilters={() => setFilters({})}
      />
      {selectedEvent && (
        <DoorEventSheet event={selectedEvent} onClose={() => setSelectedEvent(undefined)} />
      )}
    </Screen>
  );
}
