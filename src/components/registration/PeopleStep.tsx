import { PeopleSelector, type PeopleSelectorProps } from '@/components/people/PeopleSelector';
import { useEmptyPeopleState } from '@/components/people/use-empty-people-state';
import { Button, EmptyState, Screen, StepTitle, useIsLargeText } from '@/components/shared';
import { usePeople } from '@/hooks/use-people';
import { formatCount, formatNumber } from '@/lib/format-text';

import { RegistrationHeader } from './RegistrationHeader';

const MAX_PERSON_COUNT = 5000;
const PEOPLE_WITHOUT_A_CARD = { active: true, hasCard: false };

interface PeopleStepProps extends Pick<PeopleSelectorProps, 'selectedPeople' | 'onChange'> {
  onContinue: () => void;
}

function getButtonLabel(personCount: number): string {
  if (personCount > MAX_PERSON_COUNT) return `Select at most ${formatNumber(MAX_PERSON_COUNT)}`;
  return `Continue with ${formatCount(personCount, 'person', 'people')}`;
}

export function PeopleStep({ onContinue, ...selection }: PeopleStepProps) {
  const emptyState = useEmptyPeopleState();
  const hasNoPeople = usePeople({ active: true }).firstPage?.items.length === 0;
  const isLargeText = useIsLargeText();
  const personCount = selection.selectedPeople.length;
  const header = <RegistrationHeader step={1} />;

  if (hasNoPeople) {
    return (
      <Screen header={header}>
        <EmptyState {...emptyState} />
      </Screen>
    );
  }

  const footer = personCount > 0 && (
    <Button
      label={getButtonLabel(personCount)}
      isDisabled={personCount > MAX_PERSON_COUNT}
      onPress={onContinue}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {/* It does not scroll, so at large text sizes it would leave no room for the list. */}
      {!isLargeText && <StepTitle title="Who needs a card?" />}
      <PeopleSelector {...selection} initialFilter={PEOPLE_WITHOUT_A_CARD} empty={emptyState} />
    </Screen>
  );
}
