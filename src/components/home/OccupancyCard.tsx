import { useNavigation } from '@react-navigation/native';

import type { Occupancy, OccupancyInterval } from '@/api/schema.gen';
import { BarChart, Box, Card, Tag, Text } from '@/components/shared';
import { useIsLive } from '@/hooks/use-connection';
import { formatNumber } from '@/lib/format-text';
import { formatTime } from '@/lib/format-time';

const CHART_HEIGHT = 44;

/** The live count of people on site above its chart. It opens the list of those people. */
export function OccupancyCard({ occupancy }: { occupancy: Occupancy }) {
  const navigation = useNavigation();
  const isLive = useIsLive();
  const { peopleOnSiteCount, activePeopleCount, intervals } = occupancy;
  const count = formatNumber(peopleOnSiteCount);
  // People from other sites can take the count past this site's own total.
  const hasTotal = activePeopleCount > 0 && peopleOnSiteCount <= activePeopleCount;
  const total = hasTotal ? `of ${formatNumber(activePeopleCount)}` : '';

  return (
    <Card
      aria-label={`People on site: ${count} ${total}`.trim()}
      onPress={() => navigation.navigate('PeopleOnSite')}
    >
      <Box flexDirection="row" alignItems="center" gap="s" minHeight={22}>
        <Text variant="bodySmall" color="textSecondary" flex={1}>
          People on site
        </Text>
        {isLive && <Tag label="Live" tone="success" hasDot />}
      </Box>
      <Box flexDirection="row" flexWrap="wrap" alignItems="baseline" columnGap="s">
        <Text variant="display" maxFontSizeMultiplier={1.3}>
          {count}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {total}
        </Text>
      </Box>
      <OccupancyChart intervals={intervals} />
    </Card>
  );
}

function OccupancyChart({ intervals }: { intervals: OccupancyInterval[] }) {
  const counts = intervals.map((interval) => interval.peopleCount ?? 0);
  const elapsedIntervals = intervals.filter((interval) => interval.peopleCount !== undefined);
  const axisLabels = [
    intervals[0]?.startAt,
    intervals[Math.floor(intervals.length / 2)]?.startAt,
    intervals.at(-1)?.endAt,
  ].flatMap((timestamp) => (timestamp ? formatTime(timestamp) : []));

  return (
    <BarChart
      label={`At most ${formatNumber(Math.max(0, ...counts))} on site since ${axisLabels[0]}`}
      values={counts}
      axisLabels={axisLabels}
      highlightIndex={elapsedIntervals.length - 1}
      height={CHART_HEIGHT}
    />
  );
}
