import { sizes, type Color } from '@/theme/theme';

import { Icon } from './Icon';
import { PressableBox, type PressableBoxProps } from './PressableBox';
import { Text } from './Text';
import type { Action } from './types';

type TextLinkProps = Action & Omit<PressableBoxProps, 'children' | 'onPress'> & { color?: Color };

/** A text-only button with a 44-point target, such as "View all". */
export function TextLink({ label, icon, onPress, color = 'accent', ...props }: TextLinkProps) {
  return (
    <PressableBox
      onPress={() => onPress()}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="xs"
      minWidth={sizes.touchTarget}
      minHeight={sizes.touchTarget}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="labelStrong" color={color} flexShrink={1}>
        {label}
      </Text>
    </PressableBox>
  );
}
