import { useNavigation } from '@react-navigation/native';

import {
  Banner,
  Button,
  Card,
  Hero,
  ScreenHeader,
  ScrollScreen,
  showErrorToast,
  Text,
} from '@/components/shared';
import { useIsSignedIn, useServerUrl, useSessionManager } from '@/hooks/use-session';
import { formatServerUrl } from '@/lib/server-url';
import { navigationRef } from '@/navigation/navigation-ref';

/** The screen that asks before a password link moves the app to another server. */
export function ServerConfirmation({ serverUrl, token }: { serverUrl: string; token: string }) {
  const navigation = useNavigation();
  const session = useSessionManager();
  const currentUrl = useServerUrl();
  const isSignedIn = useIsSignedIn();

  const changeServer = async () => {
    try {
      await session.changeServer(serverUrl);
    } catch (error) {
      showErrorToast(error);
    }
    // Signing out has closed this screen.
    if (isSignedIn) navigationRef.navigate('SetPassword', { token, server: serverUrl });
  };

  return (
    <ScrollScreen
      header={<ScreenHeader title="Choose a password" />}
      footer={
        <>
          <Button label="Connect" onPress={changeServer} />
          <Button label="Cancel" variant="secondary" onPress={navigation.goBack} />
        </>
      }
    >
      <Hero
        icon="server"
        title="Connect to this server?"
        subtitle="Continue only if you know this address is your organisation's."
      />
      <Card>
        <Text variant="rowTitle" textAlign="center" selectable>
          {formatServerUrl(serverUrl)}
        </Text>
      </Card>
      {isSignedIn && (
        <Banner message={`You will be signed out of ${formatServerUrl(currentUrl)}.`} />
      )}
    </ScrollScreen>
  );
}
