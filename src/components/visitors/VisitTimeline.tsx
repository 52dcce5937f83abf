import type { DeliveryState, VisitActivity, VisitEventKind, Visitor } from '@/api/schema.gen';
import {
  Banner,
  ListSkeleton,
  QueryContent,
  Section,
  Timeline,
  type BannerProps,
  type TimelineItem,
} from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { useQueuedRow } from '@/hooks/use-pending-writes';
import { useIsReception, useVisitActivity } from '@/hooks/use-visitors';
import { joinParts } from '@/lib/format-text';
import { formatDayAndTime } from '@/lib/format-time';
import { describeHostAlert, hasBadgeCode } from '@/lib/visitor-text';

import { useContactHostAction } from './use-contact-host-action';

const STEPS_BY_KIND: Record<VisitEventKind, TimelineItem> = {
  registered: { title: 'Registered', tone: 'info' },
  updated: { title: 'Details changed', tone: 'neutral' },
  cancelled: { title: 'Visit cancelled', tone: 'neutral' },
  missed: { title: 'Marked as a no-show', tone: 'accent' },
  stopped: { title: 'Stopped by the blocklist', tone: 'danger' },
  overridden: { title: 'Cleared to continue', tone: 'accent' },
  denied: { title: 'Entry denied', tone: 'danger' },
  checkedIn: { title: 'Checked in', tone: 'success' },
  checkedOut: { title: 'Checked out', tone: 'violet' },
};

const NEXT_STEPS_BY_STATE: Partial<Record<Visitor['state'], TimelineItem>> = {
  expected: { title: 'Not arrived yet' },
  onSite: { title: 'Not checked out yet' },
};

const PASS_NOTICES: Record<DeliveryState, BannerProps> = {
  sent: { tone: 'neutral', message: 'The pass was e-mailed to them.' },
  pending: { tone: 'neutral', message: 'E-mailing the pass…' },
  failed: { message: "The pass couldn't be e-mailed. Check the address, or share the pass." },
  none: {
    tone: 'neutral',
    message: "There is no record of an e-mail with this pass. Share it if they don't have it.",
  },
};

export function VisitTimeline({ visitor }: { visitor: Visitor }) {
  const query = useVisitActivity(visitor.id);
  const nowMs = useNow();
  const isQueued = useQueuedRow('Visitor', visitor.id) !== undefined;
  if (isQueued && !query.data) return null;

  const buildItems = ({ events }: VisitActivity) =>
    events
      .map(({ kind, at, actorName, note }): TimelineItem => ({
        ...STEPS_BY_KIND[kind],
        description: joinParts(formatDayAndTime(at, nowMs), actorName, note && `“${note}”`),
      }))
      .concat(NEXT_STEPS_BY_STATE[visitor.state] ?? []);

  return (
    <Section title="Timeline">
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />} isSection>
        {(activity) => (
          <>
            <Timeline items={buildItems(activity)} />
            <MessageNotice visitor={visitor} activity={activity} />
          </>
        )}
      </QueryContent>
    </Section>
  );
}

interface NoticeProps {
  visitor: Visitor;
  activity: VisitActivity;
}

/** Says whether the pass reached the visitor, or whether the arrival reached the host. */
function MessageNotice({ visitor, activity }: NoticeProps) {
  const isReception = useIsReception();
  if (visitor.state === 'expected' && !visitor.isWalkIn && hasBadgeCode(visitor)) {
    return <Banner icon="mail" {...PASS_NOTICES[activity.passEmail]} />;
  }
  if (visitor.state !== 'onSite' || !isReception) return null;
  return <HostNotice visitor={visitor} activity={activity} />;
}

function HostNotice({ visitor, activity }: NoticeProps) {
  const { text, needsAction } = describeHostAlert(visitor.hostName, activity.hostAlert);
  const contactHostAction = useContactHostAction(visitor.hostPersonId, needsAction);
  return (
    <Banner
      icon="notifications"
      tone={needsAction ? 'accent' : 'neutral'}
      message={text}
      action={contactHostAction}
    />
  );
}
