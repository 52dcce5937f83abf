import type { ReactNode } from 'react';

import { sizes } from '@/theme/theme';

import { Box } from './Box';
import { Text } from './Text';
import { TextLink } from './TextLink';
import type { Action } from './types';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

/** The heading of a group of cards, with an optional link such as "View all". */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      justifyContent="space-between"
      flexWrap="wrap"
      alignContent="center"
      columnGap="sm"
      minHeight={sizes.touchTarget}
      paddingHorizontal="xxs"
    >
      <Text role="heading" variant="subheading" flexShrink={1} paddingVertical="s">
        {title}
      </Text>
      {action && <TextLink {...action} maxWidth="100%" justifyContent="flex-end" />}
    </Box>
  );
}

/** A SectionHeader above its rows or cards, which are 8 points apart. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <Box>
      <SectionHeader {...headerProps} />
      <Box gap="s">{children}</Box>
    </Box>
  );
}
