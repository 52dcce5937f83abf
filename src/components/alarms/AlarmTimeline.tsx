import type { Alarm } from '@/api/schema.gen';
import { Timeline, type TagProps, type TimelineItem } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { describeAlarmCause } from '@/lib/alarm-labels';
import { joinParts } from '@/lib/format-text';
import { formatDate, formatTime } from '@/lib/format-time';
import { isSiteToday } from '@/lib/recent-time';

const UNSENT_TAG: TagProps = { label: 'Not sent yet', tone: 'info' };

/** A step without a time is still in the write queue. */
function buildStep(verb: string, at: string | undefined, nowMs: number): TimelineItem {
  if (!at) return { title: verb, tag: UNSENT_TAG };
  const day = isSiteToday(at, nowMs) ? '' : ` ${formatDate(at)}`;
  return { title: `${verb}${day} at ${formatTime(at)}` };
}

function describeAuthor(name: string | undefined, note: string | undefined): string {
  return joinParts(name, note && `“${note}”`);
}

export function AlarmTimeline({ alarm }: { alarm: Alarm }) {
  const nowMs = useNow();
  const raised: TimelineItem = {
    ...buildStep('Raised', alarm.raisedAt, nowMs),
    description: describeAlarmCause(alarm),
    tone: 'danger',
  };
  const acknowledged: TimelineItem =
    alarm.state === 'open'
      ? { title: 'Not acknowledged yet', description: "Let others know that you're on it" }
      : {
          ...buildStep('Acknowledged', alarm.ackAt, nowMs),
          description: describeAuthor(alarm.ackByName, alarm.ackNote),
          tone: 'accent',
        };
  const resolved: TimelineItem =
    alarm.state === 'resolved'
      ? {
          ...buildStep('Resolved', alarm.resolvedAt, nowMs),
          description: describeAuthor(alarm.resolvedByName, alarm.note),
          tone: 'success',
        }
      : { title: 'Not resolved yet', description: 'Resolving needs a note' };

  return <Timeline items={[raised, acknowledged, resolved]} />;
}
