import { useState } from 'react';

import type { ApprovalItem } from '@/lib/approval-items';

/**
 * Holds which of `items` an ApprovalSheet shows. The sheet follows live changes to that item, and
 * stays open if the item leaves the list, so that a note is not lost while it is being typed.
 */
export function useItemSheet(items: readonly ApprovalItem[]) {
  const [openedItem, setOpenedItem] = useState<ApprovalItem>();
  const item = items.find(({ id }) => id === openedItem?.id) ?? openedItem;
  return { open: setOpenedItem, props: { item, onClose: () => setOpenedItem(undefined) } };
}
