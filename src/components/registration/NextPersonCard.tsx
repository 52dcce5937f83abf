import type { PersonSummary } from '@/api/schema.gen';
import { Avatar, Card, Hero, ProgressBar, Text, type TagProps } from '@/components/shared';
import { formatNumber, joinParts } from '@/lib/format-text';

const LISTENING_TAG: TagProps = { label: 'Waiting for a card', tone: 'success', hasDot: true };
const DISCONNECTED_TAG: TagProps = { label: 'Not connected', tone: 'danger', hasDot: true };

interface NextPersonCardProps {
  person: PersonSummary;
  doorName: string;
  doneCount: number;
  totalCount: number;
  isConnected: boolean;
}

/** Says whose card to present now. */
export function NextPersonCard({
  person,
  doorName,
  doneCount,
  totalCount,
  isConnected,
}: NextPersonCardProps) {
  return (
    <Card aria-live="polite" gap="sm" borderColor="accentBorder">
      <Text variant="label" color="accent" textAlign="center">
        Present a card at {doorName} for
      </Text>
      <Hero
        leading={<Avatar name={person.fullName} size={76} />}
        title={person.fullName}
        subtitle={joinParts(
          person.employeeCode,
          `${formatNumber(doneCount + 1)} of ${formatNumber(totalCount)}`,
        )}
        tags={[isConnected ? LISTENING_TAG : DISCONNECTED_TAG]}
      />
      <ProgressBar label="Registration progress" value={doneCount} max={totalCount} />
    </Card>
  );
}
