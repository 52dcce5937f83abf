import { StackActions, useNavigation } from '@react-navigation/native';

import { ServerConfirmation } from '@/components/passwords/ServerConfirmation';
import { SetPasswordForm } from '@/components/passwords/SetPasswordForm';
import { EmptyState, FormLoader, ScreenHeader, ScrollScreen } from '@/components/shared';
import { usePasswordTokenAccount } from '@/hooks/use-passwords';
import { useServerUrl } from '@/hooks/use-session';
import { parseServerUrl } from '@/lib/server-url';
import type { ScreenProps } from '@/navigation/types';

/** Opened by an invitation or reset link. The token goes only to the server that the link names. */
export function SetPasswordScreen({ route }: ScreenProps<'SetPassword'>) {
  const currentUrl = useServerUrl();
  const { token, server = currentUrl } = route.params ?? {};
  const serverUrl = parseServerUrl(server);

  if (!token || !serverUrl) return <InvalidLink />;
  if (serverUrl !== currentUrl) return <ServerConfirmation serverUrl={serverUrl} token={token} />;
  return <AccountLoader key={token} token={token} />;
}

function AccountLoader({ token }: { token: string }) {
  const query = usePasswordTokenAccount(token);
  if (!query.data && query.error?.status === 422) return <InvalidLink />;

  return (
    <FormLoader title="Choose a password" query={query}>
      {(account) => <SetPasswordForm token={token} account={account} />}
    </FormLoader>
  );
}

function InvalidLink() {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<ScreenHeader title="Choose a password" />}>
      <EmptyState
        illustration="error"
        title="This link no longer works"
        message="It has expired, was already used, or was replaced by a newer one."
        action={{
          label: 'Get a new link',
          onPress: () => navigation.dispatch(StackActions.replace('ForgotPassword')),
        }}
      />
    </ScrollScreen>
  );
}
