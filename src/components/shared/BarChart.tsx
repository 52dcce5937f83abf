import { formatNumber } from '@/lib/format-text';

import { Box } from './Box';
import { Legend, type LegendItem } from './Legend';
import { Text } from './Text';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 32;
const DEFAULT_SERIES: LegendItem[] = [{ label: '', tone: 'accent' }];

interface BarChartProps {
  /** A sentence that gives screen readers the chart's message. */
  label: string;
  /** One entry a bar: a number, or one number for each of `series` to stack them. */
  values: readonly (number | readonly number[])[];
  series?: readonly LegendItem[];
  /** Centred under the bars if there is one for each, and otherwise spread from edge to edge. */
  axisLabels?: readonly string[];
  /** The one bar drawn at full strength, for example the current hour. */
  highlightIndex?: number;
  /** Draws a line at the highest bar, labelled by `formatValue`. */
  hasScale?: boolean;
  /** Defaults to true for several series. */
  hasLegend?: boolean;
  formatValue?: (value: number) => string;
  height?: number;
}

/** A bar chart that fills its container's width, with a legend when it has several series. */
export function BarChart({
  label,
  values,
  series = DEFAULT_SERIES,
  axisLabels = [],
  highlightIndex,
  hasScale = false,
  hasLegend = series.length > 1,
  formatValue = formatNumber,
  height = 120,
}: BarChartProps) {
  const bars = values.map((value) => {
    const segments = typeof value === 'number' ? [value] : value;
    return { segments, total: segments.reduce((sum, segment) => sum + segment, 0) };
  });
  const maxTotal = Math.max(0, ...bars.map((bar) => bar.total));
  const hasLabelPerBar = axisLabels.length === bars.length;

  return (
    <Box accessible role="img" aria-label={label} gap="xs">
      {hasScale && maxTotal > 0 && <Text variant="micro">{formatValue(maxTotal)}</Text>}
      <Box flexDirection="row" alignItems="flex-end" height={height}>
        {hasScale && (
          <Box
            position="absolute"
            top={0}
            width="100%"
            height="50%"
            borderTopWidth={1}
            borderBottomWidth={1}
            borderColor="control"
          />
        )}
        {bars.map(({ segments, total }, barIndex) => (
          <Box key={barIndex} flex={1} alignItems="center">
            <Box
              flexDirection="column-reverse"
              width="72%"
              maxWidth={MAX_BAR_WIDTH}
              height={
                total > 0 ? Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * height) : MIN_BAR_HEIGHT
              }
              borderRadius="xs"
              overflow="hidden"
              backgroundColor={total > 0 ? 'transparent' : 'border'}
              opacity={total > 0 && (highlightIndex ?? barIndex) !== barIndex ? 0.42 : 1}
            >
              {segments.map((segment, seriesIndex) => (
                <Box
                  key={seriesIndex}
                  flexGrow={total > 0 ? segment / total : 0}
                  backgroundColor={series[seriesIndex]?.tone}
                />
              ))}
            </Box>
          </Box>
        ))}
      </Box>
      <Box flexDirection="row" justifyContent="space-between" marginTop="xxs">
        {axisLabels.map((axisLabel, index) => (
          <Text
            key={index}
            variant="micro"
            flex={hasLabelPerBar ? 1 : undefined}
            textAlign="center"
            maxFontSizeMultiplier={1.3}
          >
            {axisLabel}
          </Text>
        ))}
      </Box>
      {hasLegend && (
        <Box marginTop="s">
          <Legend items={series} />
        </Box>
      )}
    </Box>
  );
}
