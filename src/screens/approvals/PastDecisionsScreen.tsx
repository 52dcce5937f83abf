import { ApprovalRow } from '@/components/approvals/ApprovalRow';
import { ApprovalSheet } from '@/components/approvals/ApprovalSheet';
import { useItemSheet } from '@/components/approvals/use-item-sheet';
import { PagedList, Screen, ScreenHeader, SegmentedControl } from '@/components/shared';
import { useApprovals } from '@/hooks/use-approvals';
import { useNow } from '@/hooks/use-now';
import { APPROVAL_KIND_LABELS, APPROVAL_KINDS, parseApprovalKind } from '@/lib/approval-items';
import { formatDay } from '@/lib/format-time';
import type { ScreenProps } from '@/navigation/types';

const KIND_OPTIONS = APPROVAL_KINDS.map((value) => ({ value, label: APPROVAL_KIND_LABELS[value] }));

export function PastDecisionsScreen({ route, navigation }: ScreenProps<'PastDecisions'>) {
  const kind = parseApprovalKind(route.params?.kind);
  const query = useApprovals(kind, 'decided');
  const sheet = useItemSheet(query.items);
  const nowMs = useNow();

  return (
    <Screen header={<ScreenHeader title="Past decisions" />}>
      <SegmentedControl
        options={KIND_OPTIONS}
        value={kind}
        onChange={(nextKind) => navigation.setParams({ kind: nextKind })}
      />
      <PagedList
        key={kind}
        query={query}
        getSectionTitle={({ decision }) => (decision ? formatDay(decision.at, nowMs) : '')}
        renderItem={(item) => <ApprovalRow item={item} onPress={() => sheet.open(item)} />}
        empty={{
          illustration: 'approvals',
          title: 'No decisions yet',
          message: 'Whatever is approved, rejected or cancelled is listed here.',
        }}
      />
      <ApprovalSheet {...sheet.props} />
    </Screen>
  );
}
