import { Box, Text } from '@/components/shared';
import { useScaledWindowWidth } from '@/components/shared/use-is-large-text';
import type { Tone } from '@/theme/theme';

const MIN_FOUR_COLUMN_WIDTH = 320;

interface GridFigure {
  label: string;
  /** Shown as a dash when undefined. */
  value?: string;
  tone?: Tone;
}

interface FigureGridProps {
  figures: GridFigure[];
  maxColumns?: 2 | 4;
}

/** Small labelled figures in equal columns, inside a row's card. */
export function FigureGrid({ figures, maxColumns = 4 }: FigureGridProps) {
  const columnCount = useScaledWindowWidth() < MIN_FOUR_COLUMN_WIDTH ? 2 : maxColumns;
  return (
    <Box flexDirection="row" flexWrap="wrap" rowGap="s" paddingHorizontal="xxs">
      {figures.map(({ label, value, tone }) => (
        <Box key={label} width={`${100 / columnCount}%`} gap="xxs" paddingRight="xs">
          <Text variant="micro">{label}</Text>
          <Text
            variant="labelStrong"
            fontSize={13}
            color={value ? (tone ?? 'textPrimary') : 'textSecondary'}
            isTabular
          >
            {value ?? '–'}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
