import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

/** Fades content out as it scrolls under the footer that contains this. */
export function FooterFade({ surface }: { surface: 'background' | 'card' }) {
  const { colors } = theme;
  return (
    <LinearGradient colors={[colors[`${surface}Clear`], colors[surface]]} style={styles.fade} />
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -theme.spacing.m,
    right: 0,
    left: 0,
    height: theme.spacing.m,
    pointerEvents: 'none',
  },
});
