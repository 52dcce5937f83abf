import { IconBadge, ListRow } from '@/components/shared';
import { useFindItemWrite } from '@/hooks/use-approvals';
import { useSiteToday } from '@/hooks/use-selected-site';
import {
  describeItem,
  formatItemDates,
  getApprovalKind,
  type ApprovalItem,
} from '@/lib/approval-items';

import { getItemTag, KIND_BADGES } from './approval-appearance';

/** An item in one person's history, under its dates. */
export function RequestRow({ item, onPress }: { item: ApprovalItem; onPress?: () => void }) {
  const write = useFindItemWrite()(item);
  const today = useSiteToday();
  return (
    <ListRow
      leading={<IconBadge {...KIND_BADGES[getApprovalKind(item)]} />}
      title={formatItemDates(item, today)}
      subtitle={describeItem(item)}
      tag={getItemTag(item, write)}
      onPress={onPress}
    />
  );
}
