import { useFormikContext } from 'formik';
import { useEffect } from 'react';

import type { AttendanceDayDetail } from '@/api/schema.gen';
import { DayFigures } from '@/components/attendance/DayFigures';
import { formatPunchTime } from '@/components/attendance/explain-figures';
import { DIRECTION_LABELS } from '@/components/door-events/door-event-labels';
import {
  Banner,
  Card,
  SegmentedField,
  SelectField,
  TextField,
  TimeField,
  useFormField,
} from '@/components/shared';
import { formatTime } from '@/lib/format-time';

import { toPunchChange, type CorrectionFormValues } from './correction-form';
import { DraftCorrectionEffect } from './CorrectionEffectCard';

const DIRECTION_OPTIONS = Object.entries(DIRECTION_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const ACTION_OPTIONS = [
  { value: 'add', label: 'Missing' },
  { value: 'change', label: 'Wrong' },
  { value: 'remove', label: 'Extra' },
];
const ACTION_HINTS = {
  add: 'Adds a punch that was never recorded.',
  change: "Replaces a punch's time or direction.",
  remove: 'Stops a punch from counting.',
};

export function CorrectionFields({
  detail: { day, duty, punches },
}: {
  detail: AttendanceDayDetail;
}) {
  const { values, setValues, setStatus } = useFormikContext<CorrectionFormValues>();
  const timeError = useFormField('time').error;
  const countedPunches = punches.filter((punch) => !punch.ignoredReason);
  const change = toPunchChange(values);
  const isComplete = !Object.values(change).includes('');
  const replacedPunch = countedPunches.find(({ id }) => id === change.replacedPunchId);
  const suggestedTimestamp =
    replacedPunch?.at ?? (values.direction === 'in' ? duty?.start : duty?.end);
  const formatAt = (at: string) => formatPunchTime(at, day.date);

  // The server's refusal shows under the time, but depends on these fields too.
  useEffect(
    () => setStatus(undefined),
    [values.action, values.direction, values.replacedPunchId, setStatus],
  );

  const selectPunch = (punchId: string | null) => {
    const punch = countedPunches.find(({ id }) => id === punchId);
    if (punch) void setValues({ ...values, replacedPunchId: punch.id, direction: punch.direction });
  };

  return (
    <>
      {countedPunches.length > 0 && (
        <>
          <Card paddingVertical="sm">
            <DayFigures day={day} />
          </Card>
          <SegmentedField
            name="action"
            label="The punch is"
            hint={ACTION_HINTS[values.action]}
            options={ACTION_OPTIONS}
          />
        </>
      )}
      {values.action !== 'add' && (
        <SelectField
          name="replacedPunchId"
          label="Punch"
          placeholder="Choose a punch"
          options={countedPunches.map((punch) => ({
            value: punch.id,
            label: `${DIRECTION_LABELS[punch.direction]} ${formatAt(punch.at)}`,
            description: punch.doorName ?? 'From a correction',
          }))}
          onChange={selectPunch}
        />
      )}
      {values.action !== 'remove' && (
        <>
          <DirectionField />
          <TimeField
            name="time"
            label="Time"
            initialTime={suggestedTimestamp && formatTime(suggestedTimestamp)}
            hint={duty && `The shift was ${formatAt(duty.start)} to ${formatAt(duty.end)}.`}
          />
        </>
      )}
      {isComplete && !timeError && (
        <DraftCorrectionEffect personId={day.personId} date={day.date} {...change} />
      )}
      <ReasonField />
    </>
  );
}

/** The fields for a day whose punches are unknown, to which a punch can only be added. */
export function OfflineCorrectionFields() {
  return (
    <>
      <Banner
        tone="neutral"
        icon="cloud-offline"
        message="You're offline, so you can only add a missing punch. It is sent when you reconnect."
      />
      <DirectionField />
      <TimeField name="time" label="Time" />
      <ReasonField />
    </>
  );
}

function DirectionField() {
  return <SegmentedField name="direction" label="Direction" options={DIRECTION_OPTIONS} />;
}

function ReasonField() {
  return (
    <TextField
      name="reason"
      label="Reason"
      placeholder="What happened?"
      multiline
      maxLength={500}
    />
  );
}
