import type { BoxProps } from '@shopify/restyle';
import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import type { Theme, Tone } from '@/theme/theme';

import { Box } from './Box';
import { PressableBox } from './PressableBox';

interface CardProps extends BoxProps<Theme>, AccessibilityProps {
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
  children?: ReactNode;
}

/** A rounded surface; tinted with `tone`, and a button with `onPress`. */
export function Card({ tone, onPress, ...props }: CardProps) {
  const surface: BoxProps<Theme> = {
    backgroundColor: tone ? `${tone}Tint` : 'card',
    borderColor: tone ? `${tone}Border` : 'raised',
    borderWidth: 1,
    borderRadius: 'card',
    padding: 'm',
  };
  if (onPress) return <PressableBox {...surface} {...props} onPress={() => onPress()} />;
  return <Box {...surface} {...props} />;
}
