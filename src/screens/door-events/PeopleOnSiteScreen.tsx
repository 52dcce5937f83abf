import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';

import type { PersonOnSite } from '@/api/schema.gen';
import { Avatar, ListRow, PagedList, Screen, ScreenHeader, SearchField } from '@/components/shared';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { usePeopleOnSite } from '@/hooks/use-door-events';
import { useNow } from '@/hooks/use-now';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { formatNumber, joinParts } from '@/lib/format-text';
import { formatDay, formatTime } from '@/lib/format-time';
import { isDeepEqual } from '@/lib/is-deep-equal';
import { useCanOpenRoute } from '@/navigation/route-access';

interface PersonOnSiteRowProps {
  person: PersonOnSite;
  dayLabel: string;
}

const PersonOnSiteRow = memo(function PersonOnSiteRow({ person, dayLabel }: PersonOnSiteRowProps) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const openPerson = () => navigation.navigate('PersonDetail', { personId: person.personId });
  return (
    <ListRow
      leading={<Avatar name={person.fullName} />}
      title={person.fullName}
      subtitle={joinParts(person.employeeCode ?? 'From another site', person.lastDoorName)}
      value={formatTime(person.lastAt)}
      meta={dayLabel}
      onPress={person.personSiteId && canOpenRoute('PersonDetail') ? openPerson : undefined}
    />
  );
}, isDeepEqual);

export function PeopleOnSiteScreen() {
  const site = useSelectedSite();
  const nowMs = useNow();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const { query, items } = usePeopleOnSite(site?.id, search);
  const countLabel = query.firstPage && `${formatNumber(query.firstPage.totalCount)} inside`;

  return (
    <Screen
      header={<ScreenHeader title="People on site" subtitle={joinParts(countLabel, site?.name)} />}
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder="Name or employee code"
      />
      <PagedList
        query={query}
        items={items}
        getKey={(person) => person.personId}
        renderItem={(person) => (
          <PersonOnSiteRow person={person} dayLabel={formatDay(person.lastAt, nowMs)} />
        )}
        empty={{
          illustration: 'occupants',
          title: 'Nobody is on site',
          message: 'People appear here from swiping in until they swipe out.',
        }}
        isFiltered={search !== ''}
        onClearFilters={() => setSearchText('')}
      />
    </Screen>
  );
}
