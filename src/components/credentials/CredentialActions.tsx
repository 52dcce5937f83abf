import { useState } from 'react';

import type { CredentialAction } from '@/api/credentials';
import type { Person, PersonCredential } from '@/api/schema.gen';
import { TerminalsNotice } from '@/components/devices/TerminalsNotice';
import { showWriteToast } from '@/components/offline/write-toasts';
import { ActionSheet, ConfirmSheet, type IconName, type SheetProps } from '@/components/shared';
import { useChangeCredentialStatus } from '@/hooks/use-credentials';
import { useRole } from '@/hooks/use-session';
import {
  CREDENTIAL_KIND_LABELS,
  CREDENTIAL_NOUNS,
  formatCredential,
} from '@/lib/credential-labels';

import { listAllowedActions } from './allowed-actions';

interface ActionWording {
  label: string;
  icon: IconName;
  description: string;
  consequence: string;
  outcome: string;
}

const ACTION_WORDING: Record<CredentialAction, ActionWording> = {
  suspend: {
    label: 'Suspend',
    icon: 'pause-circle',
    description: 'Stop it until it is reactivated',
    consequence: 'Doors refuse it until an administrator reactivates it.',
    outcome: 'suspended',
  },
  reactivate: {
    label: 'Reactivate',
    icon: 'play-circle',
    description: 'Let it open doors again',
    consequence: 'It opens the doors of their access group again.',
    outcome: 'reactivated',
  },
  revoke: {
    label: 'Revoke',
    icon: 'close-circle',
    description: 'Stop it for good',
    consequence: "Doors refuse it from the next attempt. This can't be undone.",
    outcome: 'revoked',
  },
};

interface CredentialActionsProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  person: Person;
  credential: PersonCredential;
}

/** The menu of what the user may do with a credential, and the confirmation that follows it. */
export function CredentialActions({ person, credential, ...menuProps }: CredentialActionsProps) {
  const role = useRole();
  const changeStatus = useChangeCredentialStatus();
  const [chosenAction, setChosenAction] = useState<CredentialAction>();
  const noun = CREDENTIAL_NOUNS[credential.kind];

  const applyAction = async (action: CredentialAction) => {
    const result = await changeStatus.submit(person, credential, action);
    showWriteToast(
      result,
      `${CREDENTIAL_KIND_LABELS[credential.kind]} ${ACTION_WORDING[action].outcome}`,
    );
  };

  return (
    <>
      <ActionSheet
        {...menuProps}
        title={formatCredential(credential)}
        subtitle={person.fullName}
        actions={listAllowedActions(credential.status, role).map((action) => {
          const { label, icon, description } = ACTION_WORDING[action];
          return {
            label,
            icon,
            description,
            isDestructive: action === 'revoke',
            onPress: () => setChosenAction(action),
          };
        })}
      />
      {chosenAction && (
        <ConfirmSheet
          isOpen
          onClose={() => setChosenAction(undefined)}
          icon={ACTION_WORDING[chosenAction].icon}
          title={`${ACTION_WORDING[chosenAction].label} this ${noun}?`}
          message={ACTION_WORDING[chosenAction].consequence}
          confirmLabel={`${ACTION_WORDING[chosenAction].label} ${noun}`}
          isDestructive={chosenAction === 'revoke'}
          onConfirm={() => applyAction(chosenAction)}
        >
          {chosenAction !== 'reactivate' && (
            <TerminalsNotice personId={person.id} credentialKind={credential.kind} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
