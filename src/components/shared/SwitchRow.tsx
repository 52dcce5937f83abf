import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { sizes, theme } from '@/theme/theme';

import { Box } from './Box';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { PressableBox } from './PressableBox';
import { Text } from './Text';
import { useHasRoomForPicture } from './use-is-large-text';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * theme.spacing.xxs;

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** An on/off setting whose whole row is the switch. Put it in a MenuGroup. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  const hasRoomForPicture = useHasRoomForPicture();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <PressableBox
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      flexDirection="row"
      alignItems="center"
      gap="sm"
      minHeight={sizes.input}
      paddingVertical="sm"
    >
      {icon && hasRoomForPicture && (
        <IconBadge icon={icon} tone={isDisabled ? 'neutral' : 'accent'} size={36} />
      )}
      <Box flex={1}>
        <Text variant="rowTitle" color={isDisabled ? 'textSecondary' : 'textPrimary'}>
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </Box>
      <Box
        width={TRACK_WIDTH}
        padding="xxs"
        borderRadius="pill"
        backgroundColor={value ? 'accent' : 'muted'}
        opacity={isDisabled ? 0.4 : 1}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Box>
    </PressableBox>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: theme.colors.white,
  },
});
