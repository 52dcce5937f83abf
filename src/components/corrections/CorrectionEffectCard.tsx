import type { QueryOf } from '@/api/request';
import type { CorrectionEffect, CorrectionFigures } from '@/api/schema.gen';
import { LiveFigures } from '@/components/approvals/LiveFigures';
import { formatPunchTime } from '@/components/attendance/explain-figures';
import { Banner, Box, Card, Icon, Text } from '@/components/shared';
import { useCorrectionEffect, useCorrectionPreview } from '@/hooks/use-corrections';
import { formatDuration } from '@/lib/format-time';

const OFFLINE_MESSAGE = "You're offline, so the effect on this day can't be shown.";

/** What approving a pending correction would do to the day on `date`. */
export function PendingCorrectionEffect({
  correctionId,
  date,
}: {
  correctionId: string;
  date: string;
}) {
  return (
    <LiveFigures query={useCorrectionEffect(correctionId)} offlineMessage={OFFLINE_MESSAGE}>
      {(effect) => <EffectCard effect={effect} date={date} />}
    </LiveFigures>
  );
}

/** What the correction in a form would do to its day. */
export function DraftCorrectionEffect(draft: QueryOf<'/punch-correction-preview'>) {
  return (
    <LiveFigures query={useCorrectionPreview(draft)} offlineMessage={OFFLINE_MESSAGE}>
      {(effect) => <EffectCard effect={effect} date={draft.date} />}
    </LiveFigures>
  );
}

function listChanges(before: CorrectionFigures, after: CorrectionFigures, date: string) {
  const formatPunch = (at: string | undefined) => (at ? formatPunchTime(at, date) : 'None');
  const formattersByLabel: Record<string, (figures: CorrectionFigures) => string> = {
    'First in': ({ firstIn }) => formatPunch(firstIn),
    'Last out': ({ lastOut }) => formatPunch(lastOut),
    Worked: ({ workedMin }) => formatDuration(workedMin),
    Late: ({ lateMin }) => formatDuration(lateMin),
    'Left early': ({ earlyMin }) => formatDuration(earlyMin),
    Overtime: ({ overtimeMin }) => formatDuration(overtimeMin),
  };
  return Object.entries(formattersByLabel)
    .map(([label, format]) => ({ label, from: format(before), to: format(after) }))
    .filter(({ from, to }) => from !== to);
}

function EffectCard({
  effect: { before, after, refusal },
  date,
}: {
  effect: CorrectionEffect;
  date: string;
}) {
  if (!after) return <Banner tone="danger" message={refusal} />;
  const changes = listChanges(before, after, date);

  return (
    <Card gap="s" aria-live="polite">
      <Text variant="labelStrong">
        {changes.length > 0 ? 'How the day changes' : "The day's figures stay the same"}
      </Text>
      {changes.map(({ label, from, to }) => (
        <Box
          key={label}
          accessible
          role="group"
          aria-label={`${label}: from ${from} to ${to}`}
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          columnGap="s"
        >
          <Text variant="bodySmall" color="textSecondary" flexGrow={1}>
            {label}
          </Text>
          <Text variant="bodySmall" color="textSecondary" isTabular>
            {from}
          </Text>
          <Icon name="arrow-forward" size={14} color="textSecondary" />
          <Text variant="labelStrong" isTabular>
            {to}
          </Text>
        </Box>
      ))}
    </Card>
  );
}
