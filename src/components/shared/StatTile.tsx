import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatNumber } from '@/lib/format-text';
import { theme, type Tone } from '@/theme/theme';

import { Box } from './Box';
import { Card } from './Card';
import { Text } from './Text';

// The narrowest column, gap included, in which a one-word label fits at normal text size.
const MIN_COLUMN_WIDTH = 85;

interface StatTileProps {
  label: string;
  value: number | string;
  tone?: Tone;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A figure above its label. With `onPress` it opens or filters the list behind the figure. */
export function StatTile({ label, value, tone, isSelected = false, onPress }: StatTileProps) {
  const text = typeof value === 'number' ? formatNumber(value) : value;
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${text}${isSelected ? ', selected' : ''}`}
      onPress={onPress}
      tone={isSelected ? (tone ?? 'accent') : undefined}
      borderColor={isSelected ? (tone ?? 'accent') : 'raised'}
      flexGrow={1}
      minHeight={68}
      paddingLeft="sm"
      paddingRight="xs"
      paddingTop="sm"
      paddingBottom="s"
    >
      <Text variant="heading" color={tone ?? 'textPrimary'} maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
      <Text variant="caption" marginBottom="xxs">
        {label}
      </Text>
    </Card>
  );
}

/** Lays StatTiles out in equal columns, on as many evenly filled lines as the width needs. */
export function StatRow({ children, maxColumns = 4 }: PropsWithChildren<{ maxColumns?: number }>) {
  const { width, fontScale } = useWindowDimensions();
  const tiles = Children.toArray(children);
  const fittingCount = Math.floor((width - 2 * theme.spacing.m) / (MIN_COLUMN_WIDTH * fontScale));
  const lineCount = Math.ceil(tiles.length / Math.min(maxColumns, Math.max(1, fittingCount)));
  const columnCount = Math.ceil(tiles.length / lineCount);

  return (
    <Box gap="s">
      {Array.from({ length: lineCount }, (_, lineIndex) => (
        <Box key={lineIndex} flexDirection="row" gap="s">
          {Children.map(
            tiles.slice(lineIndex * columnCount, (lineIndex + 1) * columnCount),
            (tile) => (
              <Box flex={1}>{tile}</Box>
            ),
          )}
        </Box>
      ))}
    </Box>
  );
}
