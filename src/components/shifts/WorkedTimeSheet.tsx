import type { Policy, WorkedTimeMethod } from '@/api/schema.gen';
import { Box, FormSheet, OptionRow, type Option, type SheetProps } from '@/components/shared';

import { useSavePolicy } from './use-save-policy';

export const WORKED_TIME_OPTIONS: Option<WorkedTimeMethod>[] = [
  {
    value: 'firstInLastOut',
    label: 'First in to last out',
    description: 'Breaks outside count as worked time.',
  },
  { value: 'pairs', label: 'Each in to its out', description: 'Only the time inside counts.' },
];

interface WorkedTimeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  policy: Policy;
}

export function WorkedTimeSheet({ policy, ...sheetProps }: WorkedTimeSheetProps) {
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
