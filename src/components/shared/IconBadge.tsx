import type { Tone } from '@/theme/theme';

import { Box } from './Box';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in its tone, on a tinted circle. */
export function IconBadge({ icon, tone = 'accent', size = 44 }: IconBadgeProps) {
  return (
    <Box
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor={`${tone}Tint`}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </Box>
  );
}
