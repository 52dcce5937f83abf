import { useFormikContext } from 'formik';
import { useEffect } from 'react';

import type { LeaveBalance } from '@/api/schema.gen';
import {
  DateField,
  DateInput,
  SegmentedField,
  SelectField,
  TextField,
  useFormField,
} from '@/components/shared';
import { useSiteToday } from '@/hooks/use-selected-site';
import { HALF_DAY_LABELS } from '@/lib/approval-items';
import { formatCount } from '@/lib/format-text';

import { toLeaveSelection, type LeaveFormValues } from './leave-form';
import { LeavePreviewCard } from './LeavePreviewCard';

const DAY_PART_OPTIONS = Object.entries({ fullDay: 'Full day', ...HALF_DAY_LABELS }).map(
  ([value, label]) => ({ value, label }),
);

const toTypeOption = ({ leaveTypeId, leaveTypeName, remainingDays, year }: LeaveBalance) => ({
  value: leaveTypeId,
  label: leaveTypeName,
  description: `${formatCount(Math.max(0, remainingDays), 'day')} left in ${year}`,
});

export function LeaveFields({
  personId,
  balances,
}: {
  personId: string;
  balances: LeaveBalance[];
}) {
  const { values, setValues, setStatus } = useFormikContext<LeaveFormValues>();
  const fromError = useFormField('from').error;
  const toError = useFormField('to').error;
  const today = useSiteToday();
  const typeOptions = balances.map(toTypeOption);
  const selectedType = typeOptions.find(({ value }) => value === values.leaveTypeId);
  const isSingleDate = values.from === values.to;
  const hasDates = values.from !== '' && values.to !== '';

  // The server's refusal shows under the last day, but depends on these fields too.
  useEffect(
    () => setStatus(undefined),
    [values.leaveTypeId, values.from, values.dayPart, setStatus],
  );

  const changeFirstDay = (from: string) =>
    setValues({ ...values, from, to: isSingleDate || values.to < from ? from : values.to });

  return (
    <>
      <SelectField
        name="leaveTypeId"
        label="Leave type"
        hint={selectedType?.description}
        options={typeOptions}
      />
      <DateInput
        label="First day"
        value={values.from}
        error={fromError}
        initialDate={today}
        onChange={changeFirstDay}
      />
      <DateField name="to" label="Last day" minimumDate={values.from} initialDate={today} />
      {hasDates && isSingleDate && (
        <SegmentedField name="dayPart" label="Part of the day" options={DAY_PART_OPTIONS} />
      )}
      {hasDates && !fromError && !toError && (
        <LeavePreviewCard personId={personId} {...toLeaveSelection(values)} />
      )}
      <TextField name="reason" label="Reason" isOptional multiline maxLength={500} />
    </>
  );
}
