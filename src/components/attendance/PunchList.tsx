import type { AttendanceDayDetail, AttendancePunch } from '@/api/schema.gen';
import { DIRECTION_LABELS } from '@/components/door-events/door-event-labels';
import { Section, Text, Timeline, type TimelineItem } from '@/components/shared';
import { joinParts } from '@/lib/format-text';

import { formatPunchTime } from './explain-figures';

const DIRECTION_TONES = { in: 'success', out: 'info' } as const;
const IGNORED_LABELS = { repeat: 'Repeat, ignored', corrected: 'Removed' };

function toTimelineItem(punch: AttendancePunch, date: string): TimelineItem {
  const item = {
    title: `${DIRECTION_LABELS[punch.direction]} ${formatPunchTime(punch.at, date)}`,
    description: joinParts(
      punch.doorName,
      punch.correctionReason && `“${punch.correctionReason}”`,
      punch.approvedByName && `Approved by ${punch.approvedByName}`,
    ),
  };
  if (punch.ignoredReason) return { ...item, tag: { label: IGNORED_LABELS[punch.ignoredReason] } };
  return {
    ...item,
    tone: DIRECTION_TONES[punch.direction],
    tag: punch.source === 'correction' ? { label: 'Correction', tone: 'violet' } : undefined,
  };
}

export function PunchList({ detail: { day, punches } }: { detail: AttendanceDayDetail }) {
  return (
    <Section title="Punches">
      <Timeline items={punches.map((punch) => toTimelineItem(punch, day.date))} />
      {punches.some((punch) => punch.isDirectionDerived) && (
        <Text variant="caption" marginHorizontal="xxs">
          At a terminal with no direction, the punches of a day go in, out, in.
        </Text>
      )}
    </Section>
  );
}
