import {
  TabBarLayoutCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Box } from '@/components/shared/Box';
import { CountBadge } from '@/components/shared/CountBadge';
import { PressableBox } from '@/components/shared/PressableBox';
import { SlidingIndicator } from '@/components/shared/SlidingIndicator';
import { Text } from '@/components/shared/Text';
import { NARROW_WINDOW_WIDTH, theme } from '@/theme/theme';

import { getTabLabelSize, type TabLabelSize } from './tab-label-size';

const BAR_HEIGHT = 66;
const ICON_SIZE = 23;

/** The floating pill tab bar. It reports its height so that screens can keep content clear of it. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportLayout = useContext(TabBarLayoutCallbackContext);
  const { width } = useWindowDimensions();
  const barMargin = width < NARROW_WINDOW_WIDTH ? 's' : 'm';
  const labelSize = getTabLabelSize(
    state.routes.map((route) => descriptors[route.key]?.options.title ?? route.name),
    width - 2 * (theme.spacing[barMargin] + theme.spacing.xs),
  );

  const selectTab = (route: (typeof state.routes)[number], isFocused: boolean) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  };

  return (
    <Box
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
      paddingHorizontal={barMargin}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, theme.spacing.m) }]}
    >
      <LinearGradient
        colors={[theme.colors.backgroundClear, theme.colors.background]}
        locations={[0, 0.75]}
        style={styles.fade}
      />
      <Box paddingHorizontal="xs">
        <TabBarBackground />
        <Box role="tablist" flexDirection="row" height={BAR_HEIGHT}>
          <SlidingIndicator index={state.index} itemCount={state.routes.length} color="highlight" />
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              options={{ title: route.name, ...descriptors[route.key]?.options }}
              isFocused={index === state.index}
              labelSize={labelSize}
              onPress={() => selectTab(route, index === state.index)}
            />
          ))}
        </Box>
      </Box>
    </Box>
  );
}

function TabBarBackground() {
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme="dark" style={[StyleSheet.absoluteFill, styles.pill]} />;
  }
  return (
    <Box overflow="hidden" style={[StyleSheet.absoluteFill, styles.pill]}>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <Box
        flex={1}
        backgroundColor="tabBar"
        borderWidth={1}
        borderColor="border"
        style={styles.pill}
      />
    </Box>
  );
}

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isFocused: boolean;
  labelSize: TabLabelSize;
  onPress: () => void;
}

function TabButton({ options, isFocused, labelSize, onPress }: TabButtonProps) {
  const { title, tabBarIcon, tabBarBadge } = options;
  const color = isFocused ? 'accent' : 'textSecondary';
  return (
    <PressableBox
      role="tab"
      aria-selected={isFocused}
      aria-label={tabBarBadge ? `${title}, ${tabBarBadge} waiting` : title}
      onPress={onPress}
      flex={1}
      alignItems="center"
      justifyContent="center"
      gap="xxs"
    >
      {tabBarIcon?.({ focused: isFocused, color: theme.colors[color], size: ICON_SIZE })}
      <Text variant="micro" {...labelSize} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
      <Box position="absolute" top={7} left="54%">
        <CountBadge count={Number(tabBarBadge ?? 0)} />
      </Box>
    </PressableBox>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { position: 'absolute', top: -24, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  pill: { borderRadius: BAR_HEIGHT / 2 },
});
