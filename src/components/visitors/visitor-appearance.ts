import { millisecondsInMinute } from 'date-fns/constants';

import type { Visitor, VisitorState } from '@/api/schema.gen';
import type { TagProps } from '@/components/shared';
import { formatDuration } from '@/lib/format-time';
import { isOverdue } from '@/lib/visitor-text';

const LATE_AFTER_MIN = 5;

const TAGS_BY_STATE: Record<VisitorState, TagProps> = {
  expected: { label: 'Expected', tone: 'info' },
  onSite: { label: 'On site', tone: 'success' },
  checkedOut: { label: 'Checked out', tone: 'neutral' },
  denied: { label: 'Denied', tone: 'danger' },
  noShow: { label: 'No-show', tone: 'accent' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getStateTag({ state }: Pick<Visitor, 'state'>): TagProps {
  return TAGS_BY_STATE[state];
}

/** Negative for a visitor who is expected later. */
export function countMinutesInState({ stateAt }: Visitor, nowMs: number): number {
  return Math.floor((nowMs - Date.parse(stateAt)) / millisecondsInMinute);
}

/** Returns the tag of a visitor who is late to arrive or overdue to leave. */
export function getWarningTag(visitor: Visitor, nowMs: number): TagProps | undefined {
  if (isOverdue(visitor, nowMs)) return { label: 'Overdue', tone: 'danger' };
  const lateMin = countMinutesInState(visitor, nowMs);
  if (visitor.state !== 'expected' || visitor.isWalkIn || lateMin < LATE_AFTER_MIN)
    return undefined;
  return { label: `${formatDuration(lateMin)} late`, tone: 'accent' };
}
