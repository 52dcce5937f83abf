import { useNavigation } from '@react-navigation/native';

import type { User } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { ConfirmSheet, MenuGroup, MenuRow, Section, useSheet } from '@/components/shared';
import { useSessionUser } from '@/hooks/use-session';
import { useDeactivateUser, useReactivateUser } from '@/hooks/use-users';

import { getPasswordLinkLabel, PasswordLinkFlow } from './PasswordLinkFlow';

/** What an admin does with a user besides editing: links, history and deactivation. */
export function UserActions({ user }: { user: User }) {
  const navigation = useNavigation();
  const isOwnAccount = useSessionUser().id === user.id;
  const deactivateUser = useDeactivateUser();
  const reactivateUser = useReactivateUser();
  const linkSheet = useSheet();
  const deactivateSheet = useSheet();
  const reactivateSheet = useSheet();
  const isDeactivated = user.status === 'deactivated';

  const openHistory = () =>
    navigation.navigate('AuditLog', { entityId: user.id, entityName: user.displayName });

  return (
    <Section title="Manage">
      <MenuGroup>
        {!isDeactivated && (
          <MenuRow icon="key" label={getPasswordLinkLabel(user)} onPress={linkSheet.open} />
        )}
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
      <PasswordLinkFlow {...linkSheet.props} user={user} />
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
    </Section>
  );
}
