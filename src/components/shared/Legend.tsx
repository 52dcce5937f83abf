import type { Tone } from '@/theme/theme';

import { Box } from './Box';
import { Text } from './Text';

export interface LegendItem {
  label: string;
  tone: Tone;
}

/** Says what each colour of a chart or calendar means. */
export function Legend({ items }: { items: readonly LegendItem[] }) {
  return (
    <Box flexDirection="row" flexWrap="wrap" justifyContent="center" columnGap="sm" rowGap="xs">
      {items.map(({ label, tone }) => (
        <Box key={label} flexDirection="row" alignItems="center" gap="xs" maxWidth="100%">
          <Box width={7} height={7} borderRadius="pill" backgroundColor={tone} />
          <Text variant="caption" fontSize={12} flexShrink={1}>
            {label}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
