import { ApprovalSheet } from '@/components/approvals/ApprovalSheet';
import { RequestRow } from '@/components/approvals/RequestRow';
import { useItemSheet } from '@/components/approvals/use-item-sheet';
import { UnsavedRows } from '@/components/offline/UnsavedRow';
import { Section } from '@/components/shared';
import type { ApprovalItem } from '@/lib/approval-items';

interface DayRequestsProps {
  items: readonly ApprovalItem[];
  unsavedRows: readonly ApprovalItem[];
}

/** A day's corrections and leave requests, if it has any. */
export function DayRequests({ items, unsavedRows }: DayRequestsProps) {
  const sheet = useItemSheet(items);
  if (items.length + unsavedRows.length === 0) return null;

  return (
    <Section title="Requests">
      <UnsavedRows rows={unsavedRows} renderRow={(item) => <RequestRow item={item} />} />
      {items.map((item) => (
        <RequestRow key={item.id} item={item} onPress={() => sheet.open(item)} />
      ))}
      <ApprovalSheet {...sheet.props} />
    </Section>
  );
}
