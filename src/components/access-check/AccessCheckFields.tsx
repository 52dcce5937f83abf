import { useState } from 'react';

import type { QueryOf } from '@/api/request';
import { DoorPickerSheet } from '@/components/doors/DoorPickerSheet';
import type { PersonChoice } from '@/components/people/person-option';
import { PersonInput } from '@/components/people/PersonField';
import {
  ChipRow,
  FilterChip,
  PickerChip,
  PickerField,
  SegmentedControl,
  useSheet,
} from '@/components/shared';
import { useDoorNames } from '@/hooks/use-doors';
import { useNow } from '@/hooks/use-now';
import { usePerson } from '@/hooks/use-people';
import { useSiteTimestamp } from '@/hooks/use-selected-site';
import { formatDate, formatTime } from '@/lib/format-time';
import { getDatePart } from '@/lib/site-time';
import { useDeviceServices } from '@/services/context';

export type AccessQuestion = Partial<QueryOf<'/access-check'>>;

const DIRECTION_OPTIONS = [
  { value: 'in', label: 'Going in' },
  { value: 'out', label: 'Going out' },
] as const;

interface AccessCheckFieldsProps {
  question: AccessQuestion;
  onChange: (changes: AccessQuestion) => void;
}

/** Who, at which door, in which direction and when. */
export function AccessCheckFields({ question, onChange }: AccessCheckFieldsProps) {
  const [pickedPerson, setPickedPerson] = useState<PersonChoice | null>();
  const linkedPerson = usePerson(pickedPerson ? undefined : question.personId).data;
  const door = useDoorNames().items.find(({ id }) => id === question.doorId);
  const doorSheet = useSheet();

  const pickPerson = (person: PersonChoice | null) => {
    setPickedPerson(person);
    onChange({ personId: person?.id });
  };

  return (
    <>
      <PersonInput
        label="Person"
        filter={{}}
        value={pickedPerson ?? linkedPerson}
        onChange={pickPerson}
      />
      <PickerField
        label="Door"
        placeholder="Choose a door"
        value={door?.name}
        onPress={doorSheet.open}
      />
      <DoorPickerSheet
        {...doorSheet.props}
        value={question.doorId}
        onSelect={({ id }) => onChange({ doorId: id })}
      />
      <SegmentedControl
        options={DIRECTION_OPTIONS}
        value={question.direction ?? 'in'}
        onChange={(direction) => onChange({ direction })}
      />
      <TimeChips question={question} onChange={onChange} />
    </>
  );
}

function TimeChips({ question: { date, time }, onChange }: AccessCheckFieldsProps) {
  const { DateTimePicker } = useDeviceServices();
  const siteNow = useSiteTimestamp(useNow());
  const datePicker = useSheet();
  const timePicker = useSheet();
  return (
    <>
      <ChipRow>
        <FilterChip
          label="Right now"
          isSelected={!date && !time}
          onPress={() => onChange({ date: undefined, time: undefined })}
        />
        <PickerChip
          label="Day"
          icon="calendar-outline"
          value={date && formatDate(date)}
          onPress={datePicker.open}
        />
        <PickerChip label="Time" icon="time-outline" value={time} onPress={timePicker.open} />
      </ChipRow>
      <DateTimePicker
        {...datePicker.props}
        mode="date"
        title="Day"
        value={date ?? getDatePart(siteNow)}
        onConfirm={(value) => onChange({ date: value })}
      />
      <DateTimePicker
        {...timePicker.props}
        mode="time"
        title="Time"
        value={time ?? formatTime(siteNow)}
        onConfirm={(value) => onChange({ time: value })}
      />
    </>
  );
}
