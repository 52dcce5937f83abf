import { useState } from 'react';

import type { PeopleFilter } from '@/api/people';
import { ChipRow, FilterChip, OptionChip, toNameOptions } from '@/components/shared';
import { useAccessGroups } from '@/hooks/use-access-groups';
import { useRole, useUserSites } from '@/hooks/use-session';
import { useShifts } from '@/hooks/use-shifts';

const STATUS_OPTIONS = [
  { value: true, label: 'Active' },
  { value: false, label: 'Inactive' },
];

interface PeopleFilterChipsProps {
  filter: PeopleFilter;
  onChange: (filter: PeopleFilter) => void;
  hasStatusChip?: boolean;
}

/** The filters of a list of people that the user's role may use. */
export function PeopleFilterChips({ filter, onChange, hasStatusChip }: PeopleFilterChipsProps) {
  const role = useRole();
  const sites = useUserSites();
  const changeFilter = (changes: PeopleFilter) => onChange({ ...filter, ...changes });
  const isWithoutCard = filter.hasCard === false;
  // A filter that starts switched on must not be scrolled out of sight.
  const [isCardChipFirst] = useState(isWithoutCard);
  const cardChip = role !== 'hr' && (
    <FilterChip
      label="Without a card"
      isSelected={isWithoutCard}
      onPress={() => changeFilter({ hasCard: isWithoutCard ? undefined : false })}
    />
  );

  return (
    <ChipRow>
      {isCardChipFirst && cardChip}
      {hasStatusChip && (
        <OptionChip
          label="Status"
          options={STATUS_OPTIONS}
          value={filter.active}
          onChange={(active) => changeFilter({ active })}
        />
      )}
      {sites.length > 1 && (
        <OptionChip
          label="Site"
          options={toNameOptions(sites)}
          value={filter.siteId}
          onChange={(siteId) => changeFilter({ siteId })}
        />
      )}
      {role !== 'hr' && (
        <AccessGroupChip
          value={filter.accessGroupId}
          onChange={(accessGroupId) => changeFilter({ accessGroupId })}
        />
      )}
      {role !== 'operator' && (
        <ShiftChip value={filter.shiftId} onChange={(shiftId) => changeFilter({ shiftId })} />
      )}
      {!isCardChipFirst && cardChip}
    </ChipRow>
  );
}

interface IdChipProps {
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

function AccessGroupChip(props: IdChipProps) {
  const options = toNameOptions(useAccessGroups().items);
  return (
    <OptionChip
      {...props}
      label="Access group"
      options={options}
      emptyMessage="There are no access groups yet."
    />
  );
}

function ShiftChip(props: IdChipProps) {
  const options = toNameOptions(useShifts().items);
  return (
    <OptionChip
      {...props}
      label="Shift"
      options={options}
      emptyMessage="There are no shifts yet."
    />
  );
}
