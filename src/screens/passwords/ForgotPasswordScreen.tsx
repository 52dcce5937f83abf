import { useState } from 'react';
import { object } from 'yup';

import {
  Banner,
  Box,
  Button,
  Form,
  FormError,
  Hero,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
  TextField,
  useSheet,
} from '@/components/shared';
import { ServerSheet } from '@/components/sign-in/ServerSheet';
import { useRequestPasswordReset } from '@/hooks/use-passwords';
import { useServerUrl } from '@/hooks/use-session';
import { emailSchema } from '@/lib/email-schema';
import type { ScreenProps } from '@/navigation/types';

const forgotPasswordSchema = object({ email: emailSchema.required('Enter your work e-mail.') });

export function ForgotPasswordScreen({ route, navigation }: ScreenProps<'ForgotPassword'>) {
  const serverUrl = useServerUrl();
  const serverSheet = useSheet();
  const requestReset = useRequestPasswordReset();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const header = <ScreenHeader title="Forgot password" />;

  if (requestedEmail) {
    return (
      <ScrollScreen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <Hero
          icon="mail"
          tone="success"
          title="Check your e-mail"
          subtitle={`If ${requestedEmail} has an account, a link is on its way. Open it on this phone within an hour.`}
        />
        <Banner
          tone="neutral"
          title="Nothing arrives?"
          message="Look in your spam folder, or ask your administrator for a reset link."
          action={{ label: 'Try again', onPress: () => setRequestedEmail(undefined) }}
        />
      </ScrollScreen>
    );
  }

  const footer = serverUrl ? (
    <SubmitButton label="Send link" />
  ) : (
    <Button label="Choose your server" onPress={serverSheet.open} />
  );

  return (
    <Form
      initialValues={{ email: route.params?.email ?? '' }}
      validationSchema={forgotPasswordSchema}
      onSubmit={async ({ email }) => {
        await requestReset.submit(email.trim());
        setRequestedEmail(email.trim());
      }}
    >
      <ScrollScreen header={header} footer={footer}>
        <Box marginBottom="s">
          <Hero
            icon="key"
            title="Reset your password"
            subtitle="We'll e-mail you a link to choose a new one."
          />
        </Box>
        <TextField
          name="email"
          label="Work e-mail"
          kind="email"
          autoComplete="username"
          shouldSubmitOnReturn
        />
        <FormError />
        <ServerSheet {...serverSheet.props} />
      </ScrollScreen>
    </Form>
  );
}
