import type { Color } from '@/theme/theme';

import { Box } from './Box';
import { Text } from './Text';

interface StepTitleProps {
  title: string;
  subtitle?: string;
  subtitleColor?: Color;
}

/** The large title that opens one step of a flow. */
export function StepTitle({ title, subtitle, subtitleColor = 'textSecondary' }: StepTitleProps) {
  return (
    <Box gap="xs">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="bodySmall" color={subtitleColor} aria-live="polite">
          {subtitle}
        </Text>
      ) : null}
    </Box>
  );
}
