import { useState } from 'react';

import type { AccessWindow } from '@/api/schema.gen';
import {
  Box,
  Card,
  ChipRow,
  FilterChip,
  Icon,
  PressableBox,
  Section,
  Text,
  useFormField,
  useIsLargeText,
} from '@/components/shared';
import {
  formatDayHours,
  formatWeekHours,
  listDayRanges,
  replaceDayRanges,
  WHOLE_DAY,
} from '@/lib/access-windows';
import { WEEKDAYS } from '@/lib/weekdays';
import { sizes } from '@/theme/theme';

import { DayHoursSheet } from './DayHoursSheet';
import { DayTrack } from './DayTrack';

const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6];
const AXIS_LABELS = ['00:00', '12:00', '24:00'];

export const OFFICE_HOURS = replaceDayRanges([], [1, 2, 3, 4, 5], [{ from: '08:00', to: '18:00' }]);

const PRESETS = [
  { label: 'Office hours', windows: OFFICE_HOURS },
  { label: 'Any time', windows: replaceDayRanges([], ALL_DAYS, [WHOLE_DAY]) },
  { label: 'Days', windows: replaceDayRanges([], ALL_DAYS, [{ from: '06:00', to: '22:00' }]) },
  { label: 'Nights', windows: replaceDayRanges([], ALL_DAYS, [{ from: '21:00', to: '07:00' }]) },
  { label: 'Weekends', windows: replaceDayRanges([], [6, 0], [WHOLE_DAY]) },
];

/** Draws the field's access windows as a week. A preset replaces them, and a day opens its editor. */
export function WeekField({ name }: { name: string }) {
  const { value: windows, setValue } = useFormField<AccessWindow[]>(name);
  const [editedWeekday, setEditedWeekday] = useState<(typeof WEEKDAYS)[number]>();
  const isLargeText = useIsLargeText();
  const summary = formatWeekHours(windows);

  return (
    <Section title="Hours">
      <ChipRow role="radiogroup" aria-label="Presets">
        {PRESETS.map((preset) => (
          <FilterChip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={formatWeekHours(preset.windows) === summary}
            onPress={() => setValue(preset.windows)}
          />
        ))}
      </ChipRow>
      <Card paddingVertical="s">
        <Box aria-hidden flexDirection="row" justifyContent="space-between" paddingVertical="xs">
          {AXIS_LABELS.map((label) => (
            <Text key={label} variant="micro" isTabular>
              {label}
            </Text>
          ))}
        </Box>
        {WEEKDAYS.map((weekday) => {
          const hours = formatDayHours(windows, weekday.value);
          const hasOwnHours = windows.some((window) => window.day === weekday.value);
          return (
            <PressableBox
              key={weekday.value}
              aria-label={`${weekday.label}: ${hours}`}
              onPress={() => setEditedWeekday(weekday)}
              justifyContent="center"
              gap="xs"
              minHeight={sizes.touchTarget}
              paddingVertical="xs"
            >
              <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="xs">
                <Text variant="labelStrong" width={isLargeText ? '100%' : undefined}>
                  {weekday.label}
                </Text>
                <Text
                  variant="bodySmall"
                  color={hasOwnHours ? 'textPrimary' : 'textSecondary'}
                  isTabular
                  textAlign={isLargeText ? 'left' : 'right'}
                  flex={1}
                >
                  {hours}
                </Text>
                <Icon name="chevron-forward" size={14} color="textSecondary" />
              </Box>
              <DayTrack windows={windows} day={weekday.value} height={8} />
            </PressableBox>
          );
        })}
      </Card>
      <Text variant="caption" color="textPlaceholder" marginHorizontal="xxs">
        Tap a day to change its hours or copy them. Times are local to each door, and apply to
        swipes in and out.
      </Text>
      {editedWeekday && (
        <DayHoursSheet
          weekday={editedWeekday}
          ranges={listDayRanges(windows, editedWeekday.value)}
          onApply={(days, ranges) => setValue(replaceDayRanges(windows, days, ranges))}
          onClose={() => setEditedWeekday(undefined)}
        />
      )}
    </Section>
  );
}
