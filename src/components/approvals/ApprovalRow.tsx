import { useWindowDimensions } from 'react-native';

import { Avatar, ListRow, type ListRowProps } from '@/components/shared';
import { useFindItemWrite } from '@/hooks/use-approvals';
import { useSiteToday } from '@/hooks/use-selected-site';
import {
  describeItem,
  formatItemDates,
  formatLeaveLength,
  isLeave,
  isOvertime,
  type ApprovalItem,
} from '@/lib/approval-items';
import { joinParts, preventWrapping } from '@/lib/format-text';
import { formatDuration } from '@/lib/format-time';
import { NARROW_WINDOW_WIDTH } from '@/theme/theme';

import { getItemTag } from './approval-appearance';

interface ApprovalRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress' | 'onLongPress'> {
  item: ApprovalItem;
}

/** Splits off the amount, which stands in the tag's place on a row that has no tag. */
function getPendingTexts(item: ApprovalItem): { detail?: string; value?: string; meta?: string } {
  if (isLeave(item)) return { detail: item.leaveTypeName, value: formatLeaveLength(item) };
  if (!isOvertime(item)) return { detail: describeItem(item) };
  return { value: formatDuration(item.overtimeMin), meta: `of ${formatDuration(item.workedMin)}` };
}

function getTaggedTexts(item: ApprovalItem): { detail: string } {
  return {
    detail: isOvertime(item)
      ? preventWrapping(formatDuration(item.overtimeMin))
      : describeItem(item),
  };
}

/** An item in an approver's list, under its person's name. */
export function ApprovalRow({ item, ...rowProps }: ApprovalRowProps) {
  const write = useFindItemWrite()(item);
  const today = useSiteToday();
  const hasTag = write !== undefined || item.state !== 'pending';
  const { detail, ...amount } = hasTag ? getTaggedTexts(item) : getPendingTexts(item);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  // A narrow row has room for only one of the avatar, the checkbox and a decision's tag.
  const hasAvatar = !isNarrow || (rowProps.isSelected === undefined && item.state === 'pending');

  return (
    <ListRow
      {...rowProps}
      {...amount}
      leading={hasAvatar && <Avatar name={item.personName} />}
      title={item.personName}
      subtitle={joinParts(formatItemDates(item, today), detail)}
      tag={hasTag ? getItemTag(item, write) : undefined}
    />
  );
}
