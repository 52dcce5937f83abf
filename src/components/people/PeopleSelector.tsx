import { useMemo, useState } from 'react';

import type { PeopleFilter } from '@/api/people';
import type { PersonSummary } from '@/api/schema.gen';
import {
  Box,
  OptionRow,
  PagedList,
  SearchField,
  showErrorToast,
  Text,
  TextLink,
  type EmptyStateProps,
} from '@/components/shared';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useListPersonSummaries, usePeople } from '@/hooks/use-people';
import { formatNumber } from '@/lib/format-text';
import { isNarrowed } from '@/lib/people-filter';

import { PeopleFilterChips } from './PeopleFilterChips';
import { getPersonOption } from './person-option';

export interface PeopleSelectorProps {
  /** In the order in which they were selected. */
  selectedPeople: PersonSummary[];
  onChange: (people: PersonSummary[]) => void;
  /** Defaults to the active people of all the user's sites. */
  initialFilter?: PeopleFilter;
  /** Shown when there is nobody, even without filters. */
  empty: EmptyStateProps;
}

const ACTIVE_PEOPLE: PeopleFilter = { active: true };

/** A searchable list for selecting many people. It fills a Screen or a full-height Sheet. */
export function PeopleSelector({
  selectedPeople,
  onChange,
  initialFilter = ACTIVE_PEOPLE,
  empty,
}: PeopleSelectorProps) {
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = usePeople({ ...filter, search });
  const listSummaries = useListPersonSummaries();
  const selectedIds = useMemo(() => new Set(selectedPeople.map(({ id }) => id)), [selectedPeople]);

  const togglePerson = ({ id, fullName, employeeCode }: PersonSummary) =>
    onChange(
      selectedIds.has(id)
        ? selectedPeople.filter((person) => person.id !== id)
        : [...selectedPeople, { id, fullName, employeeCode }],
    );

  const selectAllMatches = async () => {
    try {
      const { items } = await listSummaries.submit({ ...filter, search: searchText.trim() });
      onChange([...selectedPeople, ...items.filter(({ id }) => !selectedIds.has(id))]);
    } catch (error) {
      showErrorToast(error);
    }
  };

  const clearFilters = () => {
    setSearchText('');
    setFilter(ACTIVE_PEOPLE);
  };

  const isOnlyCardFilter =
    filter.hasCard === false && !isNarrowed({ ...filter, search, hasCard: undefined });
  const allHaveCardsState: EmptyStateProps = {
    illustration: 'cards',
    title: 'Everyone has a card',
    message: 'You can still give someone another.',
    action: { label: 'Show everyone', onPress: clearFilters },
  };
  const hasChoices = !query.data || query.items.length > 0 || selectedIds.size > 0;

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder="Name or employee code"
      />
      <PeopleFilterChips filter={filter} onChange={setFilter} />
      {hasChoices && (
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          columnGap="m"
          paddingHorizontal="xxs"
        >
          <Text variant="label" color="textSecondary" flexGrow={1} aria-live="polite">
            {listSummaries.isPending ? 'Selecting…' : `${formatNumber(selectedIds.size)} selected`}
          </Text>
          {selectedIds.size > 0 && <TextLink label="Clear" onPress={() => onChange([])} />}
          <TextLink
            label={search ? 'Select all matches' : 'Select all'}
            onPress={selectAllMatches}
          />
        </Box>
      )}
      <PagedList
        query={query}
        renderItem={(person) => (
          <OptionRow
            {...getPersonOption(person)}
            role="checkbox"
            isSelected={selectedIds.has(person.id)}
            onPress={() => togglePerson(person)}
          />
        )}
        empty={isOnlyCardFilter ? allHaveCardsState : empty}
        isFiltered={!isOnlyCardFilter && isNarrowed({ ...filter, search })}
        onClearFilters={clearFilters}
      />
    </>
  );
}
