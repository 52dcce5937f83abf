import type { AttendanceDay } from '@/api/schema.gen';
import { Box, Card, IconButton, Legend, Text } from '@/components/shared';
import { addMonthsToMonth, getMonthPart, listMonthWeeks } from '@/lib/calendar';
import { formatMonth } from '@/lib/format-time';
import type { DateRange } from '@/lib/site-time';
import { WEEKDAYS } from '@/lib/weekdays';

import { CalendarDay, MAX_CALENDAR_FONT_SCALE } from './CalendarDay';
import { getDayAppearance, LATE_APPEARANCE, STATUS_APPEARANCE } from './day-appearance';

const { present, leave, incomplete, absent, holiday } = STATUS_APPEARANCE;

interface MonthCalendarProps {
  /** `YYYY-MM`. */
  month: string;
  onMonthChange: (month: string) => void;
  today: string;
  /** One person's days, which colour the dates. Without it, the calendar is a plain date picker. */
  days?: readonly AttendanceDay[];
  /** Outlines the working days in these ranges. */
  pendingLeave?: readonly DateRange[];
  selectedDate?: string;
  onSelectDate: (date: string) => void;
}

/** Returns the key to the colours that `days` use. */
function listLegendItems(days: readonly AttendanceDay[], today: string) {
  // A key while the days load keeps the content below from moving.
  if (days.length === 0) return [present, LATE_APPEARANCE, leave, incomplete];
  const tones = days.map((day) => getDayAppearance(day, today).tone);
  const items = [present, LATE_APPEARANCE, leave, incomplete, absent].filter(({ tone }) =>
    tones.includes(tone),
  );
  return days.some((day) => day.status === 'holiday') ? [...items, holiday] : items;
}

export function MonthCalendar({
  month,
  onMonthChange,
  today,
  days,
  pendingLeave = [],
  selectedDate,
  onSelectDate,
}: MonthCalendarProps) {
  const legendItems = days ? listLegendItems(days, today) : [];
  const pendingDates = (days ?? [])
    .filter((day) => day.duePart !== 'none')
    .map((day) => day.date)
    .filter((date) => pendingLeave.some(({ from, to }) => from <= date && date <= to));
  const renderDate = (date: string) => {
    if (getMonthPart(date) !== month) return <Box key={date} flex={1} />;
    const day = days?.find((candidate) => candidate.date === date);
    return (
      <CalendarDay
        key={date}
        date={date}
        today={today}
        day={day}
        hasPendingLeave={pendingDates.includes(date)}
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
        <Text
          role="heading"
          aria-live="polite"
          variant="subheading"
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          flex={1}
          textAlign="center"
        >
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
          <Text
            key={label}
            variant="caption"
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            flex={1}
            textAlign="center"
          >
            {label[0]}
          </Text>
        ))}
      </Box>
      {listMonthWeeks(month).map((week) => (
        <Box key={week[0]} flexDirection="row">
          {week.map(renderDate)}
        </Box>
      ))}
      {legendItems.length > 0 && (
        <Box paddingTop="sm" paddingBottom="xs">
          <Legend items={legendItems} />
        </Box>
      )}
      {pendingDates.length > 0 && (
        <Text variant="micro" textAlign="center" paddingTop="xs">
          Dashed days have leave waiting for approval
        </Text>
      )}
    </Card>
  );
}
