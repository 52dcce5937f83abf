import type { Tone } from '@/theme/theme';

import { Box } from './Box';
import { Text } from './Text';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone?: Tone;
}

/** A small solid pill with a count; renders nothing for zero. */
export function CountBadge({ count, tone = 'danger' }: CountBadgeProps) {
  if (!count) return null;
  return (
    <Box
      minWidth={18}
      minHeight={18}
      alignItems="center"
      justifyContent="center"
      paddingHorizontal="xs"
      borderRadius="pill"
      backgroundColor={tone}
    >
      <Text variant="tag" fontSize={11} color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </Box>
  );
}
