import { Box, ExpandedListSkeleton, Skeleton } from '@/components/shared';

/** The loading state of a list of SiteRows. */
export function SitesSkeleton() {
  return (
    <ExpandedListSkeleton rowCount={3}>
      <Box flexDirection="row" gap="m" paddingTop="m" borderTopWidth={1} borderColor="raised">
        <Skeleton width={76} />
        <Skeleton width={96} />
      </Box>
    </ExpandedListSkeleton>
  );
}
