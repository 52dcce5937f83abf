import { Avatar, ListRow, type ListRowProps } from '@/components/shared';
import { useFindItemWrite } from '@/hooks/use-approvals';
import { useSiteToday } from '@/hooks/use-selected-site';
import {
  describeItem,
  formatItemDates,
  isLeave,
  isOvertime,
  type ApprovalItem,
} from '@/lib/approval-items';
import { formatCount, joinParts } from '@/lib/format-text';
import { formatDuration } from '@/lib/format-time';

import { getItemTag } from './approval-appearance';

const NO_BREAK_SPACE = '\u00a0';

interface ApprovalRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress' | 'onLongPress'> {
  item: ApprovalItem;
}

/** Splits off the amount, which stands in the tag's place on a row that has no tag. */
function splitAmount(item: ApprovalItem): { detail: string; amount?: string } {
  if (isLeave(item)) return { detail: item.leaveTypeName, amount: formatCount(item.days, 'day') };
  if (!isOvertime(item)) return { detail: describeItem(item) };
  return {
    detail: `Worked ${formatDuration(item.workedMin)}`.replaceAll(' ', NO_BREAK_SPACE),
    amount: formatDuration(item.overtimeMin),
  };
}

/** An item in an approver's list, under its person's name. */
export function ApprovalRow({ item, ...rowProps }: ApprovalRowProps) {
  const write = useFindItemWrite()(item);
  const today = useSiteToday();
  const hasTag = write !== undefined || item.state !== 'pending';
  const { detail, amount } = hasTag ? { detail: describeItem(item) } : splitAmount(item);

  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={item.personName} />}
      title={item.personName}
      subtitle={joinParts(formatItemDates(item, today), detail)}
      value={amount}
      tag={hasTag ? getItemTag(item, write) : undefined}
    />
  );
}
