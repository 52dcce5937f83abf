import type { ReactNode } from 'react';

import { sizes, type Color, type Tone } from '@/theme/theme';

import { Box } from './Box';
import { Card } from './Card';
import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Text } from './Text';
import { useIsLargeText } from './use-is-large-text';

export interface DetailItem {
  label: string;
  /** Text, or an element such as a Tag. An item without a value is left out. */
  value: ReactNode;
  color?: Color;
  onPress?: () => void;
}

interface DetailListProps {
  items: DetailItem[];
  tone?: Tone;
}

/** A card of label and value pairs. */
export function DetailList({ items, tone }: DetailListProps) {
  const visibleItems = items.filter(({ value }) => value || value === 0);
  if (visibleItems.length === 0) return null;
  // A link needs a full touch target, and the other rows match it to keep an even rhythm.
  const minHeight = visibleItems.some(({ onPress }) => onPress) ? sizes.touchTarget : undefined;
  return (
    <Card tone={tone} paddingVertical="s">
      {visibleItems.map((item) => (
        <DetailRow key={item.label} {...item} minHeight={minHeight} />
      ))}
    </Card>
  );
}

function DetailRow({
  label,
  value,
  onPress,
  color = onPress ? 'accent' : 'textPrimary',
  minHeight,
}: DetailItem & { minHeight?: number }) {
  const isStacked = useIsLargeText();
  const content = (
    <Box flexDirection={isStacked ? 'column' : 'row'} columnGap="m" paddingVertical="s">
      <Text variant="bodySmall" color="textSecondary" maxWidth={isStacked ? '100%' : '50%'}>
        {label}
      </Text>
      <Box
        flex={isStacked ? undefined : 1}
        flexDirection="row"
        alignItems="center"
        justifyContent={isStacked ? 'flex-start' : 'flex-end'}
        gap="xs"
      >
        {typeof value === 'object' ? (
          value
        ) : (
          <Text
            variant="label"
            color={color}
            textAlign={isStacked ? 'left' : 'right'}
            flexShrink={1}
          >
            {value}
          </Text>
        )}
        {onPress && <Icon name="chevron-forward" size={16} color={color} />}
      </Box>
    </Box>
  );
  const layout = { minHeight, justifyContent: 'center' } as const;
  if (!onPress)
    return (
      <Box accessible {...layout}>
        {content}
      </Box>
    );
  return (
    <PressableBox onPress={() => onPress()} {...layout}>
      {content}
    </PressableBox>
  );
}
