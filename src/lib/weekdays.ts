/** The days of the week in display order. `value` is the API's number, where 0 is Sunday. */
export const WEEKDAYS = [
  { value: 1, label: 'Monday', shortLabel: 'Mon' },
  { value: 2, label: 'Tuesday', shortLabel: 'Tue' },
  { value: 3, label: 'Wednesday', shortLabel: 'Wed' },
  { value: 4, label: 'Thursday', shortLabel: 'Thu' },
  { value: 5, label: 'Friday', shortLabel: 'Fri' },
  { value: 6, label: 'Saturday', shortLabel: 'Sat' },
  { value: 0, label: 'Sunday', shortLabel: 'Sun' },
] as const;

/** Formats day numbers as "Mon–Fri", "Sat, Sun", "Every day" or "None". */
export function formatWeekdays(days: readonly number[]): string {
  const selectedDays = WEEKDAYS.filter((weekday) => days.includes(weekday.value));
  const first = selectedDays[0];
  const last = selectedDays.at(-1);
  if (!first || !last) return 'None';
  if (selectedDays.length === WEEKDAYS.length) return 'Every day';

  const isContiguous = WEEKDAYS.indexOf(last) - WEEKDAYS.indexOf(first) === selectedDays.length - 1;
  if (isContiguous && selectedDays.length > 2) return `${first.shortLabel}–${last.shortLabel}`;
  return selectedDays.map((weekday) => weekday.shortLabel).join(', ');
}
