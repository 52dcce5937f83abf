import type { Tone } from '@/theme/theme';

import { Box } from './Box';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  max?: number;
  tone?: Tone;
}

/** A bar filled to `value` out of `max`. */
export function ProgressBar({ label, value, max = 1, tone = 'accent' }: ProgressBarProps) {
  const percent = max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      height={6}
      borderRadius="pill"
      backgroundColor="border"
      overflow="hidden"
    >
      <Box width={`${percent}%`} height="100%" borderRadius="pill" backgroundColor={tone} />
    </Box>
  );
}

interface StepProgressProps {
  /** The current step, counted from 1. */
  step: number;
  stepCount: number;
}

/** One segment for each step of a flow, filled up to the current one. */
export function StepProgress({ step, stepCount }: StepProgressProps) {
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={`Step ${step} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      flexDirection="row"
      gap="s"
      marginBottom="s"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <Box
          key={index}
          flex={1}
          height={4}
          borderRadius="pill"
          backgroundColor={index < step ? 'accent' : 'border'}
        />
      ))}
    </Box>
  );
}
