import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { theme } from '@/theme/theme';

import { Box } from '../Box';

/** Dims the screen behind a sheet. Screen readers close the sheet by its own controls instead. */
export function SheetBackdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[style, fadeStyle]}>
      <Pressable testID="sheet-backdrop" tabIndex={-1} onPress={onPress} style={styles.backdrop} />
    </Animated.View>
  );
}

/** The rounded surface of a sheet. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <Box
      backgroundColor="card"
      borderTopLeftRadius="sheet"
      borderTopRightRadius="sheet"
      style={style}
    />
  );
}

/** The drag indicator at the top of a sheet. */
export function SheetHandle() {
  return (
    <Box alignItems="center" justifyContent="center" height={24}>
      <Box width={40} height={5} borderRadius="pill" backgroundColor="muted" />
    </Box>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: theme.colors.backdrop },
});
