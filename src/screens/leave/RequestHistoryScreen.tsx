import { ApprovalSheet } from '@/components/approvals/ApprovalSheet';
import { RequestRow } from '@/components/approvals/RequestRow';
import { useItemSheet } from '@/components/approvals/use-item-sheet';
import { useLeaveAction } from '@/components/leave/use-leave-action';
import { PagedList, Screen, ScreenHeader, SegmentedControl } from '@/components/shared';
import { useCorrections } from '@/hooks/use-corrections';
import { useLeaveRequests } from '@/hooks/use-leave';
import { useSessionUser } from '@/hooks/use-session';
import { APPROVAL_KIND_LABELS, type ApprovalItem } from '@/lib/approval-items';
import type { ScreenProps } from '@/navigation/types';

const KIND_OPTIONS = (['leave', 'correction'] as const).map((value) => ({
  value,
  label: APPROVAL_KIND_LABELS[value],
}));

const EMPTY_TEXTS = {
  leave: { title: 'No leave yet', message: 'Leave requests and their decisions appear here.' },
  correction: {
    title: 'No corrections yet',
    message: 'Open a day in the calendar to correct a punch.',
  },
};

export function RequestHistoryScreen({ route, navigation }: ScreenProps<'RequestHistory'>) {
  const { personId } = route.params;
  const kind = route.params.kind === 'correction' ? 'correction' : 'leave';
  const isOwn = useSessionUser().personId === personId;
  const queries = { leave: useLeaveRequests(personId), correction: useCorrections(personId) };
  const { items, unsavedRows } = queries[kind];
  const leaveAction = useLeaveAction(personId);
  const sheet = useItemSheet(items);

  return (
    <Screen
      header={
        <ScreenHeader
          title={isOwn ? 'My requests' : 'Requests'}
          subtitle={isOwn ? undefined : items[0]?.personName}
        />
      }
    >
      <SegmentedControl<typeof kind>
        options={KIND_OPTIONS}
        value={kind}
        onChange={(nextKind) => navigation.setParams({ kind: nextKind })}
      />
      <PagedList<ApprovalItem>
        key={kind}
        query={queries[kind]}
        items={items}
        unsavedRows={unsavedRows}
        renderItem={(item) => <RequestRow item={item} onPress={() => sheet.open(item)} />}
        empty={{
          illustration: 'calendar',
          ...EMPTY_TEXTS[kind],
          action: kind === 'leave' ? leaveAction : undefined,
        }}
      />
      <ApprovalSheet {...sheet.props} />
    </Screen>
  );
}
