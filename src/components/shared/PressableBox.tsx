import { createBox, type BoxProps } from '@shopify/restyle';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';

import type { Theme } from '@/theme/theme';

const ThemedPressable = createBox<Theme, PressableProps>(Pressable);

export type PressableBoxProps = BoxProps<Theme> &
  Omit<PressableProps, 'style' | 'children'> & { children?: ReactNode };

/** A Box with the button role that dims while pressed; the base of everything tappable. */
export function PressableBox(props: PressableBoxProps) {
  return (
    <ThemedPressable role="button" style={({ pressed }) => pressed && styles.pressed} {...props} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
