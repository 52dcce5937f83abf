import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { NARROW_WINDOW_WIDTH, sizes, theme } from '@/theme/theme';

import { Box } from './Box';
import { IconButton } from './IconButton';
import { useIsTabScreen } from './screen-insets';
import { Text } from './Text';
import { useScaledWindowWidth } from './use-is-large-text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons or a TextLink at the trailing edge. */
  actions?: ReactNode;
  /** Replaces the title on a tab, for example with the site switcher. */
  leading?: ReactNode;
}

/** A large title on a tab; a back button and a centred title on a pushed screen. */
export function ScreenHeader(props: ScreenHeaderProps) {
  return useIsTabScreen() ? <TabHeader {...props} /> : <StackHeader {...props} />;
}

function TabHeader({ title, subtitle, actions, leading }: ScreenHeaderProps) {
  return (
    <Box flexDirection="row" alignItems="center" gap="s" paddingHorizontal="m" paddingBottom="sm">
      <Box flex={1} minHeight={sizes.touchTarget} justifyContent="center">
        {leading ?? (
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        )}
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Box>
      {actions}
    </Box>
  );
}

function StackHeader({ title, subtitle, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(0);
  const isNarrow = useScaledWindowWidth() < NARROW_WINDOW_WIDTH;
  // Mirroring the actions' width centres the title. A narrow window has room for one icon's only.
  const maxSpacerWidth = isNarrow ? theme.spacing.sm : Infinity;
  const spacerWidth = Math.min(Math.max(0, actionsWidth - sizes.touchTarget), maxSpacerWidth);
  return (
    <Box flexDirection="row" alignItems="center" paddingHorizontal="xs" paddingBottom="sm">
      <IconButton icon="chevron-back" label="Back" variant="plain" onPress={navigation.goBack} />
      <Box width={spacerWidth} />
      <Box flex={1} paddingHorizontal="xs">
        <Text
          role="heading"
          variant="subheading"
          textAlign="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" textAlign="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </Box>
      <Box
        flexDirection="row"
        justifyContent="flex-end"
        gap="s"
        minWidth={sizes.touchTarget}
        paddingRight="sm"
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </Box>
    </Box>
  );
}
