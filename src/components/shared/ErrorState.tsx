import { ApiError, getErrorMessage } from '@/api/api-error';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  isCompact?: boolean;
}

/** Says why nothing could be loaded, telling no connection from a refusal, and offers Retry. */
export function ErrorState({ error, onRetry, isRetrying, isCompact }: ErrorStateProps) {
  const isNetworkError = error instanceof ApiError && error.isNetworkError;
  return (
    <EmptyState
      illustration={isNetworkError ? 'offline' : 'error'}
      title={isNetworkError ? 'No connection' : "Couldn't load this"}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
      isCompact={isCompact}
    />
  );
}
