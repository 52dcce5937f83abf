import type { AttendanceFilter, AttendanceTotals } from '@/api/schema.gen';
import { Box, ChipRow, FilterChip, StatRow, StatTile } from '@/components/shared';
import { SiteChip } from '@/components/site-selector/SiteChip';
import { formatLabelWithCount } from '@/lib/format-text';

import { LATE_APPEARANCE, STATUS_APPEARANCE } from './day-appearance';

export const TOTAL_TILES = [
  { filter: 'present', ...STATUS_APPEARANCE.present },
  { filter: 'late', ...LATE_APPEARANCE },
  { filter: 'absent', ...STATUS_APPEARANCE.absent },
  { filter: 'leave', ...STATUS_APPEARANCE.leave },
] as const;

const CHIPS = [
  { filter: 'incomplete', label: STATUS_APPEARANCE.incomplete.label },
  { filter: 'punchedDuringLeave', label: 'Punched during leave' },
  { filter: 'notInYet', label: 'Not in yet' },
  { filter: 'overtime', label: 'Overtime' },
  { filter: 'early', label: 'Left early' },
  { filter: 'holiday', label: STATUS_APPEARANCE.holiday.label },
  { filter: 'weekOff', label: STATUS_APPEARANCE.weekOff.label },
] as const;

interface AttendanceFiltersProps {
  totals: AttendanceTotals | undefined;
  /** Leaves the tiles' room to the grid's error state. */
  isUnavailable: boolean;
  isFutureDate: boolean;
  value: AttendanceFilter;
  onChange: (filter: AttendanceFilter) => void;
}

/** A day's totals. Pressing one filters the grid, and pressing it again clears the filter. */
export function AttendanceFilters({
  totals,
  isUnavailable,
  isFutureDate,
  value,
  onChange,
}: AttendanceFiltersProps) {
  const toggleFilter = (filter: AttendanceFilter) => onChange(filter === value ? 'all' : filter);

  return (
    <Box gap="s">
      {!isUnavailable && (
        <StatRow>
          {TOTAL_TILES.map(({ filter, label, tone }) => (
            <StatTile
              key={filter}
              label={label}
              tone={tone}
              value={totals?.[filter] ?? '–'}
              isSelected={filter === value}
              onPress={() => toggleFilter(filter)}
            />
          ))}
        </StatRow>
      )}
      <ChipRow>
        <SiteChip />
        {CHIPS.filter(({ filter }) => filter === value || totals?.[filter]).map(
          ({ filter, label }) => (
            <FilterChip
              key={filter}
              label={formatLabelWithCount(
                filter === 'notInYet' && isFutureDate ? 'Scheduled' : label,
                totals?.[filter],
              )}
              isSelected={filter === value}
              onPress={() => toggleFilter(filter)}
            />
          ),
        )}
      </ChipRow>
    </Box>
  );
}
