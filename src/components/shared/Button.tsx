import { ActivityIndicator } from 'react-native';

import { sizes, theme, type Color } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { PressableBox, type PressableBoxProps } from './PressableBox';
import { Text } from './Text';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'control', foreground: 'textPrimary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  dangerSolid: { background: 'danger', foreground: 'onAccent' },
  ghost: { background: 'transparent', foreground: 'accent' },
} satisfies Record<string, { background: Color; foreground: Color }>;

export interface ButtonProps extends Omit<PressableBoxProps, 'children' | 'disabled' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Overrides the variant's text colour, for a button on a coloured surface. */
  labelColor?: Color;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** A pill button. It ignores presses while `isLoading`. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  labelColor = VARIANT_COLORS[variant].foreground,
  isLoading = false,
  isDisabled = false,
  ...props
}: ButtonProps) {
  const isSmall = size === 'small';
  return (
    <PressableBox
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      minHeight={isSmall ? sizes.touchTarget : sizes.button}
      paddingHorizontal={isSmall ? 'm' : 'l'}
      paddingVertical="s"
      borderRadius="sheet"
      backgroundColor={VARIANT_COLORS[variant].background}
      opacity={isDisabled ? 0.4 : 1}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={theme.colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 18 : 20} color={labelColor} />}
      <Text
        variant={isSmall ? 'rowTitle' : 'button'}
        color={labelColor}
        textAlign="center"
        flexShrink={1}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </PressableBox>
  );
}
