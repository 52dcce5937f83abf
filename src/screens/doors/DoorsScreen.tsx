import { useState } from 'react';

import type { Door, DoorState } from '@/api/schema.gen';
import { DOOR_STATES } from '@/components/doors/door-states';
import { DoorRow } from '@/components/doors/DoorRow';
import { useEmptyDoorsState } from '@/components/doors/use-empty-doors-state';
import {
  FilterChips,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  type EmptyStateProps,
} from '@/components/shared';
import { SiteButton } from '@/components/site-selector/SiteButton';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useDoors, useDoorStateCounts } from '@/hooks/use-doors';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';
import { useSiteNames } from '@/hooks/use-sites';
import { useCanOpenRoute } from '@/navigation/route-access';
import type { ScreenProps } from '@/navigation/types';

const STATES_BY_URGENCY: DoorState[] = ['forced', 'held', 'offline', 'open', 'closed'];

export function DoorsScreen({ navigation }: ScreenProps<'Doors'>) {
  const canOpenRoute = useCanOpenRoute();
  const canEdit = canOpenRoute('DoorEditor');
  const site = useSelectedSite();
  const sites = useUserSites();
  const hasSite = useSiteNames().size > 0;

  const [state, setState] = useState<DoorState>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const isFiltered = Boolean(search || state);
  const query = useDoors({ siteId: site?.id, search, state });
  const counts = useDoorStateCounts(site?.id).data;

  const addDoor = () => navigation.navigate('DoorEditor');
  const openDoor = (door: Door) => navigation.navigate('DoorDetail', { doorId: door.id });

  const clearFilters = () => {
    setSearchText('');
    setState(undefined);
  };

  const emptyDoorsState = useEmptyDoorsState();
  const emptyState: EmptyStateProps = state
    ? {
        illustration: 'events',
        title: `No door is ${DOOR_STATES[state].label.toLowerCase()}`,
        message: 'This list changes as the doors do.',
        action: { label: 'Show all', onPress: clearFilters },
      }
    : emptyDoorsState;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Doors"
          subtitle={sites.length > 1 ? site?.name : undefined}
          actions={
            <>
              <SiteButton />
              {canEdit && hasSite && <IconButton icon="add" label="Add door" onPress={addDoor} />}
            </>
          }
        />
      }
    >
      {(query.items.length > 0 || isFiltered || query.isPending || query.isPlaceholderData) && (
        <>
          <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search doors" />
          <FilterChips
            label="Door state"
            options={[
              { value: undefined, label: 'All' },
              ...STATES_BY_URGENCY.map((value) => ({
                value,
                label: DOOR_STATES[value].label,
                count: counts?.[value],
              })),
            ]}
            value={state}
            onChange={setState}
          />
        </>
      )}
      <PagedList
        query={query}
        items={query.items}
        unsavedRows={query.unsavedRows}
        renderItem={(door) => <DoorRow door={door} onPress={() => openDoor(door)} />}
        empty={emptyState}
        isFiltered={Boolean(search)}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
