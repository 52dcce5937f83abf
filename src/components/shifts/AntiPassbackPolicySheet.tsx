import { number, object } from 'yup';

import type { Policy } from '@/api/schema.gen';
import { FormSheet, NumberField, SwitchField, type SheetProps } from '@/components/shared';

import { useSavePolicy } from './use-save-policy';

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

interface AntiPassbackPolicySheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  policy: Policy;
}

export function AntiPassbackPolicySheet({ policy, ...sheetProps }: AntiPassbackPolicySheetProps) {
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
            description="Lets someone who left without swiping out come back in."
          />
          {values.isEnabled && (
            <NumberField name="hours" label="Time since their last swipe" unit="hours" />
          )}
        </>
      )}
    </FormSheet>
  );
}
