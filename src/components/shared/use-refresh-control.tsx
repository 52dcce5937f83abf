import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { theme } from '@/theme/theme';

// A refetch that React Query pauses while offline stays pending, so the spinner needs a limit.
const SPINNER_TIMEOUT_MS = 4000;

/** Returns a pull-to-refresh control that spins for the user's pull, not for background fetches. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    const timeout = setTimeout(() => setIsRefreshing(false), SPINNER_TIMEOUT_MS);
    try {
      await onRefresh();
    } finally {
      clearTimeout(timeout);
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={theme.colors.accent}
      colors={[theme.colors.accent]}
      progressBackgroundColor={theme.colors.raised}
    />
  );
}
