import type { Tone } from '@/theme/theme';

import { Box } from './Box';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { TONE_ICONS } from './tone-icons';
import type { Action } from './types';
import { useIsLargeText } from './use-is-large-text';

const MAX_INLINE_ACTION_LENGTH = 8;

export interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  secondaryAction?: Action;
}

/** An inline notice in a tone. One short action sits beside the text, any others under it. */
export function Banner({
  title,
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  secondaryAction,
}: BannerProps) {
  const isLargeText = useIsLargeText();
  const isActionInline =
    action && !secondaryAction && !isLargeText && action.label.length <= MAX_INLINE_ACTION_LENGTH;
  const hasActionRow = action && !isActionInline;

  return (
    <Card
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      tone={tone}
      flexDirection="row"
      alignItems={hasActionRow ? 'flex-start' : 'center'}
      gap="sm"
      paddingHorizontal="sm"
      paddingVertical="none"
      borderRadius="input"
    >
      <Box paddingVertical="sm" paddingLeft="xxs">
        <Icon name={icon} size={20} color={tone} />
      </Box>
      <Box flex={1} gap="xxs" paddingTop="sm" paddingBottom={hasActionRow ? 'none' : 'sm'}>
        {title ? (
          <Text variant="rowTitle" fontSize={15} lineHeight={20} color={`${tone}Light`}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={`${tone}Light`} opacity={title ? 0.85 : 1}>
            {message}
          </Text>
        ) : null}
        {hasActionRow && (
          <Box flexDirection="row" flexWrap="wrap" columnGap="l">
            <TextLink {...action} color="textPrimary" maxWidth="100%" />
            {secondaryAction && (
              <TextLink {...secondaryAction} color="textPrimary" maxWidth="100%" />
            )}
          </Box>
        )}
      </Box>
      {isActionInline && <TextLink {...action} color="textPrimary" />}
    </Card>
  );
}
