import type { Tone } from '@/theme/theme';

import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

/** A status word in its tone, on a tint of that tone. */
export function Tag({ label, tone = 'neutral', icon, hasDot = false }: TagProps) {
  return (
    // The outer row keeps the tag at its content size inside a stretching parent.
    <Box flexDirection="row" alignItems="center" maxWidth="100%">
      <Box
        flexDirection="row"
        flexShrink={1}
        alignItems="center"
        gap="xs"
        minHeight={22}
        paddingHorizontal="s"
        paddingVertical="xxs"
        borderRadius="s"
        backgroundColor={`${tone}Tint`}
      >
        {hasDot && <Box width={6} height={6} borderRadius="pill" backgroundColor={tone} />}
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text variant="tag" color={tone} flexShrink={1}>
          {label}
        </Text>
      </Box>
    </Box>
  );
}
