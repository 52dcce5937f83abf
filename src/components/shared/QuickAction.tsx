import type { PropsWithChildren } from 'react';

import type { Tone } from '@/theme/theme';

import { Box } from './Box';
import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Text } from './Text';
import type { Action } from './types';
import { useIsLargeText } from './use-is-large-text';

/** A round shortcut with its label underneath. */
export function QuickAction({
  icon,
  label,
  onPress,
  tone = 'accent',
}: Required<Action> & { tone?: Tone }) {
  const isLargeText = useIsLargeText();
  return (
    <PressableBox
      onPress={() => onPress()}
      flexGrow={1}
      flexBasis={isLargeText ? '45%' : '22%'}
      alignItems="center"
      gap="xs"
    >
      <Box
        width={60}
        height={60}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor="raised"
      >
        <Icon name={icon} size={26} color={tone} />
      </Box>
      <Text variant="caption" textAlign="center">
        {label}
      </Text>
    </PressableBox>
  );
}

/** Lays QuickActions out four to a line. */
export function QuickActionRow({ children }: PropsWithChildren) {
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s" paddingTop="xs">
      {children}
    </Box>
  );
}
