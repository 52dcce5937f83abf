import { useWindowDimensions } from 'react-native';
import { object, string } from 'yup';

import {
  Banner,
  Box,
  Button,
  Form,
  FormError,
  Logo,
  ScrollScreen,
  SubmitButton,
  Text,
  TextField,
  TextLink,
  useIsLargeText,
  useSheet,
} from '@/components/shared';
import { ServerSheet } from '@/components/sign-in/ServerSheet';
import { SignInGlow } from '@/components/sign-in/SignInGlow';
import { useServerUrl, useSessionManager } from '@/hooks/use-session';
import { formatServerUrl } from '@/lib/server-url';
import type { ScreenProps } from '@/navigation/types';
import { useConnectionStore } from '@/store/connection';
import { useSessionStore } from '@/store/session';

/** In a shorter window, the tagline and an error would push "Forgot password?" out of view. */
const MIN_WINDOW_HEIGHT_FOR_TAGLINE = 760;

const signInSchema = object({
  email: string().trim().required('Enter your work e-mail.'),
  password: string().required('Enter your password.'),
});

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const session = useSessionManager();
  const hasRoomForTagline = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_TAGLINE;
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const expiredEmail = useSessionStore(({ status, profile }) =>
    status === 'expired' ? profile?.user.email : undefined,
  );

  return (
    <Form
      initialValues={{ email: expiredEmail ?? '', password: '' }}
      validationSchema={signInSchema}
      onSubmit={({ email, password }) => session.signIn({ email: email.trim(), password })}
    >
      {({ values }) => (
        <ScrollScreen background={<SignInGlow />} footer={<SignInFooter />}>
          <Box flexGrow={1} maxHeight={72} />
          <Logo size={60} />
          <Box gap="xs" marginBottom={hasRoomForTagline ? 'm' : 'xs'}>
            <Text
              role="heading"
              variant="title"
              fontSize={32}
              lineHeight={42}
              maxFontSizeMultiplier={1.5}
            >
              Welcome to Lintel
            </Text>
            {hasRoomForTagline && (
              <Text color="textSecondary">Doors, attendance and visitors, in one place.</Text>
            )}
          </Box>
          {!hasNetwork && (
            <Banner
              icon="cloud-offline-outline"
              title="You're offline"
              message="Connect to a network to sign in."
            />
          )}
          {expiredEmail && (
            <Banner
              tone="info"
              title="Your session has ended"
              message="Sign in again. Any unsent actions are kept."
            />
          )}
          <TextField name="email" label="Work e-mail" kind="email" autoComplete="username" />
          <TextField name="password" label="Password" kind="password" shouldSubmitOnReturn />
          {hasNetwork && <FormError />}
          <TextLink
            label="Forgot password?"
            alignSelf="flex-end"
            onPress={() => navigation.navigate('ForgotPassword', { email: values.email.trim() })}
          />
        </ScrollScreen>
      )}
    </Form>
  );
}

function SignInFooter() {
  const serverUrl = useServerUrl();
  const serverSheet = useSheet();
  const isLargeText = useIsLargeText();

  return (
    <>
      {serverUrl ? (
        <Box gap="xs">
          <SubmitButton label="Sign in" />
          <Box
            flexDirection={isLargeText ? 'column' : 'row'}
            alignItems="center"
            justifyContent="center"
            columnGap="xs"
          >
            <Text variant="caption" flexShrink={1} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {formatServerUrl(serverUrl)}
              {!isLargeText && ' ·'}
            </Text>
            <TextLink label="Change server" onPress={serverSheet.open} />
          </Box>
        </Box>
      ) : (
        <Button label="Choose your server" onPress={serverSheet.open} />
      )}
      <ServerSheet {...serverSheet.props} />
    </>
  );
}
