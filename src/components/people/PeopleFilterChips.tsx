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

const NO_GROUP_OPTION = { value: 'none', label: 'No access group' };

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
  const isWithoutGroup = filter.hasAccessGroup === false;
  // A filter that starts switched on must not be scrolled out of sight.
  const [isCardChipFirst] = useState(isWithoutCard);
  const [isGroupChipFirst] = useState(isWithoutGroup || Boolean(filter.accessGroupId));

  const groupChip = role !== 'hr' && (
    <AccessGroupChip
      value={isWithoutGroup ? NO_GROUP_OPTION.value : filter.accessGroupId}
      onChange={(value) =>
        changeFilter(
          value === NO_GROUP_OPTION.value
            ? { accessGroupId: undefined, hasAccessGroup: false }
            : { accessGroupId: value, hasAccessGroup: undefined },
        )
      }
    />
  );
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
      {isGroupChipFirst && groupChip}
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
      {!isGroupChipFirst && groupChip}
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
  const options = [...toNameOptions(useAccessGroups().items), NO_GROUP_OPTION];
  return <OptionChip {...props} label="Access group" options={options} />;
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
