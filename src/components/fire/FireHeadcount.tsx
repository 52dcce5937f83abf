import { Box, Text } from '@/components/shared';
import { useHomeSummary } from '@/hooks/use-home';
import { formatNumber } from '@/lib/format-text';
import { formatRelativeTime } from '@/lib/format-time';

const STALE_COUNT_AGE_MS = 120_000;

/** The people and visitors inside a site, with the age of the figures once they are out of date. */
export function FireHeadcount({ siteId, nowMs }: { siteId: string; nowMs: number }) {
  const { data: summary, dataUpdatedAt } = useHomeSummary(siteId);
  if (!summary?.occupancy) return null;

  const peopleCount = summary.occupancy.peopleOnSiteCount;
  const visitorCount = summary.visitorsOnSiteCount;
  return (
    <Box alignSelf="stretch" gap="s">
      <Box flexDirection="row" gap="sm">
        <CountTile count={peopleCount} noun={peopleCount === 1 ? 'person' : 'people'} />
        <CountTile count={visitorCount} noun={visitorCount === 1 ? 'visitor' : 'visitors'} />
      </Box>
      {nowMs - dataUpdatedAt > STALE_COUNT_AGE_MS && (
        <Text variant="bodySmall" textAlign="center">
          Counted {formatRelativeTime(new Date(dataUpdatedAt).toISOString(), nowMs)}
        </Text>
      )}
    </Box>
  );
}

function CountTile({ count, noun }: { count: number; noun: string }) {
  return (
    <Box
      accessible
      role="group"
      aria-label={`${formatNumber(count)} ${noun} inside`}
      flex={1}
      alignItems="center"
      paddingVertical="m"
      paddingHorizontal="s"
      borderRadius="card"
      backgroundColor="scrim"
    >
      <Text variant="title" maxFontSizeMultiplier={1.4}>
        {formatNumber(count)}
      </Text>
      <Text variant="bodySmall" textAlign="center" maxFontSizeMultiplier={1.4}>
        {noun} inside
      </Text>
    </Box>
  );
}
