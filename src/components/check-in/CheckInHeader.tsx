import type { ReactNode } from 'react';

import { Banner, Box, ScreenHeader, StepProgress, Text } from '@/components/shared';
import type { Color } from '@/theme/theme';

const STEP_COUNT = 4;

interface CheckInHeaderProps {
  stepNumber: number;
  errorMessage?: string;
  actions?: ReactNode;
}

/** The title and progress of every step, with the reason why the last action failed. */
export function CheckInHeader({ stepNumber, errorMessage, actions }: CheckInHeaderProps) {
  return (
    <>
      <ScreenHeader title="Check in" actions={actions} />
      <Box gap="sm" paddingHorizontal="m" paddingBottom="m">
        <StepProgress step={stepNumber} stepCount={STEP_COUNT} />
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      </Box>
    </>
  );
}

interface StepHeadingProps {
  title: string;
  message: string;
  messageColor?: Color;
}

export function StepHeading({ title, message, messageColor = 'textSecondary' }: StepHeadingProps) {
  return (
    <Box gap="xs">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text variant="bodySmall" color={messageColor} aria-live="polite">
        {message}
      </Text>
    </Box>
  );
}
