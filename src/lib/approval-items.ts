import type {
  ApprovalKind,
  CorrectedPunch,
  HalfDay,
  LeaveRequest,
  OvertimeApproval,
  PunchCorrection,
} from '@/api/schema.gen';

import { formatCount, joinParts, preventWrapping } from './format-text';
import { formatDate, formatDateRange, formatDuration, formatTime } from './format-time';

export type ApprovalItem = LeaveRequest | OvertimeApproval | PunchCorrection;

/** The server's limit on the items of one decision. */
export const MAX_DECISION_ITEM_COUNT = 200;

// The server stops counting just above this.
const MAX_EXACT_COUNT = 999;

export const APPROVAL_KINDS = ['leave', 'overtime', 'correction'] as const;

export const APPROVAL_KIND_LABELS: Record<ApprovalKind, string> = {
  leave: 'Leave',
  overtime: 'Overtime',
  correction: 'Corrections',
};

export const HALF_DAY_LABELS: Record<HalfDay, string> = {
  firstHalf: 'First half',
  secondHalf: 'Second half',
};

export const isLeave = (item: ApprovalItem): item is LeaveRequest => 'leaveTypeId' in item;

export const isOvertime = (item: ApprovalItem): item is OvertimeApproval => 'overtimeMin' in item;

export function getApprovalKind(item: ApprovalItem): ApprovalKind {
  if (isLeave(item)) return 'leave';
  return isOvertime(item) ? 'overtime' : 'correction';
}

/** Reads a route parameter, which a link can set to any text. The default is leave. */
export function parseApprovalKind(text: string | undefined): ApprovalKind {
  return APPROVAL_KINDS.find((kind) => kind === text) ?? 'leave';
}

export function formatPendingCount(count: number): string {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}

/** Returns "7–8 Jan" for leave and "Wed 13 Jan" for other items, with any year but `today`'s. */
export function formatItemDates(item: ApprovalItem, today: string): string {
  const range = isLeave(item) ? item : { from: item.date, to: item.date };
  const [firstYear, lastYear, currentYear] = [range.from, range.to, today].map((date) =>
    date.slice(0, 4),
  );
  if (firstYear === lastYear && firstYear !== currentYear)
    return `${formatDateRange(range)} ${firstYear}`;
  return isLeave(item) ? formatDateRange(item) : formatDate(item.date);
}

/** Returns "Half day" or "2 days". */
export function formatLeaveLength({ days }: Pick<LeaveRequest, 'days'>): string {
  return days === 0.5 ? 'Half day' : formatCount(days, 'day');
}

/** Returns "Annual · 2 days", "1h 5m overtime" or "Add out 17:00". */
export function describeItem(item: ApprovalItem): string {
  // A request that was queued offline has no count of days yet.
  if (isLeave(item)) {
    return joinParts(item.leaveTypeName, item.days > 0 && preventWrapping(formatLeaveLength(item)));
  }
  if (isOvertime(item)) return `${formatDuration(item.overtimeMin)} overtime`;
  return describeCorrection(item);
}

function describeCorrection({ addedPunch, replacedPunch }: PunchCorrection): string {
  const [added, replaced] = [addedPunch, replacedPunch].map((punch) => punch && formatPunch(punch));
  if (added && replaced) return `Change ${replaced} to ${added}`;
  return added ? `Add ${added}` : `Remove ${replaced}`;
}

function formatPunch({ direction, at }: CorrectedPunch): string {
  return `${direction} ${formatTime(at)}`;
}
