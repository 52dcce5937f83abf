import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage, type ApiError } from '@/api/api-error';
import { Banner, Card, Skeleton, SkeletonGroup } from '@/components/shared';
import { useIsOnline } from '@/hooks/use-connection';

interface LiveFiguresProps<Data> {
  query: UseQueryResult<Data, ApiError>;
  offlineMessage: string;
  children: (data: Data) => ReactNode;
}

/** Figures from the server inside a form or sheet that stays usable without them. */
export function LiveFigures<Data>({ query, offlineMessage, children }: LiveFiguresProps<Data>) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <Banner tone="neutral" icon="cloud-offline" message={offlineMessage} />;
  if (query.error) {
    return (
      <Banner
        tone="neutral"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Card gap="sm">
        <Skeleton width={90} height={20} />
        <Skeleton width="70%" />
        <Skeleton height={6} />
      </Card>
    </SkeletonGroup>
  );
}
