import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';

interface WedgeInputProps {
  isActive: boolean;
  onScan: (code: string) => void;
}

/** An unseen input that holds the focus for a scanner that types a code and then Enter. */
export function WedgeInput({ isActive, onScan }: WedgeInputProps) {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!isActive) return;
    const takeUnusedFocus = () => {
      if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
    };
    takeUnusedFocus();
    const subscription = Keyboard.addListener('keyboardDidHide', takeUnusedFocus);
    return () => subscription.remove();
  }, [isActive]);

  const submitCode = (code: string) => {
    inputRef.current?.clear();
    if (isActive && code) onScan(code);
  };

  // The input is uncontrolled, because a scanner types faster than React renders.
  return (
    <TextInput
      ref={inputRef}
      aria-label="Hand scanner input"
      style={styles.hidden}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text.trim())}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
