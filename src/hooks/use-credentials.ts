import { randomUUID } from 'expo-crypto';

import {
  changeCredentialStatus,
  enrolCredential,
  generatePin,
  type CredentialAction,
} from '@/api/credentials';
import type { CredentialKind, Person, PersonCredential } from '@/api/schema.gen';
import { CREDENTIAL_NOUNS } from '@/lib/credential-labels';

import { usePendingRows } from './use-pending-writes';
import { useProfile } from './use-session';
import { useOnlineWrite, useQueuedWrite } from './use-write';

/** The kinds whose value is typed or read. The server generates a PIN's. */
export type ValueKind = Exclude<CredentialKind, 'pin'>;

const NO_CREDENTIALS: PersonCredential[] = [];

const ACTION_LABELS: Record<CredentialAction, string> = {
  suspend: 'Suspend',
  reactivate: 'Reactivate',
  revoke: 'Revoke',
};

/** Returns a person's credentials, with those whose enrolment is queued first. */
export function usePersonCredentials(person: Person) {
  return usePendingRows(
    'PersonCredential',
    person.credentials ?? NO_CREDENTIALS,
    (credential) => credential.personId === person.id,
  );
}

export function useEnrolCredential() {
  const issuedAt = useProfile().organisation.currentTime;
  return useQueuedWrite((person: Person, kind: ValueKind, value: string) => {
    const input = { id: randomUUID(), kind, value };
    return {
      request: enrolCredential(person.id, input),
      topics: ['people'],
      label: `Give ${CREDENTIAL_NOUNS[kind]} ${value} to ${person.fullName}`,
      entityId: input.id,
      parentId: person.id,
      queuedWarning: `The ${CREDENTIAL_NOUNS[kind]} won't work until this is sent.`,
      row: {
        type: 'PersonCredential',
        data: { ...input, personId: person.id, status: 'active', issuedAt },
      },
    };
  });
}

export const useGeneratePin = () => useOnlineWrite(['people'], generatePin);

/** The write has no `row`, so screens keep showing the status that the doors still apply. */
export function useChangeCredentialStatus() {
  return useQueuedWrite(
    (person: Person, credential: PersonCredential, action: CredentialAction) => {
      const noun = CREDENTIAL_NOUNS[credential.kind];
      return {
        request: changeCredentialStatus(credential.id, action),
        topics: ['people'],
        label: `${ACTION_LABELS[action]} the ${noun} of ${person.fullName}`,
        entityId: credential.id,
        parentId: person.id,
        tagLabel: `${ACTION_LABELS[action]} queued`,
        queuedWarning:
          credential.status === 'active'
            ? `The ${noun} still works until this is sent.`
            : `The ${noun} stays suspended until this is sent.`,
      };
    },
  );
}
