import { useQueryClient } from '@tanstack/react-query';

import { ApiError, getErrorMessage } from '@/api/api-error';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  /** A banner, for one section of a screen. */
  isCompact?: boolean;
}

/** Says why nothing could be loaded, telling no connection from a refusal, and offers Retry. */
export function ErrorState({ error, onRetry, isRetrying, isCompact }: ErrorStateProps) {
  const isNetworkError = error instanceof ApiError && error.isNetworkError;
  const title = isNetworkError ? 'No connection' : "Couldn't load this";
  const queryClient = useQueryClient();

  // The rest of the screen usually failed for the same reason.
  const retryFailedQueries = () => {
    onRetry();
    void queryClient.refetchQueries(
      { type: 'active', predicate: (query) => query.state.status === 'error' },
      { cancelRefetch: false },
    );
  };

  if (isCompact) {
    return (
      <Banner
        tone="neutral"
        icon={isNetworkError ? 'cloud-offline-outline' : 'alert-circle'}
        title={title}
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: retryFailedQueries }}
      />
    );
  }
  return (
    <EmptyState
      illustration={isNetworkError ? 'offline' : 'error'}
      title={title}
      message={getErrorMessage(error)}
      action={{
        label: 'Retry',
        icon: 'refresh',
        onPress: retryFailedQueries,
        isLoading: isRetrying,
      }}
    />
  );
}
