import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatNumber } from '@/lib/format-text';
import { theme, type Tone } from '@/theme/theme';

import { Box } from './Box';
import { Card } from './Card';
import { MAX_FONT_SCALE, Text } from './Text';

// Widths in points at the normal text size.
const MIN_COLUMN_WIDTH = 85;
const LABEL_CHARACTER_WIDTH = 7.5;
const VALUE_CHARACTER_WIDTH = 13;
const TILE_CHROME_WIDTH = 18;
const MAX_VALUE_FONT_SCALE = 1.5;

interface StatTileProps {
  label: string;
  value: number | string;
  tone?: Tone;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A figure above its label. With `onPress` it opens or filters the list behind the figure. */
export function StatTile({ label, value, tone, isSelected = false, onPress }: StatTileProps) {
  const { fontScale } = useWindowDimensions();
  const minColumnWidth = useMinColumnWidth();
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
      flexBasis={0}
      // Yoga grows each tile from its minimum, so columns are equal only where the minimums are.
      minWidth={Math.max(
        minColumnWidth - theme.spacing.s,
        estimateMinWidth(label, text, fontScale),
      )}
      minHeight={68}
      paddingLeft="sm"
      paddingRight="xs"
      paddingTop="sm"
      paddingBottom="s"
    >
      <Text
        variant="heading"
        color={tone ?? 'textPrimary'}
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
      >
        {text}
      </Text>
      <Text variant="caption" marginBottom="xxs">
        {label}
      </Text>
    </Card>
  );
}

// React Native has no `min-content` width, and breaks a word that does not fit.
function estimateMinWidth(label: string, value: string, fontScale: number): number {
  const longestWordLength = Math.max(...label.split(' ').map((word) => word.length));
  const labelWidth =
    longestWordLength * LABEL_CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const valueWidth =
    value.length * VALUE_CHARACTER_WIDTH * Math.min(fontScale, MAX_VALUE_FONT_SCALE);
  return Math.max(labelWidth, valueWidth) + TILE_CHROME_WIDTH;
}

/** At the normal text size, four columns fit even a narrow phone. */
function useMinColumnWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const quarterWidth = Math.floor((width - 2 * theme.spacing.m) / 4);
  return Math.min(MIN_COLUMN_WIDTH, quarterWidth) * Math.min(fontScale, MAX_FONT_SCALE);
}

/** Lays StatTiles out in equal columns, on as many evenly filled lines as the width needs. */
export function StatRow({ children, maxColumns = 4 }: PropsWithChildren<{ maxColumns?: number }>) {
  const { width } = useWindowDimensions();
  const tiles = Children.toArray(children);
  const fittingCount = Math.floor((width - 2 * theme.spacing.m) / useMinColumnWidth());
  const lineCount = Math.ceil(tiles.length / Math.min(maxColumns, Math.max(1, fittingCount)));
  const columnCount = Math.ceil(tiles.length / lineCount);

  return (
    <Box gap="s">
      {Array.from({ length: lineCount }, (_, lineIndex) => (
        <Box key={lineIndex} flexDirection="row" flexWrap="wrap" gap="s">
          {tiles.slice(lineIndex * columnCount, (lineIndex + 1) * columnCount)}
        </Box>
      ))}
    </Box>
  );
}
