import {
  Box,
  FieldRow,
  FormSheet,
  IconButton,
  SegmentedField,
  Text,
  TextLink,
  TimeField,
  useFormField,
  WeekdaysField,
} from '@/components/shared';
import { endsNextDay, type TimeRange } from '@/lib/access-windows';

import { dayHoursSchema, toDayHoursValues, toTimeRanges } from './day-hours-form';

const MAX_RANGES_PER_DAY = 10;

const MODE_OPTIONS = [
  { value: 'none', label: 'No access' },
  { value: 'ranges', label: 'Set hours' },
  { value: 'wholeDay', label: 'All day' },
];

interface DayHoursSheetProps {
  weekday: { value: number; label: string };
  ranges: TimeRange[];
  onApply: (days: number[], ranges: TimeRange[]) => void;
  onClose: () => void;
}

/** Edits one day's hours while mounted, and applies them to any number of days. */
export function DayHoursSheet({ weekday, ranges, onApply, onClose }: DayHoursSheetProps) {
  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={weekday.label}
      submitLabel="Apply"
      initialValues={toDayHoursValues(weekday.value, ranges)}
      validationSchema={dayHoursSchema}
      onSubmit={(values) => onApply(values.days, toTimeRanges(values))}
    >
      {({ values }) => (
        <>
          <SegmentedField name="mode" label="Access" options={MODE_OPTIONS} />
          {values.mode === 'ranges' && <RangeFields />}
          <WeekdaysField
            name="days"
            label="Apply to"
            hint="This replaces the hours of each chosen day."
          />
        </>
      )}
    </FormSheet>
  );
}

function RangeFields() {
  const { value: ranges, setValue } = useFormField<TimeRange[]>('ranges');
  return (
    <Box gap="s">
      {ranges.map((range, index) => (
        <Box key={index} gap="s">
          <Box flexDirection="row">
            <Box flex={1}>
              <FieldRow>
                <TimeField name={`ranges[${index}].from`} label="From" placeholder="Start" />
                <TimeField name={`ranges[${index}].to`} label="Until" placeholder="End" />
              </FieldRow>
            </Box>
            {ranges.length > 1 && (
              <Box paddingTop="xl">
                <IconButton
                  icon="remove-circle-outline"
                  label={`Remove period ${index + 1}`}
                  variant="plain"
                  color="danger"
                  onPress={() => setValue(ranges.filter((other) => other !== range))}
                />
              </Box>
            )}
          </Box>
          {range.to !== '' && endsNextDay(range) && (
            <Text variant="caption" color="info" marginHorizontal="xxs">
              {range.to === '00:00' ? 'Ends at midnight.' : `Ends at ${range.to} the next day.`}
            </Text>
          )}
        </Box>
      ))}
      {ranges.length < MAX_RANGES_PER_DAY && (
        <TextLink
          icon="add"
          label="Add another period"
          alignSelf="flex-start"
          onPress={() => setValue([...ranges, { from: '', to: '' }])}
        />
      )}
    </Box>
  );
}
