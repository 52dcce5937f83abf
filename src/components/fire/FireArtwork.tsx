import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { Box, Icon } from '@/components/shared';
import { theme } from '@/theme/theme';

export function FireBackground() {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="fire-glow" cx="50%" cy="30%" r="68%">
          <Stop offset={0} stopColor={theme.colors.fire} />
          <Stop offset={1} stopColor={theme.colors.fireDeep} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#fire-glow)" />
    </Svg>
  );
}

/** A flame on a white disc, inside two pulsing rings. */
export function FireBeacon({ size }: { size: number }) {
  const scale = useSharedValue(0.88);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: 600 }), -1, true));
  }, [scale]);

  return (
    <Box aria-hidden width={size} height={size} alignItems="center" justifyContent="center">
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={50} fill={theme.colors.white} opacity={0.09} />
          <Circle cx={50} cy={50} r={39} fill={theme.colors.white} opacity={0.17} />
        </Svg>
      </Animated.View>
      <Box
        width="58%"
        height="58%"
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor="white"
      >
        <Icon name="flame" size={Math.round(size * 0.31)} color="fire" />
      </Box>
    </Box>
  );
}
