import { useNavigation } from '@react-navigation/native';

import type { User } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { WriteStatusTag } from '@/components/offline/WriteStatusTag';
import { FormLoader, FormScreen } from '@/components/shared';
import { NewUserForm } from '@/components/users/NewUserForm';
import {
  toUserFields,
  toUserFormValues,
  userSchema,
  type UserFormValues,
} from '@/components/users/user-form';
import { UserActions } from '@/components/users/UserActions';
import { UserFields } from '@/components/users/UserFields';
import { UserStatusBanner } from '@/components/users/UserStatusBanner';
import { usePerson } from '@/hooks/use-people';
import { useUpdateUser, useUser } from '@/hooks/use-users';
import type { ScreenProps } from '@/navigation/types';

export function UserEditorScreen({ route }: ScreenProps<'UserEditor'>) {
  const { userId, personId } = route.params ?? {};
  if (userId) return <ExistingUserForm userId={userId} />;
  return personId ? <LinkedUserForm personId={personId} /> : <NewUserForm />;
}

function LinkedUserForm({ personId }: { personId: string }) {
  return (
    <FormLoader title="New user" query={usePerson(personId)}>
      {(person) => <NewUserForm person={person} />}
    </FormLoader>
  );
}

function ExistingUserForm({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const query = useUser(userId);
  const updateUser = useUpdateUser();

  const saveUser = async (user: User, values: UserFormValues) => {
    const fields = toUserFields(values);
    const result = await updateUser.submit(user, fields, values.personId?.fullName);
    const needsNewInvitation = user.status === 'invited' && fields.email !== user.email;
    showWriteToast(result, needsNewInvitation ? 'Saved. Now send a new invitation.' : 'User saved');
    if (!needsNewInvitation) navigation.goBack();
  };

  return (
    <FormLoader title="Edit user" query={query}>
      {(user) => (
        <FormScreen
          title="Edit user"
          submitLabel="Save changes"
          initialValues={toUserFormValues(user)}
          validationSchema={userSchema}
          onSubmit={(values) => saveUser(user, values)}
        >
          <WriteStatusTag entityId={userId} />
          {/* The status follows refetches, while an edited form keeps the record that it loaded. */}
          <UserStatusBanner user={query.data ?? user} />
          <UserFields />
          <UserActions user={query.data ?? user} />
        </FormScreen>
      )}
    </FormLoader>
  );
}
