import { useWindowDimensions } from 'react-native';

import { theme, type Tone } from '@/theme/theme';

import { Box } from './Box';
import { Card } from './Card';
import { Tag, type TagProps } from './Tag';
import { MAX_FONT_SCALE, Text } from './Text';

const DOT_SIZE = 12;

export interface TimelineItem {
  title: string;
  description?: string;
  /** Left out for a step that has not happened yet. */
  tone?: Tone;
  tag?: TagProps;
}

/** A card of steps in order, joined by a line. */
export function Timeline({ items }: { items: TimelineItem[] }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const dotOffset = (theme.textVariants.rowTitle.lineHeight * fontScale - DOT_SIZE) / 2;
  return (
    <Card>
      {items.map(({ title, description, tone, tag }, index) => {
        const isLast = index === items.length - 1;
        return (
          <Box key={index} accessible flexDirection="row" gap="sm">
            <Box alignItems="center" gap="xs" style={{ paddingTop: dotOffset }}>
              <Box
                width={DOT_SIZE}
                height={DOT_SIZE}
                borderRadius="pill"
                backgroundColor={tone ?? 'muted'}
              />
              {!isLast && <Box flex={1} width={2} borderRadius="pill" backgroundColor="border" />}
            </Box>
            <Box flex={1} gap="xxs" paddingBottom={isLast ? 'none' : 'sm'}>
              <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="s">
                <Text variant="rowTitle" flexShrink={1}>
                  {title}
                </Text>
                {tag && <Tag {...tag} />}
              </Box>
              {description ? <Text variant="caption">{description}</Text> : null}
            </Box>
          </Box>
        );
      })}
    </Card>
  );
}
