import { ApprovalSheet } from '@/components/approvals/ApprovalSheet';
import { RequestRow } from '@/components/approvals/RequestRow';
import { useItemSheet } from '@/components/approvals/use-item-sheet';
import { Section } from '@/components/shared';
import type { ApprovalItem } from '@/lib/approval-items';

/** A day's corrections and leave requests, if it has any. */
export function DayRequests({ items }: { items: readonly ApprovalItem[] }) {
  const sheet = useItemSheet(items);
  if (items.length === 0) return null;

  return (
    <Section title="Requests">
      {items.map((item) => (
        <RequestRow key={item.id} item={item} onPress={() => sheet.open(item)} />
      ))}
      <ApprovalSheet {...sheet.props} />
    </Section>
  );
}
