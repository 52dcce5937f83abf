import { useState } from 'react';

import { getErrorMessage } from '@/api/api-error';
import type { ApprovalKind, ApprovalOutcome } from '@/api/schema.gen';
import { Banner, Button, FieldRow, Sheet, useSheet } from '@/components/shared';
import { useFindItemWrite } from '@/hooks/use-approvals';
import { useSessionUser } from '@/hooks/use-session';
import { describeItem, getApprovalKind, type ApprovalItem } from '@/lib/approval-items';

import { ApprovalDetails } from './ApprovalDetails';
import { CANCEL_TEXTS, CancelSheet } from './CancelSheet';
import { DecisionSheet } from './DecisionSheet';
import { useDecision } from './use-decision';

const OWN_ITEM_TITLES: Record<ApprovalKind, string> = {
  leave: 'Your leave',
  overtime: 'Your overtime',
  correction: 'Your correction',
};

interface OpenSheetProps {
  item: ApprovalItem;
  onClose: () => void;
}

/** One item in full, with what the user may do to it. It is closed while `item` is undefined. */
export function ApprovalSheet({ item, onClose }: { item?: ApprovalItem; onClose: () => void }) {
  return item ? <OpenApprovalSheet key={item.id} item={item} onClose={onClose} /> : null;
}

function OpenApprovalSheet({ item, onClose }: OpenSheetProps) {
  const kind = getApprovalKind(item);
  const isOwn = useSessionUser().personId === item.personId;
  const write = useFindItemWrite()(item);
  const { decideItems, isPending } = useDecision(kind, [item]);
  const [outcome, setOutcome] = useState<ApprovalOutcome>();
  const [errorMessage, setErrorMessage] = useState(write?.errorMessage);
  const cancelSheet = useSheet();

  const isQueued = write?.state === 'queued';
  const canDecide = item.state === 'pending' && !isOwn && !isQueued;
  // A queued write with a row is the item's creation, which a cancellation can follow.
  const canCancel = item.canCancel && (!isQueued || write.row !== undefined);

  const approveItem = () =>
    decideItems('approved').then(onClose, (error) => setErrorMessage(getErrorMessage(error)));

  const decisionButtons = (
    <>
      <FieldRow>
        <Button
          label="Reject"
          variant="danger"
          isDisabled={isPending}
          onPress={() => setOutcome('rejected')}
        />
        <Button label="Approve" isLoading={isPending} onPress={approveItem} />
      </FieldRow>
      <Button
        label="Approve with a note"
        variant="ghost"
        size="small"
        isDisabled={isPending}
        onPress={() => setOutcome('approved')}
      />
    </>
  );
  const cancelButton = canCancel && (
    <Button label={CANCEL_TEXTS[kind].label} variant="danger" onPress={cancelSheet.open} />
  );

  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        title={isOwn ? OWN_ITEM_TITLES[kind] : item.personName}
        subtitle={describeItem(item)}
        footer={canDecide ? decisionButtons : cancelButton}
      >
        <ApprovalDetails item={item} write={write} canDecide={canDecide} onNavigate={onClose} />
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      </Sheet>
      {outcome && (
        <DecisionSheet
          kind={kind}
          items={[item]}
          outcome={outcome}
          onClose={() => setOutcome(undefined)}
          onDecided={onClose}
        />
      )}
      <CancelSheet {...cancelSheet.props} item={item} onCancelled={onClose} />
    </>
  );
}
