import { useState } from 'react';

import { useFindItemWrite } from '@/hooks/use-approvals';
import { MAX_DECISION_ITEM_COUNT, type ApprovalItem } from '@/lib/approval-items';
import { toggleValue } from '@/lib/toggle-value';

/** Selects among `items`. One that leaves the list or has a queued decision is not selected. */
export function useItemSelection(items: readonly ApprovalItem[]) {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const findItemWrite = useFindItemWrite();
  const selectableItems = items.filter((item) => findItemWrite(item)?.state !== 'queued');
  const selectedItems = selectableItems.filter((item) => selectedIds?.includes(item.id));

  const selectItems = (nextItems: readonly ApprovalItem[]) =>
    setSelectedIds(nextItems.slice(0, MAX_DECISION_ITEM_COUNT).map((item) => item.id));

  return {
    isActive: selectedIds !== undefined && selectableItems.length > 0,
    selectableItems,
    selectedItems,
    selectItems,
    toggleItem: (item: ApprovalItem) => selectItems(toggleValue(selectedItems, item)),
    endSelection: () => setSelectedIds(undefined),
  };
}

export type ItemSelection = ReturnType<typeof useItemSelection>;
