import { useState } from 'react';

import { Button, Sheet, type SheetProps } from '@/components/shared';
import { getMonthPart } from '@/lib/calendar';

import { MonthCalendar } from './MonthCalendar';

interface DatePickerProps {
  value: string;
  today: string;
  onSelect: (date: string) => void;
}

function DatePicker({ value, today, onSelect }: DatePickerProps) {
  const [month, setMonth] = useState(getMonthPart(value));
  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        today={today}
        selectedDate={value}
        onSelectDate={onSelect}
      />
      <Button label="Today" variant="secondary" onPress={() => onSelect(today)} />
    </>
  );
}

export function CalendarSheet({
  isOpen,
  onClose,
  onSelect,
  ...dates
}: DatePickerProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const selectAndClose = (date: string) => {
    onSelect(date);
    onClose();
  };
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Go to a date">
      <DatePicker {...dates} onSelect={selectAndClose} />
    </Sheet>
  );
}
