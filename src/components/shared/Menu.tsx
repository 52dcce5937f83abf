import { Children, type ReactNode } from 'react';

import { sizes, type Tone } from '@/theme/theme';

import { Box } from './Box';
import { Card } from './Card';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { PressableBox } from './PressableBox';
import { Text } from './Text';
import { useHasRoomForPicture } from './use-is-large-text';

interface MenuGroupProps {
  title?: string;
  /** A note under the card. */
  hint?: string;
  children: ReactNode;
}

/** The heading above a MenuGroup, or above what stands in for one. */
export function MenuTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" marginTop="s" marginLeft="xxs">
      {title}
    </Text>
  );
}

/** One card of MenuRows or SwitchRows, with dividers between them. */
export function MenuGroup({ title, hint, children }: MenuGroupProps) {
  return (
    <Box gap="s">
      {title ? <MenuTitle title={title} /> : null}
      <Card paddingVertical="none">
        {Children.map(Children.toArray(children), (row, index) => (
          <Box borderTopWidth={index === 0 ? 0 : 1} borderColor="raised">
            {row}
          </Box>
        ))}
      </Card>
      {hint ? (
        <Text variant="caption" marginHorizontal="xxs">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

export interface MenuRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  count?: number;
  isDestructive?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
}

/** A row of a MenuGroup that opens a screen, runs a command or shows a value. */
export function MenuRow({
  label,
  description,
  icon,
  tone = 'accent',
  value,
  count = 0,
  isDestructive = false,
  onPress,
  hasChevron = Boolean(onPress) && !isDestructive,
}: MenuRowProps) {
  const hasRoomForPicture = useHasRoomForPicture();
  const content = (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="sm"
      minHeight={sizes.input}
      paddingVertical={description ? 'sm' : 's'}
    >
      {icon && hasRoomForPicture && (
        <IconBadge icon={icon} tone={isDestructive ? 'danger' : tone} size={36} />
      )}
      <Box flex={1}>
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap="sm"
        >
          <Text variant="rowTitle" color={isDestructive ? 'danger' : 'textPrimary'} flexShrink={1}>
            {label}
          </Text>
          {value ? (
            <Text variant="bodySmall" color="textSecondary" flexShrink={1}>
              {value}
            </Text>
          ) : null}
        </Box>
        {description ? <Text variant="caption">{description}</Text> : null}
      </Box>
      <CountBadge count={count} tone="accent" />
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Box>
  );
  if (!onPress) return <Box accessible>{content}</Box>;
  return <PressableBox onPress={() => onPress()}>{content}</PressableBox>;
}
