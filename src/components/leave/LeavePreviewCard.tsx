import type { QueryOf } from '@/api/request';
import { LiveFigures } from '@/components/approvals/LiveFigures';
import { Banner, Box, Card, IconBadge, Text } from '@/components/shared';
import { useLeavePreview } from '@/hooks/use-leave';
import { formatLeaveLength } from '@/lib/approval-items';

import { BalanceBar } from './BalanceBar';

/** The days that the chosen dates take and the balance after them, or why they would be refused. */
export function LeavePreviewCard(selection: QueryOf<'/leave-preview'>) {
  const query = useLeavePreview(selection);
  return (
    <LiveFigures
      query={query}
      offlineMessage="You're offline. The days are counted and checked against the balance when this is sent."
    >
      {({ days, years, refusal }) =>
        refusal ? (
          <Banner tone="danger" title="This leave can't be booked" message={refusal} />
        ) : (
          <Card gap="m" aria-live="polite">
            <Box flexDirection="row" alignItems="center" gap="sm">
              <IconBadge icon="airplane" tone="violet" />
              <Box flex={1}>
                <Text variant="heading">{formatLeaveLength({ days })}</Text>
                <Text variant="caption">Only working days count</Text>
              </Box>
            </Box>
            {years.map((year) => (
              <BalanceBar
                key={year.balance.year}
                balance={{ ...year.balance, remainingDays: year.balance.remainingDays - year.days }}
              />
            ))}
          </Card>
        )
      }
    </LiveFigures>
  );
}
