import { useState } from 'react';

import type { ApprovalKind } from '@/api/schema.gen';
import { ApprovalRow } from '@/components/approvals/ApprovalRow';
import { ApprovalSheet } from '@/components/approvals/ApprovalSheet';
import { DecisionSheet, type DraftDecision } from '@/components/approvals/DecisionSheet';
import { SelectionActions } from '@/components/approvals/SelectionActions';
import { useItemSelection } from '@/components/approvals/use-item-selection';
import { useItemSheet } from '@/components/approvals/use-item-sheet';
import {
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
  TextLink,
} from '@/components/shared';
import { useApprovalCounts, useApprovals } from '@/hooks/use-approvals';
import {
  APPROVAL_KIND_LABELS,
  APPROVAL_KINDS,
  formatPendingCount,
  parseApprovalKind,
  type ApprovalItem,
} from '@/lib/approval-items';
import type { ScreenProps } from '@/navigation/types';

const NEW_REQUESTS_MESSAGE = "New requests appear here, and you'll get a notification.";
const EMPTY_TEXTS: Record<ApprovalKind, { title: string; message: string }> = {
  leave: { title: 'No leave to review', message: NEW_REQUESTS_MESSAGE },
  overtime: {
    title: 'No overtime to review',
    message: 'It appears here as soon as someone works past their shift.',
  },
  correction: { title: 'No corrections to review', message: NEW_REQUESTS_MESSAGE },
};

function toKindOption(kind: ApprovalKind, count = 0) {
  const label = APPROVAL_KIND_LABELS[kind];
  return { value: kind, label: count > 0 ? `${label} ${formatPendingCount(count)}` : label };
}

export function ApprovalsScreen({ route, navigation }: ScreenProps<'Approvals'>) {
  const kind = parseApprovalKind(route.params?.kind);
  const counts = useApprovalCounts();
  const query = useApprovals(kind, 'pending');
  const sheet = useItemSheet(query.items);
  const selection = useItemSelection(query.items);
  const [draft, setDraft] = useState<DraftDecision>();

  const openPastDecisions = () => navigation.navigate('PastDecisions', { kind });
  const changeKind = (nextKind: ApprovalKind) => {
    selection.endSelection();
    navigation.setParams({ kind: nextKind });
  };

  const renderItem = (item: ApprovalItem) =>
    selection.isActive ? (
      <ApprovalRow
        item={item}
        isSelected={selection.selectedItems.includes(item)}
        onPress={() => selection.toggleItem(item)}
      />
    ) : (
      <ApprovalRow
        item={item}
        onPress={() => sheet.open(item)}
        onLongPress={() => selection.selectItems([item])}
      />
    );

  const headerActions = selection.isActive ? (
    <TextLink label="Done" onPress={selection.endSelection} />
  ) : (
    <>
      {selection.selectableItems.length > 1 && (
        <IconButton
          icon="checkmark-done-outline"
          label="Select several"
          onPress={() => selection.selectItems([])}
        />
      )}
      <IconButton icon="archive-outline" label="Past decisions" onPress={openPastDecisions} />
    </>
  );
  const footer = selection.isActive && (
    <SelectionActions
      selection={selection}
      onDecide={(outcome) => setDraft({ kind, outcome, items: selection.selectedItems })}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Approvals" actions={headerActions} />} footer={footer}>
      <SegmentedControl
        options={APPROVAL_KINDS.map((option) => toKindOption(option, counts.data?.[option]))}
        value={kind}
        onChange={changeKind}
      />
      <PagedList
        key={kind}
        query={query}
        renderItem={renderItem}
        onRefresh={() => Promise.all([query.refetch(), counts.refetch()])}
        empty={{
          ...EMPTY_TEXTS[kind],
          illustration: 'approvals',
          action: { label: 'View past decisions', onPress: openPastDecisions },
        }}
      />
      <ApprovalSheet {...sheet.props} />
      {draft && (
        <DecisionSheet
          {...draft}
          onClose={() => setDraft(undefined)}
          onDecided={selection.endSelection}
        />
      )}
    </Screen>
  );
}
