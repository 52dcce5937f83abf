import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import type { CardRangeEntry, CardRangePreview } from '@/api/schema.gen';
import { RequestErrorBanner } from '@/components/imports/RequestErrorBanner';
import { Banner, Button, CardList, Screen, StepTitle } from '@/components/shared';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useAssignCards } from '@/hooks/use-registration';
import { useStepBack } from '@/hooks/use-step-back';
import { formatCount, formatNumber } from '@/lib/format-text';

import { AssignmentRow } from './AssignmentRow';
import { RegistrationHeader } from './RegistrationHeader';

const MAX_LISTED_NUMBERS = 5;

export const getEntryKey = ({ personId }: CardRangeEntry) => personId;

export function describeRange({ items }: CardRangePreview): string {
  const firstNumber = items[0]?.cardNumber;
  return items.length === 1
    ? `Card ${firstNumber}`
    : `Cards ${firstNumber} to ${items.at(-1)?.cardNumber}`;
}

function describeSkippedNumbers(numbers: string[]): string {
  const unlistedCount = numbers.length - MAX_LISTED_NUMBERS;
  const suffix = unlistedCount > 0 ? ` and ${formatNumber(unlistedCount)} more` : '';
  return `Already in use, so skipped: ${numbers.slice(0, MAX_LISTED_NUMBERS).join(', ')}${suffix}.`;
}

interface RangeStepProps {
  preview: CardRangePreview;
  onSkipUsedNumbers: () => Promise<void>;
  onBack: () => void;
  onAssigned: () => void;
}

export function RangeStep({ preview, onSkipUsedNumbers, onBack, onAssigned }: RangeStepProps) {
  const assignCards = useAssignCards();
  const [idempotencyKey] = useState(randomUUID);
  const [error, setError] = useState<unknown>();
  const conflicts = useMemo(() => preview.items.filter(({ conflict }) => conflict), [preview]);
  const hasConflicts = conflicts.length > 0;

  async function assignPreviewedCards() {
    const assignments = preview.items.map(({ personId, cardNumber }) => ({ personId, cardNumber }));
    await assignCards.submit(assignments, idempotencyKey);
    onAssigned();
  }

  const mainAction = usePendingAction(() => {
    setError(undefined);
    return (hasConflicts ? onSkipUsedNumbers() : assignPreviewedCards()).catch(setError);
  });

  useStepBack(true, () => {
    if (!mainAction.isPending) onBack();
  });

  const footer = (
    <>
      <RequestErrorBanner error={error} />
      <Button
        label={
          hasConflicts
            ? 'Skip numbers in use'
            : `Register ${formatCount(preview.items.length, 'card')}`
        }
        isLoading={mainAction.isPending}
        // Conflicts that remain after skipping are past the server's limit on skipped numbers.
        isDisabled={hasConflicts && preview.skippedNumbers.length > 0}
        onPress={mainAction.submit}
      />
      <Button
        label="Change first number"
        variant="secondary"
        isDisabled={mainAction.isPending}
        onPress={onBack}
      />
    </>
  );

  const listHeader = (
    <>
      <StepTitle title="Check the numbers" subtitle={describeRange(preview)} />
      {hasConflicts && (
        <Banner
          tone="danger"
          title={`${formatCount(conflicts.length, 'number is', 'numbers are')} already in use`}
          message="Skip what is taken, or start from another number."
        />
      )}
      {preview.skippedNumbers.length > 0 && (
        <Banner tone="info" message={describeSkippedNumbers(preview.skippedNumbers)} />
      )}
    </>
  );

  return (
    <Screen header={<RegistrationHeader step={3} />} footer={footer}>
      <CardList
        items={hasConflicts ? conflicts : preview.items}
        getKey={getEntryKey}
        header={listHeader}
        renderItem={(entry) => <AssignmentRow {...entry} />}
      />
    </Screen>
  );
}
