import type { ApprovalKind, ApprovalOutcome } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { useSendDecision } from '@/hooks/use-approvals';
import type { ApprovalItem } from '@/lib/approval-items';

export const OUTCOME_VERBS: Record<ApprovalOutcome, string> = {
  approved: 'Approve',
  rejected: 'Reject',
};

const PLURAL_NOUNS: Record<ApprovalKind, string> = {
  leave: 'leave requests',
  overtime: 'overtime entries',
  correction: 'corrections',
};

/** Decides `items`, which are all of `kind`, and confirms that with a toast. */
export function useDecision(kind: ApprovalKind, items: readonly ApprovalItem[]) {
  const { submit, isPending } = useSendDecision();
  const subject =
    items.length === 1
      ? `${items[0]?.personName}'s ${kind}`
      : `${items.length} ${PLURAL_NOUNS[kind]}`;

  const decideItems = async (outcome: ApprovalOutcome, note?: string) => {
    const input = { kind, ids: items.map((item) => item.id), outcome, note };
    const result = await submit(input, `${OUTCOME_VERBS[outcome]} ${subject}`);
    showWriteToast(result, `${subject} ${outcome}`);
  };

  return { subject, decideItems, isPending };
}
