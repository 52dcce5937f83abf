import type { ReactNode } from 'react';

import type { Color, Tone } from '@/theme/theme';

import { Box } from './Box';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Tag, type TagProps } from './Tag';
import { Text } from './Text';

const LONG_TITLE_LENGTH = 24;

interface HeroProps {
  title: string;
  titleColor?: Color;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of `icon`, for example `<Avatar size={76} />`. */
  leading?: ReactNode;
  tags?: TagProps[];
}

/** The centred icon or avatar, title and tags at the top of a detail screen or sheet. */
export function Hero({
  title,
  titleColor = 'textPrimary',
  subtitle,
  icon,
  tone,
  leading,
  tags = [],
}: HeroProps) {
  return (
    <Box alignItems="center" gap="s" paddingBottom="xs">
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} size={76} />)}
      <Box alignSelf="stretch" gap="xs">
        <Text
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
          color={titleColor}
          textAlign="center"
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="paragraph" textAlign="center">
            {subtitle}
          </Text>
        ) : null}
      </Box>
      {tags.length > 0 && (
        <Box
          alignSelf="stretch"
          flexDirection="row"
          flexWrap="wrap"
          justifyContent="center"
          gap="s"
        >
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Box>
      )}
    </Box>
  );
}
