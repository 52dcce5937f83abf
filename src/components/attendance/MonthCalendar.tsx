import type { AttendanceDay } from '@/api/schema.gen';
import { Box, Card, IconButton, Legend, Text } from '@/components/shared';
import { addMonthsToMonth, getMonthPart, listMonthWeeks } from '@/lib/calendar';
import { formatMonth } from '@/lib/format-time';
import { WEEKDAYS } from '@/lib/weekdays';

import { CalendarDay } from './CalendarDay';
import { LATE_APPEARANCE, STATUS_APPEARANCE } from './day-appearance';

const { present, leave, incomplete } = STATUS_APPEARANCE;
const OCCASIONAL_STATUSES = ['absent', 'holiday'] as const;

interface MonthCalendarProps {
  /** `YYYY-MM`. */
  month: string;
  onMonthChange: (month: string) => void;
  today: string;
  /** One person's days, which colour the dates. Without it, the calendar is a plain date picker. */
  days?: readonly AttendanceDay[];
  selectedDate?: string;
  onSelectDate: (date: string) => void;
}

function listLegendItems(days: readonly AttendanceDay[]) {
  const occurring = OCCASIONAL_STATUSES.filter((status) =>
    days.some((day) => day.status === status),
  );
  return [
    present,
    LATE_APPEARANCE,
    leave,
    incomplete,
    ...occurring.map((status) => STATUS_APPEARANCE[status]),
  ];
}

export function MonthCalendar({
  month,
  onMonthChange,
  today,
  days,
  selectedDate,
  onSelectDate,
}: MonthCalendarProps) {
  const renderDate = (date: string) => {
    if (getMonthPart(date) !== month) return <Box key={date} flex={1} />;
    const day = days?.find((candidate) => candidate.date === date);
    return (
      <CalendarDay
        key={date}
        date={date}
        today={today}
        day={day}
        isSelected={date === selectedDate}
        isDisabled={Boolean(days) && !day}
        onPress={() => onSelectDate(date)}
      />
    );
  };

  return (
    <Card paddingHorizontal="s" paddingTop="xs" paddingBottom="sm">
      <Box flexDirection="row" alignItems="center">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          onPress={() => onMonthChange(addMonthsToMonth(month, -1))}
        />
        <Text role="heading" aria-live="polite" variant="subheading" flex={1} textAlign="center">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          onPress={() => onMonthChange(addMonthsToMonth(month, 1))}
        />
      </Box>
      <Box aria-hidden flexDirection="row" paddingBottom="xs">
        {WEEKDAYS.map(({ label }) => (
          <Text key={label} variant="caption" flex={1} textAlign="center">
            {label[0]}
          </Text>
        ))}
      </Box>
      {listMonthWeeks(month).map((week) => (
        <Box key={week[0]} flexDirection="row">
          {week.map(renderDate)}
        </Box>
      ))}
      {days && (
        <Box paddingTop="sm" paddingBottom="xs">
          <Legend items={listLegendItems(days)} />
        </Box>
      )}
    </Card>
  );
}
