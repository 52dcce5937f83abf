import type { AccessResult } from '@/api/schema.gen';
import { DoorPickerSheet } from '@/components/doors/DoorPickerSheet';
import { PersonPickerSheet } from '@/components/people/PersonPickerSheet';
import { ChipRow, DateRangeSheet, OptionChip, PickerChip, useSheet } from '@/components/shared';
import { useDoorNames } from '@/hooks/use-doors';
import { usePerson } from '@/hooks/use-people';
import { useSelectedSite, useSiteToday } from '@/hooks/use-selected-site';
import { describeDateRange } from '@/lib/date-range-presets';
import type { DateRange } from '@/lib/site-time';

type ResultFilter = AccessResult | 'denied';

export interface DoorEventFilters {
  doorId?: string;
  personId?: string;
  result?: ResultFilter;
  dates?: DateRange;
}

const DENIED_RESULTS: AccessResult[] = [
  'deniedRestricted',
  'deniedAntipassback',
  'deniedInterlock',
  'unknownCredential',
];

const RESULT_OPTIONS: { value: ResultFilter; label: string; description: string }[] = [
  { value: 'granted', label: 'Granted', description: 'The door was released' },
  { value: 'denied', label: 'All denials', description: 'Denied for any reason' },
  {
    value: 'deniedRestricted',
    label: 'Restricted',
    description: 'No access to that door at that time',
  },
  {
    value: 'deniedAntipassback',
    label: 'Anti-passback',
    description: 'The same way twice in a row',
  },
  { value: 'deniedInterlock', label: 'Interlock', description: 'An interlocked door was open' },
  {
    value: 'unknownCredential',
    label: 'Unknown credential',
    description: 'Not enrolled to anyone',
  },
];

export function listResults(filter: ResultFilter): AccessResult[] {
  return filter === 'denied' ? DENIED_RESULTS : [filter];
}

interface DoorEventFilterChipsProps {
  filters: DoorEventFilters;
  onChange: (filters: DoorEventFilters) => void;
}

export function DoorEventFilterChips({ filters, onChange }: DoorEventFilterChipsProps) {
  const { doorId, personId, result, dates } = filters;
  const site = useSelectedSite();
  const today = useSiteToday();
  const door = useDoorNames().items.find(({ id }) => id === doorId);
  const person = usePerson(personId).data;
  const doorSheet = useSheet();
  const personSheet = useSheet();
  const datesSheet = useSheet();
  const changeFilters = (changes: DoorEventFilters) => onChange({ ...filters, ...changes });

  return (
    <>
      <ChipRow>
        <PickerChip
          label="Door"
          value={doorId && (door?.name ?? 'One door')}
          onPress={doorSheet.open}
          onClear={() => changeFilters({ doorId: undefined })}
        />
        <PickerChip
          label="Person"
          value={personId && (person?.fullName ?? 'One person')}
          onPress={personSheet.open}
          onClear={() => changeFilters({ personId: undefined })}
        />
        <OptionChip
          label="Result"
          options={RESULT_OPTIONS}
          value={result}
          onChange={(value) => changeFilters({ result: value })}
        />
        <PickerChip
          label="Dates"
          value={dates && describeDateRange(dates, today)}
          onPress={datesSheet.open}
          onClear={() => changeFilters({ dates: undefined })}
        />
      </ChipRow>
      <DoorPickerSheet
        {...doorSheet.props}
        siteId={site?.id}
        value={doorId}
        onSelect={({ id }) => changeFilters({ doorId: id })}
      />
      <PersonPickerSheet
        {...personSheet.props}
        filter={{}}
        selectedId={personId}
        onSelect={({ id }) => changeFilters({ personId: id })}
      />
      <DateRangeSheet
        {...datesSheet.props}
        today={today}
        value={dates}
        onSelect={(range) => changeFilters({ dates: range })}
      />
    </>
  );
}
