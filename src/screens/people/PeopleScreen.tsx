import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { PeopleFilter } from '@/api/people';
import type { Person } from '@/api/schema.gen';
import { BulkActionsButton } from '@/components/imports/BulkActionsButton';
import { PeopleFilterChips } from '@/components/people/PeopleFilterChips';
import { PersonRow } from '@/components/people/PersonRow';
import { useEmptyPeopleState } from '@/components/people/use-empty-people-state';
import {
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  Text,
  type EmptyStateProps,
} from '@/components/shared';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { usePendingRows } from '@/hooks/use-pending-writes';
import { usePeople } from '@/hooks/use-people';
import { useRole, useUserSites } from '@/hooks/use-session';
import { useSiteNames } from '@/hooks/use-sites';
import { formatCount } from '@/lib/format-text';
import { isNarrowed, matchesPeopleFilter } from '@/lib/people-filter';
import { useCanOpenRoute } from '@/navigation/route-access';
import type { ScreenProps } from '@/navigation/types';

const DEFAULT_FILTER: PeopleFilter = { active: true };

export function PeopleScreen({ route, navigation }: ScreenProps<'People'>) {
  const canOpenRoute = useCanOpenRoute();
  const canSearchCards = useRole() !== 'hr';
  const hasSeveralSites = useUserSites().length > 1;
  const hasSite = useSiteNames().size > 0;
  const [chipFilter, setChipFilter] = useState<PeopleFilter>({
    ...DEFAULT_FILTER,
    accessGroupId: route.params?.accessGroupId,
  });
  const [searchText, setSearchText] = useState('');
  const filter = { ...chipFilter, search: useDebouncedValue(searchText.trim()) };
  const query = usePeople(filter);
  const { items: people, unsavedRows } = usePendingRows('Person', query.items, (person) =>
    matchesPeopleFilter(person, filter),
  );

  const emptyPeopleState = useEmptyPeopleState();
  const totalCount = query.firstPage?.totalCount;
  const searchRef = useRef<TextInput>(null);
  const shouldFocusSearch = route.params?.shouldFocusSearch;
  useEffect(() => {
    if (!shouldFocusSearch) return;
    searchRef.current?.focus();
    navigation.setParams({ shouldFocusSearch: undefined });
  }, [shouldFocusSearch, navigation]);

  const addPerson = () => navigation.navigate('PersonEditor');
  const openPerson = ({ id }: Person) => navigation.navigate('PersonDetail', { personId: id });
  const clearFilters = () => {
    setSearchText('');
    setChipFilter(DEFAULT_FILTER);
  };

  // Active is the default, so someone who has left would otherwise seem not to exist.
  const isActiveOnlySearch = Boolean(filter.search) && filter.active === true;
  const noActiveMatchState: EmptyStateProps = {
    illustration: 'noMatches',
    title: 'No matches',
    message: 'Only active people were searched.',
    action: { label: 'Search everyone', onPress: () => setChipFilter({}) },
  };

  const headerActions = hasSite && (
    <>
      {canOpenRoute('Imports') && <BulkActionsButton />}
      {canOpenRoute('PersonEditor') && (
        <IconButton icon="add" label="Add person" onPress={addPerson} />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="People" actions={headerActions} />}>
      {hasSite && (
        <>
          <SearchField
            ref={searchRef}
            value={searchText}
            onChangeText={setSearchText}
            placeholder={canSearchCards ? 'Name, code or card' : 'Name or employee code'}
          />
          <PeopleFilterChips filter={chipFilter} onChange={setChipFilter} hasStatusChip />
        </>
      )}
      <PagedList
        query={query}
        items={people}
        unsavedRows={unsavedRows}
        header={
          totalCount ? (
            <Text variant="caption" paddingHorizontal="xxs">
              {formatCount(totalCount, 'person', 'people')}
            </Text>
          ) : undefined
        }
        renderItem={(person) => (
          <PersonRow
            person={person}
            showsSite={hasSeveralSites && !filter.siteId}
            onPress={openPerson}
          />
        )}
        empty={isActiveOnlySearch ? noActiveMatchState : emptyPeopleState}
        isFiltered={!isActiveOnlySearch && isNarrowed(filter)}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
