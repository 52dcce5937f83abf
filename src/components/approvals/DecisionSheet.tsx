import type { ApprovalKind, ApprovalOutcome } from '@/api/schema.gen';
import { NoteSheet } from '@/components/shared';
import { isOvertime, type ApprovalItem } from '@/lib/approval-items';
import { formatDuration } from '@/lib/format-time';

import { OUTCOME_VERBS, useDecision } from './use-decision';

export interface DraftDecision {
  kind: ApprovalKind;
  items: readonly ApprovalItem[];
  outcome: ApprovalOutcome;
}

interface DecisionSheetProps extends DraftDecision {
  onClose: () => void;
  onDecided: () => void;
}

/** Confirms a decision on one or many items, with a note for their people. */
export function DecisionSheet({ kind, items, outcome, onClose, onDecided }: DecisionSheetProps) {
  const { subject, decideItems } = useDecision(kind, items);
  const overtimeMin = items.filter(isOvertime).reduce((sum, item) => sum + item.overtimeMin, 0);

  return (
    <NoteSheet
      isOpen
      onClose={onClose}
      title={`${OUTCOME_VERBS[outcome]} ${subject}?`}
      subtitle={overtimeMin > 0 ? `${formatDuration(overtimeMin)} in all` : undefined}
      placeholder={outcome === 'rejected' ? 'Say why' : undefined}
      submitLabel={OUTCOME_VERBS[outcome]}
      isDestructive={outcome === 'rejected'}
      onSubmit={async (note) => {
        await decideItems(outcome, note);
        onDecided();
      }}
    />
  );
}
