import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { number, object, string } from 'yup';

import type { LeaveType } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { FormSheet, NumberField, TextField } from '@/components/shared';
import { useSaveLeaveType } from '@/hooks/use-leave-types';

const leaveTypeSchema = object({
  name: string().trim().required('Enter a name.'),
  yearlyQuota: number()
    .required('Enter the number of days.')
    .max(366, 'A year has at most 366 days.')
    .test('half-days', 'Use whole or half days.', (days) => Number.isInteger((days ?? 0) * 2)),
});

interface LeaveTypeSheetProps {
  /** Undefined for a new type. */
  leaveType?: LeaveType;
  onClose: () => void;
}

export function LeaveTypeSheet({ leaveType, onClose }: LeaveTypeSheetProps) {
  const saveLeaveType = useSaveLeaveType();
  const [newId] = useState(randomUUID);

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={leaveType ? 'Edit leave type' : 'New leave type'}
      submitLabel={leaveType ? 'Save changes' : 'Add leave type'}
      initialValues={{ name: leaveType?.name ?? '', yearlyQuota: leaveType?.yearlyQuota ?? null }}
      validationSchema={leaveTypeSchema}
      onSubmit={async (values) => {
        const record = { id: newId, version: 1, ...leaveType, ...leaveTypeSchema.cast(values) };
        showWriteToast(await saveLeaveType.submit(record, !leaveType), 'Leave type saved');
      }}
    >
      <TextField name="name" label="Name" placeholder="Annual, Sick, Unpaid…" maxLength={60} />
      <NumberField
        name="yearlyQuota"
        label="Yearly quota"
        unit="days"
        isDecimal
        hint={
          leaveType
            ? 'A change applies to everyone at once, and cancels no leave.'
            : 'For each person, from January to December.'
        }
      />
    </FormSheet>
  );
}
