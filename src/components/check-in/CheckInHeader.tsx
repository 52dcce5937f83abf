import type { ReactNode } from 'react';

import { Banner, Box, ScreenHeader, StepProgress } from '@/components/shared';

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
