import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { theme } from '@/theme/theme';

import { IsInSheetContext } from '../sheets/sheet-context';
import { MAX_FONT_SCALE } from '../Text';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

// BottomSheetTextInput forwards a TextInput ref, but declares gesture-handler's wrapper type.
const SheetTextInput = BottomSheetTextInput as ComponentType<BareInputProps>;

/** A themed text input without a frame. Inside a Sheet, it moves the sheet above the keyboard. */
export function BareInput({ style, ...props }: BareInputProps) {
  const InputComponent = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <InputComponent
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={theme.colors.textPlaceholder}
      cursorColor={theme.colors.accent}
      selectionColor={Platform.select({
        ios: theme.colors.accent,
        default: theme.colors.accentBorder,
      })}
      selectionHandleColor={theme.colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    color: theme.colors.textPrimary,
    fontFamily: theme.textVariants.defaults.fontFamily,
    fontSize: theme.textVariants.defaults.fontSize,
    // The frame around the input shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
