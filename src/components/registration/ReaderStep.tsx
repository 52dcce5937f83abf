import { useMemo } from 'react';

import type { PersonSummary } from '@/api/schema.gen';
import { RequestErrorBanner } from '@/components/imports/RequestErrorBanner';
import { Banner, Button, CardList, FieldRow, Hero, Screen } from '@/components/shared';
import { useDoorNames } from '@/hooks/use-doors';
import { useReaderSession, type ReaderConnection } from '@/hooks/use-registration';
import { useStepBack } from '@/hooks/use-step-back';
import { formatCount } from '@/lib/format-text';
import type { RegistrationEntry } from '@/store/reader-session';

import { AssignmentRow } from './AssignmentRow';
import { NextPersonCard } from './NextPersonCard';
import { RegistrationHeader } from './RegistrationHeader';
import { StopGuard } from './StopGuard';

const getEntryKey = ({ person }: RegistrationEntry) => person.id;

interface ReaderStepProps {
  people: PersonSummary[];
  connection: ReaderConnection;
  onBack: () => void;
  onFinish: () => void;
}

export function ReaderStep({ people, connection, onBack, onFinish }: ReaderStepProps) {
  const session = useReaderSession(people, connection);
  const { entries, failure, readerError } = session;
  const door = useDoorNames().items.find(({ id }) => id === connection.doorId);
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);
  const nextPerson = people[entries.length];
  const cardCount = entries.filter(({ card }) => card).length;
  const skippedCount = entries.length - cardCount;
  const isPending = session.pendingCount > 0;
  useStepBack(entries.length === 0, onBack);

  const footer = (
    <>
      {failure ? <Banner tone="danger" {...failure} /> : <RequestErrorBanner error={readerError} />}
      <FieldRow>
        <Button
          label="Undo"
          icon="arrow-undo-outline"
          variant="secondary"
          isDisabled={isPending || entries.length === 0}
          onPress={session.undoLastEntry}
        />
        {nextPerson ? (
          <Button
            label="Skip"
            icon="play-skip-forward-outline"
            variant="secondary"
            isDisabled={isPending}
            onPress={session.skipPerson}
          />
        ) : (
          <Button label="Done" isDisabled={isPending} onPress={onFinish} />
        )}
      </FieldRow>
    </>
  );

  const status = nextPerson ? (
    <NextPersonCard
      person={nextPerson}
      doorName={door?.name ?? 'the reader'}
      doneCount={entries.length}
      totalCount={people.length}
      isConnected={!readerError}
    />
  ) : (
    <Hero
      icon="checkmark"
      tone="success"
      title={`${formatCount(cardCount, 'card')} registered`}
      subtitle={
        skippedCount > 0 ? `${formatCount(skippedCount, 'person', 'people')} skipped` : undefined
      }
    />
  );

  return (
    <Screen header={<RegistrationHeader step={nextPerson ? 3 : 4} />} footer={footer}>
      <CardList
        items={newestFirst}
        getKey={getEntryKey}
        header={status}
        renderItem={({ person, card }) => (
          <AssignmentRow {...person} cardNumber={card?.cardNumber} />
        )}
      />
      {nextPerson && entries.length > 0 && (
        <StopGuard remainingCount={people.length - entries.length} />
      )}
    </Screen>
  );
}
