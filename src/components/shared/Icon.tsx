import Ionicons from '@expo/vector-icons/Ionicons';

import { theme, type Color } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** A decorative Ionicons glyph, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}
