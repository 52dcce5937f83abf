import type { AlarmType } from '@/api/schema.gen';
import { DoorPickerSheet } from '@/components/doors/DoorPickerSheet';
import {
  Box,
  Button,
  DateRangeSheet,
  FieldFrame,
  FieldRow,
  FilterChip,
  PickerField,
  Sheet,
  useSheet,
} from '@/components/shared';
import { useSelectedSite, useSiteToday } from '@/hooks/use-selected-site';
import { ALARM_TITLES } from '@/lib/alarm-labels';
import type { AlarmFilters } from '@/lib/alarm-list';
import { describeDateRange } from '@/lib/date-range-presets';

import { ALARM_BADGES } from './alarm-appearance';

const ALARM_TYPES = Object.keys(ALARM_TITLES) as AlarmType[];

interface AlarmFilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filters: AlarmFilters;
  onChange: (filters: AlarmFilters) => void;
}

export function AlarmFilterSheet({ filters, onChange, ...sheetProps }: AlarmFilterSheetProps) {
  const site = useSelectedSite();
  const today = useSiteToday();
  const doorSheet = useSheet();
  const datesSheet = useSheet();
  const changeFilters = (changes: AlarmFilters) => onChange({ ...filters, ...changes });

  return (
    <>
      <Sheet
        {...sheetProps}
        title="Filter alarms"
        footer={
          <FieldRow>
            <Button label="Clear" variant="secondary" onPress={() => onChange({})} />
            <Button label="Done" onPress={sheetProps.onClose} />
          </FieldRow>
        }
      >
        <FieldFrame label="Type">
          <Box flexDirection="row" flexWrap="wrap" columnGap="s" rowGap="xxs">
            {ALARM_TYPES.map((type) => (
              <FilterChip
                key={type}
                label={ALARM_TITLES[type]}
                icon={ALARM_BADGES[type].icon}
                isSelected={type === filters.type}
                onPress={() => changeFilters({ type: type === filters.type ? undefined : type })}
              />
            ))}
          </Box>
        </FieldFrame>
        <PickerField
          label="Door"
          placeholder="Any door"
          value={filters.door?.name}
          onPress={doorSheet.open}
          onClear={() => changeFilters({ door: undefined })}
        />
        <PickerField
          label="Dates"
          placeholder="Any date"
          icon="calendar-outline"
          value={filters.dates && describeDateRange(filters.dates, today)}
          onPress={datesSheet.open}
          onClear={() => changeFilters({ dates: undefined })}
        />
      </Sheet>
      <DoorPickerSheet
        {...doorSheet.props}
        siteId={site?.id}
        value={filters.door?.id}
        onSelect={(door) => changeFilters({ door })}
      />
      <DateRangeSheet
        {...datesSheet.props}
        today={today}
        value={filters.dates}
        onSelect={(dates) => changeFilters({ dates })}
      />
    </>
  );
}
