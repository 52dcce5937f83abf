import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';

import { Box, Button, Hero, ScrollScreen } from '@/components/shared';
import { useIsOnline } from '@/hooks/use-connection';
import { useSessionManager } from '@/hooks/use-session';

export function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const navigation = useContext(NavigationContext);
  const session = useSessionManager();
  const isOnline = useIsOnline();

  async function retryRendering() {
    // Cached data may be the cause. Offline it stays, because nothing could replace it.
    if (isOnline) await session.resetCache();
    onRetry();
  }

  return (
    <ScrollScreen>
      <Box flex={1} justifyContent="center" gap="s">
        <Hero
          icon="warning"
          tone="danger"
          title="Something went wrong"
          subtitle="Lintel couldn't show this screen. Actions waiting to be sent are safe."
        />
        <Button label="Try again" onPress={retryRendering} marginTop="m" />
        {navigation?.canGoBack() && (
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        )}
      </Box>
    </ScrollScreen>
  );
}
