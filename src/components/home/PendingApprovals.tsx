import { useNavigation } from '@react-navigation/native';

import { Section, StatRow, StatTile } from '@/components/shared';
import { useApprovalCounts } from '@/hooks/use-approvals';
import { APPROVAL_KIND_LABELS, APPROVAL_KINDS, formatPendingCount } from '@/lib/approval-items';

/** What waits for the user's decision at all their sites. */
export function PendingApprovals() {
  const navigation = useNavigation();
  const counts = useApprovalCounts().data;
  return (
    <Section title="Waiting for approval">
      <StatRow>
        {APPROVAL_KINDS.map((kind) => (
          <StatTile
            key={kind}
            label={APPROVAL_KIND_LABELS[kind]}
            value={counts ? formatPendingCount(counts[kind]) : '–'}
            tone={counts?.[kind] ? 'accent' : undefined}
            onPress={() => navigation.navigate('Approvals', { kind })}
          />
        ))}
      </StatRow>
    </Section>
  );
}
