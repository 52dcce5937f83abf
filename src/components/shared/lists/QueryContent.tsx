import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ApiError } from '@/api/api-error';
import { ConnectionBanner } from '@/components/offline/ConnectionBanner';

import { ErrorState } from '../ErrorState';
import { DetailSkeleton } from '../Skeleton';

/** The part of a query that QueryContent reads. */
export interface ContentQuery<Data> extends Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'error' | 'isFetching'
> {
  data: Data | undefined;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: ContentQuery<Data>;
  skeleton?: ReactNode;
  /** For one section of a screen: a compact error state and no connection banner. */
  isSection?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with a query's data, or else its loading, error or offline state. */
export function QueryContent<Data>({
  query,
  skeleton = <DetailSkeleton />,
  isSection = false,
  children,
}: QueryContentProps<Data>) {
  const { data, error } = query;
  if (error && (data === undefined || isAccessLost(error))) {
    return (
      <ErrorState
        error={error}
        onRetry={query.refetch}
        isRetrying={query.isFetching}
        isCompact={isSection}
      />
    );
  }
  if (data === undefined) return skeleton;
  return (
    <>
      {!isSection && <ConnectionBanner query={query} />}
      {children(data)}
    </>
  );
}

// Cached data must not stand in for a record that was deleted or is no longer permitted.
function isAccessLost(error: Error): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
