import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { theme, type Color } from '@/theme/theme';

// Reanimated skips a timing animation when the system asks for reduced motion.
const TIMING_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SlidingIndicatorProps {
  index: number;
  itemCount: number;
  color: Color;
}

/** The pill that slides behind the selected item in a row of `itemCount` equal-width items. */
export function SlidingIndicator({ index, itemCount, color }: SlidingIndicatorProps) {
  const widthPercent = 100 / itemCount;
  const position = useDerivedValue(() => withTiming(index, TIMING_CONFIG));
  const positionStyle = useAnimatedStyle(() => ({ left: `${position.get() * widthPercent}%` }));
  return (
    <Animated.View
      style={[
        styles.indicator,
        { width: `${widthPercent}%`, backgroundColor: theme.colors[color] },
        positionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: theme.spacing.xs,
    bottom: theme.spacing.xs,
    borderRadius: theme.borderRadii.pill,
  },
});
