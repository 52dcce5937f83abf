import { StepHeader } from '@/components/imports/StepHeader';

/** The steps are: people, method, cards and result. */
export function RegistrationHeader({ step }: { step: 1 | 2 | 3 | 4 }) {
  return <StepHeader title="Bulk registration" step={step} stepCount={4} />;
}
