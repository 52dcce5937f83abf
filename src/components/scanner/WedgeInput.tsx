import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

/** Dragging a list blurs every input, and without an on-screen keyboard no event reports that. */
const FOCUS_CHECK_INTERVAL_MS = 500;

interface WedgeInputProps {
  isPaused?: boolean;
  onScan: (code: string) => void;
}

/**
 * A hidden input that holds the focus for a scanner that types a code and then Enter. Keep it out
 * of lists, because a phone scrolls to an input that takes the focus.
 */
export function WedgeInput({ isPaused, onScan }: WedgeInputProps) {
  const isActive = useIsFocused() && !isPaused;
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!isActive) return;
    const takeUnusedFocus = () => {
      if (!TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
    };
    takeUnusedFocus();
    const timer = setInterval(takeUnusedFocus, FOCUS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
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
