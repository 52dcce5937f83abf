import type { Person } from '@/api/schema.gen';
import { ActionSheet, useSheet, type SheetProps } from '@/components/shared';

import { CREDENTIAL_ICONS } from './credential-appearance';
import { EnrolValueSheet } from './EnrolValueSheet';
import { PinSheets } from './PinSheets';

interface AddCredentialSheetsProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  person: Person;
}

/** The choice of a kind of credential, and the sheet that enrols each. */
export function AddCredentialSheets({ person, ...menuProps }: AddCredentialSheetsProps) {
  const cardSheet = useSheet();
  const biometricSheet = useSheet();
  const pinSheet = useSheet();
  const hasPin = Boolean(
    person.credentials?.some(({ kind, status }) => kind === 'pin' && status !== 'revoked'),
  );

  return (
    <>
      <ActionSheet
        {...menuProps}
        title="Add a credential"
        subtitle={person.fullName}
        actions={[
          {
            label: 'Card',
            description: 'Type or scan its number',
            icon: CREDENTIAL_ICONS.card,
            tone: 'accent',
            onPress: cardSheet.open,
          },
          {
            label: 'Biometric',
            description: 'A finger or face on a terminal',
            icon: CREDENTIAL_ICONS.biometric,
            tone: 'violet',
            onPress: biometricSheet.open,
          },
          {
            label: 'PIN',
            description: hasPin
              ? 'Replaces their current PIN'
              : 'Generated for you, and shown once',
            icon: CREDENTIAL_ICONS.pin,
            tone: 'info',
            onPress: pinSheet.open,
          },
        ]}
      />
      <EnrolValueSheet {...cardSheet.props} person={person} kind="card" />
      <EnrolValueSheet {...biometricSheet.props} person={person} kind="biometric" />
      <PinSheets {...pinSheet.props} person={person} hasPin={hasPin} />
    </>
  );
}
