import { useState } from 'react';

import type { DoorName } from '@/api/schema.gen';
import {
  Button,
  OptionRow,
  PagedList,
  PickerField,
  SearchField,
  Sheet,
  TextLink,
  useFormField,
  useSheet,
  type EmptyStateProps,
} from '@/components/shared';
import { closeBeforeAction } from '@/components/shared/sheets/close-before-action';
import { useDoorNames } from '@/hooks/use-doors';
import { useSiteNames } from '@/hooks/use-sites';
import { formatCount, formatNumber } from '@/lib/format-text';
import { toggleValue } from '@/lib/toggle-value';

import { filterDoors } from './filter-doors';
import { useEmptyDoorsState } from './use-empty-doors-state';

const MAX_LISTED_NAMES = 3;

/** Picks any number of doors, across sites. The field's value is an array of their IDs. */
export function MultiDoorField({ name, hint }: { name: string; hint?: string }) {
  const { value: doorIds, error, setValue } = useFormField<string[]>(name);
  const doors = useDoorNames().items;
  const sheet = useSheet();
  const emptyState = useEmptyDoorsState();

  return (
    <>
      <PickerField
        label="Doors"
        placeholder="Choose doors"
        value={describeSelection(doorIds, doors)}
        hint={hint}
        error={error}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.props}
        title="Doors"
        subtitle={`${formatNumber(doorIds.length)} selected`}
        isFullHeight
        footer={<Button label="Done" onPress={sheet.close} />}
      >
        <DoorChecklist
          doorIds={doorIds}
          onChange={setValue}
          empty={closeBeforeAction(emptyState, sheet.close)}
        />
      </Sheet>
    </>
  );
}

function describeSelection(doorIds: string[], doors: DoorName[]): string {
  const countLabel = formatCount(doorIds.length, 'door');
  if (doorIds.length > MAX_LISTED_NAMES) return countLabel;
  const names = doors.filter((door) => doorIds.includes(door.id)).map((door) => door.name);
  return names.length === doorIds.length ? names.join(', ') : countLabel;
}

interface DoorChecklistProps {
  doorIds: string[];
  onChange: (doorIds: string[]) => void;
  empty: EmptyStateProps;
}

function DoorChecklist({ doorIds, onChange, empty }: DoorChecklistProps) {
  const query = useDoorNames();
  const siteIds = [...useSiteNames().keys()];
  const [search, setSearch] = useState('');
  const selectedIds = new Set(doorIds);
  const shownDoors = filterDoors(query.items, search).sort(
    (first, second) => siteIds.indexOf(first.siteId) - siteIds.indexOf(second.siteId),
  );
  const shownIds = new Set(shownDoors.map((door) => door.id));
  const areAllSelected = shownDoors.every((door) => selectedIds.has(door.id));

  const toggleShownDoors = () => {
    const otherIds = doorIds.filter((id) => !shownIds.has(id));
    onChange(areAllSelected ? otherIds : [...otherIds, ...shownIds]);
  };

  return (
    <>
      <SearchField value={search} onChangeText={setSearch} placeholder="Search doors or sites" />
      <PagedList
        query={query}
        items={shownDoors}
        header={
          shownDoors.length > 1 && (
            <TextLink
              label={`${areAllSelected ? 'Clear' : 'Select'} all ${formatNumber(shownDoors.length)}`}
              alignSelf="flex-start"
              marginLeft="xxs"
              onPress={toggleShownDoors}
            />
          )
        }
        getSectionTitle={siteIds.length > 1 ? (door) => door.siteName : undefined}
        renderItem={(door) => (
          <OptionRow
            role="checkbox"
            label={door.name}
            isSelected={selectedIds.has(door.id)}
            onPress={() => onChange(toggleValue(doorIds, door.id))}
          />
        )}
        isFiltered={search !== ''}
        onClearFilters={() => setSearch('')}
        empty={empty}
      />
    </>
  );
}
