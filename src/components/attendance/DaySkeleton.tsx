import { Box, Card, Skeleton, SkeletonGroup } from '@/components/shared';

import { WorkedTimeSkeleton } from './WorkedTime';

/** The loading state of a day's summary and punches. */
export function DaySkeleton() {
  return (
    <SkeletonGroup>
      <Card gap="m">
        <Box flexDirection="row" alignItems="center" gap="sm">
          <Skeleton width={44} height={44} />
          <Box flex={1} gap="s">
            <Skeleton width="55%" height={16} />
            <Skeleton width="40%" height={10} />
          </Box>
        </Box>
        <Skeleton width="50%" />
        <WorkedTimeSkeleton />
      </Card>
      <Skeleton width={80} height={18} marginTop="l" marginBottom="xs" />
      <Card gap="l">
        {Array.from({ length: 2 }, (_, index) => (
          <Box key={index} gap="s">
            <Skeleton width="30%" height={14} />
            <Skeleton width="45%" height={10} />
          </Box>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
