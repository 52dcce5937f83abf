import { sizes, type Color } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { PressableBox } from './PressableBox';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'plain';
  color?: Color;
  /** Highlights the button, for example while its filter is applied. */
  isActive?: boolean;
  isDisabled?: boolean;
}

/** A round, 44-point button that shows only an icon. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = 'textPrimary',
  isActive = false,
  isDisabled = false,
}: IconButtonProps) {
  const inactiveBackground = variant === 'raised' ? 'raised' : 'transparent';
  return (
    <PressableBox
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor={isActive ? 'accentTint' : inactiveBackground}
      opacity={isDisabled ? 0.4 : 1}
    >
      <Icon name={icon} color={isActive ? 'accent' : color} />
    </PressableBox>
  );
}
