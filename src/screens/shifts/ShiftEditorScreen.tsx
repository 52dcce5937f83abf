import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Shift } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import {
  Box,
  DeleteButton,
  FieldRow,
  FormLoader,
  FormScreen,
  NumberField,
  Text,
  TextField,
  TimeField,
  WeekdaysField,
} from '@/components/shared';
import { EffectiveDateField } from '@/components/shifts/EffectiveDateField';
import { NEW_SHIFT, shiftSchema } from '@/components/shifts/shift-form';
import { findNextChangeDate } from '@/components/shifts/shift-text';
import { ShiftHistory } from '@/components/shifts/ShiftHistory';
import { useSiteToday } from '@/hooks/use-selected-site';
import {
  useCreateShift,
  useDeleteShift,
  useShift,
  useUpdateShift,
  type ShiftValues,
} from '@/hooks/use-shifts';
import { formatCount } from '@/lib/format-text';
import { formatDateWithYear, formatDuration } from '@/lib/format-time';
import { getShiftLength } from '@/lib/shift-time';
import type { ScreenProps } from '@/navigation/types';

export function ShiftEditorScreen({ route }: ScreenProps<'ShiftEditor'>) {
  const shiftId = route.params?.shiftId;
  return shiftId ? <ShiftLoader shiftId={shiftId} /> : <ShiftForm />;
}

function ShiftLoader({ shiftId }: { shiftId: string }) {
  return (
    <FormLoader title="Edit shift" query={useShift(shiftId)}>
      {(shift) => <ShiftForm key={shift.id} shift={shift} />}
    </FormLoader>
  );
}

function describeLength({ start, end }: ShiftValues): string {
  const length = formatDuration(getShiftLength(start, end));
  return end < start
    ? `${length}, ending the next day. It counts on the day that it starts.`
    : `${length} a day.`;
}

function describeEffectivePeriod(shift: Shift, effectiveFrom: string): string {
  const nextChangeDate = findNextChangeDate(shift, effectiveFrom);
  return nextChangeDate
    ? `These values last until the change on ${formatDateWithYear(nextChangeDate)}.`
    : 'Earlier days stay as they are.';
}

function ShiftForm({ shift }: { shift?: Shift }) {
  const navigation = useNavigation();
  const today = useSiteToday();
  const [newShiftId] = useState(randomUUID);
  const createShift = useCreateShift();
  const updateShift = useUpdateShift();
  const { name, start, end, graceMin, overtimeAfterMin, weekOff, version } = shift ?? NEW_SHIFT;

  return (
    <FormScreen
      title={shift ? 'Edit shift' : 'New shift'}
      subtitle={shift && formatCount(shift.personCount, 'person', 'people')}
      submitLabel={shift ? 'Save changes' : 'Add shift'}
      headerActions={shift && <DeleteShiftButton shift={shift} />}
      initialValues={{
        name,
        start,
        end,
        graceMin,
        overtimeAfterMin,
        weekOff,
        version,
        effectiveFrom: today,
      }}
      validationSchema={shiftSchema}
      onSubmit={async ({ effectiveFrom, version: editedVersion, ...fields }) => {
        const values = { ...fields, name: fields.name.trim() };
        const result = shift
          ? await updateShift.submit(shift, { ...values, effectiveFrom, version: editedVersion })
          : await createShift.submit(newShiftId, values);
        showWriteToast(result, shift ? 'Shift saved' : 'Shift added');
        navigation.goBack();
      }}
    >
      {({ values }) => (
        <>
          <TextField name="name" label="Name" placeholder="Day shift" maxLength={100} />
          <Box gap="s">
            <FieldRow>
              <TimeField name="start" label="Start" />
              <TimeField name="end" label="End" />
            </FieldRow>
            <Text variant="caption" color="textPlaceholder" marginHorizontal="xxs">
              {describeLength(values)}
            </Text>
          </Box>
          <NumberField
            name="graceMin"
            label="Grace"
            unit="minutes"
            hint="Lateness counts from this long after the start."
          />
          <NumberField
            name="overtimeAfterMin"
            label="Overtime after"
            unit="minutes"
            hint="Time beyond the shift's length that is not yet overtime."
          />
          <WeekdaysField name="weekOff" label="Week-off days" />
          {shift && (
            <>
              <EffectiveDateField hint={describeEffectivePeriod(shift, values.effectiveFrom)} />
              <ShiftHistory shift={shift} />
            </>
          )}
        </>
      )}
    </FormScreen>
  );
}

function DeleteShiftButton({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  const deleteShift = useDeleteShift();
  return (
    <DeleteButton
      label="Delete shift"
      recordName={shift.name}
      message="A shift can be deleted once nobody works it. Past days keep their figures."
      onConfirm={async () => {
        showWriteToast(await deleteShift.submit(shift), 'Shift deleted');
        navigation.goBack();
      }}
    />
  );
}
