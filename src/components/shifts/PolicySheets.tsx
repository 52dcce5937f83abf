import { number, object } from 'yup';

import type { Policy, WorkedTimeMethod } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import {
  Box,
  FormSheet,
  NumberField,
  OptionRow,
  SwitchField,
  type Option,
  type SheetProps,
} from '@/components/shared';
import { useUpdatePolicy } from '@/hooks/use-policy';

export const WORKED_TIME_OPTIONS: Option<WorkedTimeMethod>[] = [
  {
    value: 'firstInLastOut',
    label: 'First in to last out',
    description: 'Breaks outside count as worked time.',
  },
  { value: 'pairs', label: 'Each in to its out', description: 'Only the time inside counts.' },
];

const DEFAULT_RESET_HOURS = 12;
const RESET_HOURS_MESSAGE = 'Enter 1 to 168 hours.';

const resetSchema = object({
  hours: number()
    .nullable()
    .when('isEnabled', {
      is: true,
      then: (hours) =>
        hours
          .required(RESET_HOURS_MESSAGE)
          .min(1, RESET_HOURS_MESSAGE)
          .max(168, RESET_HOURS_MESSAGE),
    }),
});

interface PolicySheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  policy: Policy;
}

function useSavePolicy(policy: Policy) {
  const updatePolicy = useUpdatePolicy();
  return async (changes: Partial<Policy>) =>
    showWriteToast(await updatePolicy.submit({ ...policy, ...changes }), 'Policy saved');
}

export function WorkedTimeSheet({ policy, ...sheetProps }: PolicySheetProps) {
  return (
    <FormSheet
      {...sheetProps}
      title="Worked time"
      subtitle="A change applies from today. Earlier days stay as they are."
      submitLabel="Save"
      initialValues={{ workedTimeMethod: policy.workedTimeMethod }}
      onSubmit={useSavePolicy(policy)}
    >
      {({ values, setFieldValue }) => (
        <Box role="radiogroup" aria-label="Worked time" gap="s">
          {WORKED_TIME_OPTIONS.map((option) => (
            <OptionRow
              key={option.value}
              {...option}
              role="radio"
              isSelected={option.value === values.workedTimeMethod}
              onPress={() => setFieldValue('workedTimeMethod', option.value)}
            />
          ))}
        </Box>
      )}
    </FormSheet>
  );
}

export function AntiPassbackResetSheet({ policy, ...sheetProps }: PolicySheetProps) {
  const savePolicy = useSavePolicy(policy);
  return (
    <FormSheet
      {...sheetProps}
      title="Anti-passback reset"
      submitLabel="Save"
      initialValues={{
        isEnabled: policy.antiPassbackResetHours !== undefined,
        hours: policy.antiPassbackResetHours ?? DEFAULT_RESET_HOURS,
      }}
      validationSchema={resetSchema}
      onSubmit={({ isEnabled, hours }) =>
        savePolicy({ antiPassbackResetHours: isEnabled ? hours : undefined })
      }
    >
      {({ values }) => (
        <>
          <SwitchField
            name="isEnabled"
            label="Reset after a set time"
            description="Lets someone who left without badging out come back in."
          />
          {values.isEnabled && (
            <NumberField name="hours" label="Time since their last swipe" unit="hours" />
          )}
        </>
      )}
    </FormSheet>
  );
}
