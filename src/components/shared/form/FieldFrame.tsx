import type { ReactNode } from 'react';

import { Box } from '../Box';
import { Text } from '../Text';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** Replaces `hint` while present. */
  error?: string;
  isOptional?: boolean;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, isOptional, children }: FieldFrameProps) {
  return (
    <Box gap="s">
      {label ? (
        <Box flexDirection="row" flexWrap="wrap" columnGap="xs" paddingHorizontal="xxs">
          <Text variant="caption" flexShrink={1}>
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="textPlaceholder">
              (optional)
            </Text>
          )}
        </Box>
      ) : null}
      {children}
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
          marginHorizontal="xxs"
        >
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textPlaceholder" marginHorizontal="xxs">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}
