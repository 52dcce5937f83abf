import { createText } from '@shopify/restyle';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/theme/theme';

export const MAX_FONT_SCALE = 2;

const ThemedText = createText<Theme>();

type TextProps = ComponentProps<typeof ThemedText> & {
  /** Gives every digit the same width, for figures in columns. */
  isTabular?: boolean;
};

/** Text in one of the theme's variants; it follows the system text size up to 200%. */
export function Text({ isTabular, style, ...props }: TextProps) {
  return (
    <ThemedText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      minWidth={0}
      style={[isTabular && styles.tabular, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
