import { useWindowDimensions } from 'react-native';

import { Box } from './Box';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';

// In a shorter window, a full-size illustration pushes the action out of view.
const MIN_TALL_WINDOW_HEIGHT = 760;

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** A secondary button unless it has a `variant`. */
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant' | 'isLoading'>;
  /** The smaller form, for one section of a screen or a sheet. */
  isCompact?: boolean;
}

/** An illustration, one sentence and the next action, centred in the available space. */
export function EmptyState({ illustration, title, message, action, isCompact }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isSmall = isCompact || height / fontScale < MIN_TALL_WINDOW_HEIGHT;
  return (
    <Box
      flexGrow={isCompact ? 0 : 1}
      alignItems="center"
      justifyContent="center"
      gap={isSmall ? 's' : 'm'}
      paddingHorizontal="m"
      paddingVertical={isSmall ? 'm' : 'xl'}
    >
      <Illustration name={illustration} width={isSmall ? 112 : 200} />
      <Box width="100%" maxWidth={310} gap={isCompact ? 'xxs' : 's'}>
        <Text role="heading" variant={isCompact ? 'rowTitle' : 'heading'} textAlign="center">
          {title}
        </Text>
        {message ? (
          <Text variant={isCompact ? 'caption' : 'paragraph'} textAlign="center">
            {message}
          </Text>
        ) : null}
      </Box>
      {action && (
        <Button
          variant="secondary"
          size={isCompact ? 'small' : 'regular'}
          maxWidth="100%"
          marginTop="xs"
          paddingHorizontal={isCompact ? 'l' : 'xl'}
          {...action}
        />
      )}
    </Box>
  );
}
