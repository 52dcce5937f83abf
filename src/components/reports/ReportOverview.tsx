import type { ReportChart, ReportFigure, ReportSummary } from '@/api/schema.gen';
import {
  BarChart,
  Box,
  Card,
  Skeleton,
  SkeletonGroup,
  StatRow,
  StatTile,
  Text,
} from '@/components/shared';
import { useScaledWindowWidth } from '@/components/shared/use-is-large-text';
import { NARROW_WINDOW_WIDTH } from '@/theme/theme';

import { describeChart, formatFigure, hasChartData } from './report-text';
import { SiteComparison } from './SiteComparison';

const MAX_LABELLED_BAR_COUNT = 5;

/** A report's headline figures, chart and comparison by site. */
export function ReportOverview({ summary }: { summary: ReportSummary }) {
  const { figures, chart, sites } = summary;
  return (
    <>
      <HeadlineFigures figures={figures} />
      {hasChartData(chart) && <ChartCard chart={chart} />}
      {sites.length > 0 && <SiteComparison sites={sites} series={chart.series} />}
    </>
  );
}

/** Where there is room, six figures fill two rows and short counts share one. The rest pair up. */
function HeadlineFigures({ figures }: { figures: ReportFigure[] }) {
  const isNarrow = useScaledWindowWidth() < NARROW_WINDOW_WIDTH;
  if (isNarrow) return <FigureTiles figures={figures} maxColumns={2} />;
  if (figures.length === 6) return <FigureTiles figures={figures} maxColumns={3} />;

  const counts = figures.filter((figure) => figure.unit === 'count');
  const durations = figures.filter((figure) => figure.unit !== 'count');
  const hasShortCounts = counts.every(
    ({ label, value = 0 }) => label.length <= 7 && value < 10_000,
  );
  return (
    <Box gap="s">
      <FigureTiles figures={counts} maxColumns={hasShortCounts ? 4 : 2} />
      {durations.length > 0 && <FigureTiles figures={durations} maxColumns={2} />}
    </Box>
  );
}

function FigureTiles({ figures, maxColumns }: { figures: ReportFigure[]; maxColumns: number }) {
  return (
    <StatRow maxColumns={maxColumns}>
      {figures.map((figure) => (
        <StatTile
          key={figure.key}
          label={figure.label}
          value={formatFigure(figure)}
          tone={figure.tone}
        />
      ))}
    </StatRow>
  );
}

function ChartCard({ chart }: { chart: ReportChart }) {
  const { title, series, bars } = chart;
  const labelIndexes = [0, Math.floor(bars.length / 2), bars.length - 1];
  const labelledBars = bars.filter(
    (_, index) => bars.length <= MAX_LABELLED_BAR_COUNT || labelIndexes.includes(index),
  );
  return (
    <Card gap="s">
      <Text role="heading" variant="rowTitle">
        {title}
      </Text>
      <BarChart
        hasScale
        label={describeChart(chart)}
        values={bars.map((bar) => bar.values)}
        series={series}
        axisLabels={labelledBars.map((bar) => bar.label)}
        height={104}
      />
    </Card>
  );
}

export function ReportSkeleton() {
  const card = { borderRadius: 'card', backgroundColor: 'raised' } as const;
  const tileRow = (
    <Box flexDirection="row" gap="s">
      <Skeleton {...card} flex={1} height={68} />
      <Skeleton {...card} flex={1} height={68} />
    </Box>
  );
  return (
    <SkeletonGroup>
      {tileRow}
      {tileRow}
      <Skeleton {...card} height={220} />
      <Skeleton {...card} height={96} />
    </SkeletonGroup>
  );
}
