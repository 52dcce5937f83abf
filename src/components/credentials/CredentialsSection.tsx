import { useState } from 'react';

import type { Person, PersonCredential } from '@/api/schema.gen';
import { UnsavedRows } from '@/components/offline/UnsavedRow';
import { ActionCard, Banner, Section, useSheet } from '@/components/shared';
import { usePersonCredentials } from '@/hooks/use-credentials';
import { useRole } from '@/hooks/use-session';

import { AddCredentialSheets } from './AddCredentialSheets';
import { listAllowedActions } from './allowed-actions';
import { CredentialActions } from './CredentialActions';
import { CredentialRow } from './CredentialRow';

/** A person's credentials, with what the user's role may do to them. */
export function CredentialsSection({ person }: { person: Person }) {
  const role = useRole();
  const { items: credentials, unsavedRows } = usePersonCredentials(person);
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
      <UnsavedRows
        rows={unsavedRows}
        renderRow={(credential) => <CredentialRow credential={credential} />}
      />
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
