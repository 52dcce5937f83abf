import { useState } from 'react';

import { AccessGroupRow } from '@/components/access-groups/AccessGroupRow';
import { AccessGroupsSkeleton } from '@/components/access-groups/AccessGroupsSkeleton';
import { IconButton, PagedList, Screen, ScreenHeader, SearchField } from '@/components/shared';
import { useAccessGroups } from '@/hooks/use-access-groups';
import { useDoorNames } from '@/hooks/use-doors';
import { matchesSearch } from '@/lib/matches-search';
import type { ScreenProps } from '@/navigation/types';

const MAX_GROUPS_WITHOUT_SEARCH = 8;

export function AccessGroupsScreen({ navigation }: ScreenProps<'AccessGroups'>) {
  const query = useAccessGroups();
  // Caches the doors, so that the editor can offer them offline.
  useDoorNames();
  const [search, setSearch] = useState('');
  const addGroup = () => navigation.navigate('AccessGroupEditor');

  return (
    <Screen
      header={
        <ScreenHeader
          title="Access groups"
          actions={<IconButton icon="add" label="Add access group" onPress={addGroup} />}
        />
      }
    >
      {(query.items.length > MAX_GROUPS_WITHOUT_SEARCH || search !== '') && (
        <SearchField value={search} onChangeText={setSearch} placeholder="Search access groups" />
      )}
      <PagedList
        query={query}
        items={query.items.filter((group) => matchesSearch(group.name, search))}
        unsavedRows={query.unsavedRows.filter((group) => matchesSearch(group.name, search))}
        renderItem={(group) => (
          <AccessGroupRow
            group={group}
            onPress={() => navigation.navigate('AccessGroupEditor', { accessGroupId: group.id })}
          />
        )}
        skeleton={<AccessGroupsSkeleton />}
        isFiltered={search !== ''}
        onClearFilters={() => setSearch('')}
        empty={{
          illustration: 'calendar',
          title: 'No access groups yet',
          message: 'A group says which doors its people can open, and when.',
          action: { label: 'Add an access group', onPress: addGroup },
        }}
      />
    </Screen>
  );
}
