import { Box, ExpandedListSkeleton, Skeleton } from '@/components/shared';
import { WEEKDAYS } from '@/lib/weekdays';

/** The loading state of a list of AccessGroupRows. */
export function AccessGroupsSkeleton() {
  return (
    <ExpandedListSkeleton rowCount={4}>
      <Box flexDirection="row" gap="xs">
        {WEEKDAYS.map(({ value }) => (
          <Box key={value} flex={1} gap="s">
            <Skeleton width={22} height={8} alignSelf="center" />
            <Skeleton height={6} />
          </Box>
        ))}
      </Box>
      <Skeleton width="55%" marginBottom="xs" />
    </ExpandedListSkeleton>
  );
}
