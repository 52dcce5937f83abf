import { useQueryClient } from '@tanstack/react-query';
import { useContext } from 'react';

import { ApiError, getErrorMessage } from '@/api/api-error';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { NotFoundState } from './NotFoundState';
import { useIsTabScreen } from './screen-insets';
import { IsInSheetContext } from './sheets/sheet-context';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  /** A banner, for one section of a screen. */
  isCompact?: boolean;
}

/** Says why nothing could be loaded, telling no connection from a refusal, and offers the next step. */
export function ErrorState({ error, onRetry, isRetrying, isCompact }: ErrorStateProps) {
  const isNetworkError = error instanceof ApiError && error.isNetworkError;
  const title = isNetworkError ? 'No connection' : "Couldn't load this";
  const queryClient = useQueryClient();
  const isTabScreen = useIsTabScreen();
  const isInSheet = useContext(IsInSheetContext);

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
  if (error instanceof ApiError && error.code === 'notFound' && !isTabScreen && !isInSheet) {
    return <NotFoundState message={error.message} />;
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
