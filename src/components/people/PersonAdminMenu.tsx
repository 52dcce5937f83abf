import { useNavigation } from '@react-navigation/native';

import type { Person } from '@/api/schema.gen';
import { TerminalsNotice } from '@/components/devices/TerminalsNotice';
import { showWriteToast } from '@/components/offline/write-toasts';
import { Banner, ConfirmSheet, MenuGroup, MenuRow, Section, useSheet } from '@/components/shared';
import { useSetPersonActive } from '@/hooks/use-person-writes';

/** What only an administrator does with a person: their history, sign-in and deactivation. */
export function PersonAdminMenu({ person }: { person: Person }) {
  const navigation = useNavigation();
  const setPersonActive = useSetPersonActive();
  const deactivateSheet = useSheet();
  const reactivateSheet = useSheet();
  const { id, fullName, userId } = person;

  const changeActive = async (isActive: boolean) => {
    const result = await setPersonActive.submit(person, isActive);
    showWriteToast(result, isActive ? 'Person reactivated' : 'Person deactivated');
  };

  return (
    <Section title="Manage">
      <MenuGroup>
        <MenuRow
          icon="document-text"
          tone="violet"
          label="History of changes"
          onPress={() => navigation.navigate('AuditLog', { entityId: id, entityName: fullName })}
        />
        {userId && (
          <MenuRow
            icon="person-circle"
            tone="info"
            label="Sign-in and role"
            onPress={() => navigation.navigate('UserEditor', { userId })}
          />
        )}
        {!userId && person.active && (
          <MenuRow
            icon="mail"
            tone="info"
            label="Invite to Lintel"
            onPress={() => navigation.navigate('UserEditor', { personId: id })}
          />
        )}
        {person.active ? (
          <MenuRow
            icon="person-remove"
            label="Deactivate"
            isDestructive
            onPress={deactivateSheet.open}
          />
        ) : (
          <MenuRow
            icon="person-add"
            tone="success"
            label="Reactivate"
            onPress={reactivateSheet.open}
          />
        )}
      </MenuGroup>
      <ConfirmSheet
        {...deactivateSheet.props}
        icon="person-remove"
        title="Deactivate this person?"
        message={`Doors will refuse ${fullName}, and they will no longer count as absent. Their history stays.`}
        confirmLabel="Deactivate"
        isDestructive
        onConfirm={() => changeActive(false)}
      >
        <TerminalsNotice personId={id} />
        {userId && (
          <Banner
            tone="info"
            message="Their sign-in to Lintel ends too. You can restore it later in Users and roles."
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        {...reactivateSheet.props}
        icon="person-add"
        title="Reactivate this person?"
        message={`The active credentials of ${fullName} will open doors again.`}
        confirmLabel="Reactivate"
        onConfirm={() => changeActive(true)}
      />
    </Section>
  );
}
