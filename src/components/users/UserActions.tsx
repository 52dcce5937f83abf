import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PasswordLink, User } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { ConfirmSheet, MenuGroup, MenuRow, useSheet } from '@/components/shared';
import { useSessionUser } from '@/hooks/use-session';
import { useDeactivateUser, useIssuePasswordLink, useReactivateUser } from '@/hooks/use-users';

import { PasswordLinkSheet } from './PasswordLinkSheet';

/** What an admin does with a user besides editing: links, history and deactivation. */
export function UserActions({ user }: { user: User }) {
  const navigation = useNavigation();
  const isOwnAccount = useSessionUser().id === user.id;
  const issueLink = useIssuePasswordLink();
  const deactivateUser = useDeactivateUser();
  const reactivateUser = useReactivateUser();
  const linkSheet = useSheet();
  const deactivateSheet = useSheet();
  const reactivateSheet = useSheet();
  const [link, setLink] = useState<PasswordLink>();
  const isDeactivated = user.status === 'deactivated';
  const linkLabel = user.status === 'invited' ? 'Send a new invitation' : 'Send a reset link';

  const openHistory = () =>
    navigation.navigate('AuditLog', { entityId: user.id, entityName: user.displayName });

  return (
    <>
      <MenuGroup title="Manage">
        {!isDeactivated && <MenuRow icon="key" label={linkLabel} onPress={linkSheet.open} />}
        <MenuRow
          icon="document-text"
          tone="violet"
          label="History of changes"
          onPress={openHistory}
        />
        {isDeactivated ? (
          <MenuRow
            icon="person-add"
            tone="success"
            label="Reactivate"
            onPress={reactivateSheet.open}
          />
        ) : (
          <MenuRow
            icon="person-remove"
            label="Deactivate"
            isDestructive
            onPress={deactivateSheet.open}
          />
        )}
      </MenuGroup>
      <ConfirmSheet
        {...linkSheet.props}
        icon="key"
        title={`${linkLabel}?`}
        message={`The link is for ${user.email}. Any earlier link stops working.`}
        confirmLabel="Create link"
        onConfirm={async () => setLink(await issueLink.submit(user.id))}
      />
      <ConfirmSheet
        {...deactivateSheet.props}
        icon="person-remove"
        title={isOwnAccount ? 'Deactivate yourself?' : 'Deactivate this user?'}
        message={
          isOwnAccount
            ? 'You will be signed out, and only another administrator can let you back in.'
            : `${user.displayName} will be signed out on every phone. Their door access doesn't change.`
        }
        confirmLabel="Deactivate"
        isDestructive
        onConfirm={async () =>
          showWriteToast(await deactivateUser.submit(user), 'User deactivated')
        }
      />
      <ConfirmSheet
        {...reactivateSheet.props}
        icon="person-add"
        title="Reactivate this user?"
        message={`${user.displayName} gets their role and sites back.`}
        confirmLabel="Reactivate"
        onConfirm={async () =>
          showWriteToast(await reactivateUser.submit(user), 'User reactivated')
        }
      />
      {link && <PasswordLinkSheet user={user} link={link} onClose={() => setLink(undefined)} />}
    </>
  );
}
