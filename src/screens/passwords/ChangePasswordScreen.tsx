import { object, string } from 'yup';

import { NEW_PASSWORD_HINT, newPasswordSchema } from '@/components/passwords/password-rules';
import { Banner, FormScreen, showToast, TextField } from '@/components/shared';
import { useChangePassword } from '@/hooks/use-passwords';
import type { ScreenProps } from '@/navigation/types';

const changePasswordSchema = object({
  currentPassword: string().required('Enter your current password.'),
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const changePassword = useChangePassword();

  return (
    <FormScreen
      title="Change password"
      submitLabel="Save password"
      initialValues={{ currentPassword: '', newPassword: '' }}
      validationSchema={changePasswordSchema}
      onSubmit={async (values) => {
        await changePassword.submit(values);
        showToast({ title: 'Password changed' });
        navigation.goBack();
      }}
    >
      <TextField name="currentPassword" label="Current password" kind="password" />
      <TextField
        name="newPassword"
        label="New password"
        kind="newPassword"
        hint={NEW_PASSWORD_HINT}
        shouldSubmitOnReturn
      />
      <Banner tone="info" message="You stay signed in here. Your other phones are signed out." />
    </FormScreen>
  );
}
