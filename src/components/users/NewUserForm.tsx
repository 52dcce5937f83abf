import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { string } from 'yup';

import type { Person, User } from '@/api/schema.gen';
import { NEW_PASSWORD_HINT, newPasswordSchema } from '@/components/passwords/password-rules';
import { Banner, FormScreen, showToast, SwitchField, TextField } from '@/components/shared';
import { useIsOnline } from '@/hooks/use-connection';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useCreateUser } from '@/hooks/use-users';

import { PasswordLinkSheet } from './PasswordLinkSheet';
import { toUserFields, userSchema, type UserFormValues } from './user-form';
import { UserFields } from './UserFields';

interface NewUserValues extends UserFormValues {
  shouldInvite: boolean;
  password: string;
}

const newUserSchema = userSchema.shape({
  password: string().when('shouldInvite', { is: false, then: () => newPasswordSchema }),
});

/** The whole screen that adds a user and then offers their invitation for sharing. */
export function NewUserForm({ person }: { person?: Person }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const selectedSite = useSelectedSite();
  const siteId = person?.siteId ?? selectedSite?.id;
  const createUser = useCreateUser();
  const [invitedUser, setInvitedUser] = useState<User>();
  const initialValues: NewUserValues = {
    displayName: person?.fullName ?? '',
    email: person?.email ?? '',
    phone: '',
    role: 'host',
    siteIds: siteId ? [siteId] : [],
    personId: person ? { id: person.id, fullName: person.fullName } : null,
    shouldInvite: true,
    password: '',
  };

  const closeScreen = () => {
    setInvitedUser(undefined);
    navigation.goBack();
  };

  const addUser = async (values: NewUserValues) => {
    const password = values.shouldInvite ? undefined : values.password;
    const user = await createUser.submit({ ...toUserFields(values), password });
    if (user.invitation) return setInvitedUser(user);
    showToast({ title: 'User added' });
    closeScreen();
  };

  return (
    <FormScreen
      title="New user"
      submitLabel="Add user"
      initialValues={initialValues}
      validationSchema={newUserSchema}
      onSubmit={addUser}
    >
      {({ values }) => (
        <>
          {!isOnline && (
            <Banner
              icon="cloud-offline-outline"
              title="You're offline"
              message="Adding a user needs a connection."
            />
          )}
          <UserFields initialPerson={person} />
          <SwitchField
            name="shouldInvite"
            label="Send an invitation"
            description="They choose their own password from a link."
          />
          {!values.shouldInvite && (
            <TextField
              name="password"
              label="Password"
              kind="newPassword"
              hint={NEW_PASSWORD_HINT}
            />
          )}
          {invitedUser?.invitation && (
            <PasswordLinkSheet
              user={invitedUser}
              link={invitedUser.invitation}
              onClose={closeScreen}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
