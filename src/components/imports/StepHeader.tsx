import { Box, ScreenHeader, StepProgress } from '@/components/shared';

interface StepHeaderProps {
  title: string;
  /** Counted from 1. */
  step: number;
  stepCount: number;
}

/** The screen header of a flow, with its progress. */
export function StepHeader({ title, ...progress }: StepHeaderProps) {
  return (
    <>
      <ScreenHeader title={title} />
      <Box paddingHorizontal="m" paddingBottom="s">
        <StepProgress {...progress} />
      </Box>
    </>
  );
}
