import type { ApprovalKind, ApprovalState } from '@/api/schema.gen';
import { getWriteTag } from '@/components/offline/WriteStatusTag';
import type { IconName, TagProps } from '@/components/shared';
import { isOvertime, type ApprovalItem } from '@/lib/approval-items';
import type { QueuedWrite } from '@/store/write-queue';
import type { Tone } from '@/theme/theme';

export const KIND_BADGES: Record<ApprovalKind, { icon: IconName; tone: Tone }> = {
  leave: { icon: 'airplane', tone: 'violet' },
  overtime: { icon: 'timer', tone: 'accent' },
  correction: { icon: 'create', tone: 'info' },
};

export const STATE_TAGS: Record<ApprovalState, TagProps> = {
  pending: { label: 'Pending', tone: 'accent' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getItemTag(item: ApprovalItem, write: QueuedWrite | undefined): TagProps {
  if (write) return getWriteTag(write);
  if (isOvertime(item) && item.isSuperseded) return { label: 'Superseded', tone: 'neutral' };
  return STATE_TAGS[item.state];
}
