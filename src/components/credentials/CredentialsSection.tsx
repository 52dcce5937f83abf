import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Person, PersonCredential } from '@/api/schema.gen';
import { ActionCard, Banner, Section, useSheet } from '@/components/shared';
import { usePersonCredentials } from '@/hooks/use-credentials';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import { useRole } from '@/hooks/use-session';

import { AddCredentialSheets } from './AddCredentialSheets';
import { listAllowedActions } from './allowed-actions';
import { CredentialActions } from './CredentialActions';
import { CredentialRow } from './CredentialRow';

/** A person's credentials, with what the user's role may do to them. */
export function CredentialsSection({ person }: { person: Person }) {
  const role = useRole();
  const credentials = usePersonCredentials(person);
  const addMenu = useSheet();
  const actionMenu = useSheet();
  const [selectedId, setSelectedId] = useState<string>();

  const canEnrol = role === 'admin';
  const currentCredentials = credentials.filter(({ status }) => status !== 'revoked');
  const revokedCredentials = credentials.filter(({ status }) => status === 'revoked');
  const hasCurrent = currentCredentials.length > 0;
  const selectedCredential = credentials.find(({ id }) => id === selectedId);

  const openActions = (credential: PersonCredential) => {
    setSelectedId(credential.id);
    actionMenu.open();
  };

  return (
    <Section
      title="Credentials"
      action={canEnrol && hasCurrent ? { label: 'Add', onPress: addMenu.open } : undefined}
    >
      <FailedEnrolments personId={person.id} credentials={credentials} />
      {!hasCurrent && canEnrol && (
        <ActionCard
          icon="card-outline"
          title="Add a credential"
          subtitle="A card, a biometric or a PIN"
          onPress={addMenu.open}
        />
      )}
      {!hasCurrent && !canEnrol && (
        <Banner
          tone="neutral"
          icon="card-outline"
          message="No card, biometric or PIN. An administrator can add one."
        />
      )}
      {[...currentCredentials, ...revokedCredentials].map((credential) => (
        <CredentialRow
          key={credential.id}
          credential={credential}
          onPress={
            listAllowedActions(credential.status, role).length > 0
              ? () => openActions(credential)
              : undefined
          }
        />
      ))}
      <AddCredentialSheets {...addMenu.props} person={person} />
      {selectedCredential && (
        <CredentialActions {...actionMenu.props} person={person} credential={selectedCredential} />
      )}
    </Section>
  );
}

/** A queued enrolment that failed has no row on which its state could show. */
function FailedEnrolments({
  personId,
  credentials,
}: {
  personId: string;
  credentials: PersonCredential[];
}) {
  const navigation = useNavigation();
  const failedWrites = usePendingWrites(
    (write) =>
      write.parentId === personId &&
      write.row?.type === 'PersonCredential' &&
      !credentials.some(({ id }) => id === write.entityId),
  );
  return failedWrites.map((write) => (
    <Banner
      key={write.id}
      tone="danger"
      title={`Not saved: ${write.label}`}
      message={write.errorMessage}
      action={{ label: 'Review', onPress: () => navigation.navigate('PendingWrites') }}
    />
  ));
}
