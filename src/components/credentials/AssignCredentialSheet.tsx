import { getErrorMessage } from '@/api/api-error';
import type { Person } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { PersonPickerSheet } from '@/components/people/PersonPickerSheet';
import { showToast, type SheetProps } from '@/components/shared';
import { useEnrolCredential, type ValueKind } from '@/hooks/use-credentials';
import { CREDENTIAL_KIND_LABELS, formatCredential } from '@/lib/credential-labels';

interface AssignCredentialSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  kind: ValueKind;
  value: string;
}

/** Gives a credential that a reader reported as unknown to the person who is chosen. */
export function AssignCredentialSheet({ kind, value, ...sheetProps }: AssignCredentialSheetProps) {
  const enrolCredential = useEnrolCredential();

  const assignCredential = async (person: Person) => {
    try {
      const result = await enrolCredential.submit(person, kind, value);
      showWriteToast(result, `${CREDENTIAL_KIND_LABELS[kind]} assigned to ${person.fullName}`);
    } catch (error) {
      showToast({ tone: 'danger', title: 'Not assigned', message: getErrorMessage(error) });
    }
  };

  return (
    <PersonPickerSheet
      {...sheetProps}
      title="Assign to a person"
      subtitle={formatCredential({ kind, value })}
      onSelect={assignCredential}
    />
  );
}
