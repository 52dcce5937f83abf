import { useNavigation } from '@react-navigation/native';
import { object } from 'yup';

import type { PasswordTokenAccount } from '@/api/schema.gen';
import { Banner, FormScreen, Hero, showToast, TextField } from '@/components/shared';
import { useSetPassword } from '@/hooks/use-passwords';
import { useSessionManager } from '@/hooks/use-session';
import { useSessionStore } from '@/store/session';

import { NEW_PASSWORD_HINT, newPasswordSchema } from './password-rules';

const setPasswordSchema = object({ password: newPasswordSchema });

interface SetPasswordFormProps {
  token: string;
  account: PasswordTokenAccount;
}

/** The screen that sets the password of a valid link's account, and then signs in to it. */
export function SetPasswordForm({ token, account }: SetPasswordFormProps) {
  const navigation = useNavigation();
  const session = useSessionManager();
  const setPassword = useSetPassword();
  const signedInEmail = useSessionStore(({ status, profile }) =>
    status === 'signedIn' ? profile?.user.email : undefined,
  );
  const { email, isInvitation, organisationName } = account;

  const saveAndSignIn = async ({ password }: { password: string }) => {
    await setPassword.submit({ token, password });
    try {
      await session.signIn({ email, password });
    } catch {
      // The token is used, so submitting this form again could only fail.
      showToast({ title: 'Password saved', message: 'Sign in with it to continue.' });
      navigation.goBack();
    }
  };

  return (
    <FormScreen
      title="Choose a password"
      submitLabel="Save and sign in"
      initialValues={{ email, password: '' }}
      validationSchema={setPasswordSchema}
      onSubmit={saveAndSignIn}
    >
      <Hero
        icon="key"
        title={isInvitation ? `Join ${organisationName}` : 'Reset your password'}
        subtitle={
          isInvitation
            ? `Welcome, ${account.displayName}. A password is all you need.`
            : 'This signs you out on your other phones.'
        }
      />
      {signedInEmail && signedInEmail !== email && (
        <Banner message={`${signedInEmail} will be signed out on this phone.`} />
      )}
      {/* Password managers save the new password under this field's value. */}
      <TextField name="email" label="E-mail" kind="email" autoComplete="username" readOnly />
      <TextField
        name="password"
        label="New password"
        kind="newPassword"
        hint={NEW_PASSWORD_HINT}
        shouldSubmitOnReturn
      />
    </FormScreen>
  );
}
