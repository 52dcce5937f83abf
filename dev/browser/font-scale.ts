import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { create } from 'zustand';

/** A forwardRef component, as react-native-web's Text and TextInput are. */
interface TextComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

const useFontScale = create<number>(() => 1);

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function scaleTextComponent(component: TextComponent): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    return render(scaleTextProps(props, useFontScale()), ref);
  };
}

/** Stands in for the phone's text size setting, which react-native-web fixes at 1. */
export function installFontScale(): void {
  for (const component of [Text, TextInput]) {
    scaleTextComponent(component as unknown as TextComponent);
  }
  // This listener is the first, so the app's listeners receive the changed object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = useFontScale.getState();
  });
  window.setFontScale = (fontScale) => {
    useFontScale.setState(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
