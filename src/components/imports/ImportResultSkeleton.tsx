import { Box, Card, Skeleton, SkeletonGroup } from '@/components/shared';

const TILE_COUNT = 3;
const CHIP_WIDTHS = [84, 92, 84, 48];
const ROW_TITLE_WIDTHS = ['55%', '70%', '45%'] as const;

/** The loading state of an ImportResult: its heading, counts, filters and rows. */
export function ImportResultSkeleton() {
  return (
    <SkeletonGroup>
      <Box alignItems="center" gap="sm" paddingBottom="m">
        <Skeleton width={76} height={76} />
        <Skeleton width={220} height={26} />
        <Skeleton width={170} />
        <Skeleton width={200} />
      </Box>
      <Box flexDirection="row" gap="s">
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Card key={index} flex={1} gap="sm" padding="sm">
            <Skeleton width={32} height={22} borderRadius="s" />
            <Skeleton width="70%" height={10} />
          </Card>
        ))}
      </Box>
      <Box flexDirection="row" gap="s" paddingVertical="s" overflow="hidden">
        {CHIP_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={36} />
        ))}
      </Box>
      {ROW_TITLE_WIDTHS.map((width) => (
        <Card key={width} gap="sm">
          <Skeleton width={width} height={14} />
          <Skeleton width="35%" height={10} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
