import { getErrorMessage } from '@/api/api-error';
import { Banner } from '@/components/shared';
import { useIsOnline } from '@/hooks/use-connection';

/** Shows why a step's request failed or, before any attempt, that it needs a connection. */
export function RequestErrorBanner({ error }: { error?: unknown }) {
  const isOnline = useIsOnline();
  if (error) return <Banner tone="danger" message={getErrorMessage(error)} />;
  if (isOnline) return null;
  return <Banner icon="cloud-offline-outline" message="You're offline. Reconnect to continue." />;
}
