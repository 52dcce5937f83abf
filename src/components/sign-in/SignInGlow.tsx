import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { theme } from '@/theme/theme';

export function SignInGlow() {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="sign-in-glow" cx={80} cy={70} r={400} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={theme.colors.accent} stopOpacity={0.16} />
          <Stop offset={1} stopColor={theme.colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#sign-in-glow)" />
    </Svg>
  );
}
