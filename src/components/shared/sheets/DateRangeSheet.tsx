import { useState } from 'react';

import { findDateRangePreset, getDateRangePresets } from '@/lib/date-range-presets';
import { formatCount } from '@/lib/format-text';
import { countDaysBetween, type DateRange } from '@/lib/site-time';

import { Box } from '../Box';
import { Button } from '../Button';
import { FilterChip } from '../FilterChip';
import { DateInput } from '../form/DateField';
import { FieldFrame } from '../form/FieldFrame';
import { FieldRow } from '../form/FieldRow';
import { Sheet } from './Sheet';

interface DateRangeEditorProps {
  /** The site's current date, from which the presets are computed. */
  today: string;
  value?: DateRange;
  maxDayCount?: number;
  onSelect: (range: DateRange) => void;
}

interface DateRangeSheetProps extends DateRangeEditorProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
}

/** Picks an inclusive range of site dates, from presets or by its first and last day. */
export function DateRangeSheet({
  isOpen,
  onClose,
  title = 'Dates',
  onSelect,
  ...editorProps
}: DateRangeSheetProps) {
  const selectRange = (range: DateRange) => {
    onClose();
    onSelect(range);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DateRangeEditor {...editorProps} onSelect={selectRange} />
    </Sheet>
  );
}

function DateRangeEditor({ today, value, maxDayCount = Infinity, onSelect }: DateRangeEditorProps) {
  const [range, setRange] = useState(value ?? { from: today, to: today });
  const presets = Object.values(getDateRangePresets(today)).filter(
    (preset) => countDays(preset.range) <= maxDayCount,
  );
  const selectedPreset = value && findDateRangePreset(value, today);
  const isTooLong = countDays(range) > maxDayCount;

  // Moving one end past the other moves both, so the range is never reversed.
  const setFrom = (from: string) => setRange({ from, to: from > range.to ? from : range.to });
  const setTo = (to: string) => setRange({ from: to < range.from ? to : range.from, to });

  return (
    <Box gap="m">
      <Box
        role="radiogroup"
        aria-label="Presets"
        flexDirection="row"
        flexWrap="wrap"
        columnGap="s"
        rowGap="xxs"
      >
        {presets.map((preset) => (
          <FilterChip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.label === selectedPreset?.label}
            onPress={() => onSelect(preset.range)}
          />
        ))}
      </Box>
      <FieldFrame
        hint={formatCount(countDays(range), 'day')}
        error={isTooLong ? `Choose at most ${formatCount(maxDayCount, 'day')}.` : undefined}
      >
        <FieldRow hasDate>
          <DateInput label="From" value={range.from} onChange={setFrom} />
          <DateInput label="To" value={range.to} onChange={setTo} />
        </FieldRow>
      </FieldFrame>
      <Button label="Apply" isDisabled={isTooLong} onPress={() => onSelect(range)} />
    </Box>
  );
}

function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}
