import { object, string } from 'yup';

import type { Person } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { FormSheet, TextField, type SheetProps } from '@/components/shared';
import { useEnrolCredential, type ValueKind } from '@/hooks/use-credentials';
import { CREDENTIAL_KIND_LABELS, CREDENTIAL_NOUNS } from '@/lib/credential-labels';

import { CardNumberField } from './CardNumberField';

const MAX_VALUE_LENGTH = 128;

const SCHEMAS = {
  card: object({ value: string().trim().required('Enter the card number.') }),
  biometric: object({ value: string().trim().required('Enter the template reference.') }),
};

interface EnrolValueSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  person: Person;
  kind: ValueKind;
}

/** Enrols a card or a biometric template reference. */
export function EnrolValueSheet({ person, kind, ...sheetProps }: EnrolValueSheetProps) {
  const enrolCredential = useEnrolCredential();

  const enrolValue = async ({ value }: { value: string }) => {
    const result = await enrolCredential.submit(person, kind, value.trim());
    showWriteToast(result, `${CREDENTIAL_KIND_LABELS[kind]} added`);
  };

  return (
    <FormSheet
      {...sheetProps}
      title={`Add a ${CREDENTIAL_NOUNS[kind]}`}
      subtitle={person.fullName}
      submitLabel={`Add ${CREDENTIAL_NOUNS[kind]}`}
      initialValues={{ value: '' }}
      validationSchema={SCHEMAS[kind]}
      onSubmit={enrolValue}
    >
      {kind === 'card' ? (
        <CardNumberField name="value" maxLength={MAX_VALUE_LENGTH} />
      ) : (
        <TextField
          name="value"
          label="Template reference"
          kind="code"
          hint="Enrol the finger or face on the terminal, then enter the user number it has there. The template stays on the terminal."
          maxLength={MAX_VALUE_LENGTH}
          shouldSubmitOnReturn
        />
      )}
    </FormSheet>
  );
}
