import { Box, ScreenHeader, StepProgress, Text } from '@/components/shared';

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
      <Box paddingHorizontal="m" paddingBottom="xs">
        <StepProgress {...progress} />
      </Box>
    </>
  );
}

/** The large title that opens one step of a flow. */
export function StepTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Box gap="xs" paddingTop="xs">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="bodySmall" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </Box>
  );
}
