import { useNavigation } from '@react-navigation/native';

import type { MainReportKind } from '@/api/reports';
import type { ReportSummary } from '@/api/schema.gen';
import {
  BarChart,
  Box,
  Card,
  Icon,
  IconBadge,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/shared';
import { useHasRoomForPicture } from '@/components/shared/use-is-large-text';

import { REPORTS } from './report-kinds';
import { describeChart, formatFigure, hasChartData } from './report-text';
import { useDefaultReport } from './use-default-report';

const CHART_HEIGHT = 36;

/** Opens a report, and previews the dates and site that it opens with. */
export function ReportCard({ kind }: { kind: MainReportKind }) {
  const navigation = useNavigation();
  const { title, description, icon, tone, previewKeys } = REPORTS[kind];
  const hasRoomForPicture = useHasRoomForPicture();
  const { preset, query } = useDefaultReport(kind);
  const summary = query.firstPage?.summary;

  return (
    <Card gap="sm" onPress={() => navigation.navigate('Report', { kind })}>
      <Box flexDirection="row" alignItems="center" gap="sm">
        {hasRoomForPicture && <IconBadge icon={icon} tone={tone} />}
        <Box flex={1}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption">{description}</Text>
        </Box>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Box>
      {summary && <Preview summary={summary} figureKeys={previewKeys} dateLabel={preset.label} />}
      {query.isPending && (
        <SkeletonGroup>
          <Skeleton width="60%" height={36} borderRadius="s" />
          <Skeleton height={CHART_HEIGHT + 24} borderRadius="s" />
        </SkeletonGroup>
      )}
    </Card>
  );
}

interface PreviewProps {
  summary: ReportSummary;
  figureKeys: string[];
  dateLabel: string;
}

function Preview({ summary: { figures, chart }, figureKeys, dateLabel }: PreviewProps) {
  return (
    <Box gap="s">
      <Box flexDirection="row" flexWrap="wrap" columnGap="l" rowGap="xs">
        {figures
          .filter((figure) => figureKeys.includes(figure.key))
          .map((figure) => (
            <Box key={figure.key} maxWidth="100%">
              <Text variant="subheading" color={figure.tone ?? 'textPrimary'}>
                {formatFigure(figure)}
              </Text>
              <Text variant="caption">{figure.label}</Text>
            </Box>
          ))}
      </Box>
      <Box>
        {hasChartData(chart) && (
          <BarChart
            label={describeChart(chart)}
            values={chart.bars.map((bar) => bar.values)}
            series={chart.series}
            hasLegend={false}
            height={CHART_HEIGHT}
          />
        )}
        <Text variant="micro">{dateLabel}</Text>
      </Box>
    </Box>
  );
}
