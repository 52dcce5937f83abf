import { PeopleSelector, type PeopleSelectorProps } from '@/components/people/PeopleSelector';
import { Button, Screen } from '@/components/shared';
import { formatCount, formatNumber } from '@/lib/format-text';

import { RegistrationHeader } from './RegistrationHeader';

const MAX_PERSON_COUNT = 5000;
const PEOPLE_WITHOUT_A_CARD = { active: true, hasCard: false };

interface PeopleStepProps extends Pick<PeopleSelectorProps, 'selectedPeople' | 'onChange'> {
  onContinue: () => void;
}

function getButtonLabel(personCount: number): string {
  if (personCount === 0) return 'Select who needs a card';
  if (personCount > MAX_PERSON_COUNT) return `Select at most ${formatNumber(MAX_PERSON_COUNT)}`;
  return `Continue with ${formatCount(personCount, 'person', 'people')}`;
}

export function PeopleStep({ onContinue, ...selection }: PeopleStepProps) {
  const personCount = selection.selectedPeople.length;
  const footer = (
    <Button
      label={getButtonLabel(personCount)}
      isDisabled={personCount === 0 || personCount > MAX_PERSON_COUNT}
      onPress={onContinue}
    />
  );
  return (
    <Screen header={<RegistrationHeader step={1} />} footer={footer}>
      <PeopleSelector {...selection} initialFilter={PEOPLE_WITHOUT_A_CARD} />
    </Screen>
  );
}
