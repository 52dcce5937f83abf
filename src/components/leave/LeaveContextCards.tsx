import type { LeaveContext } from '@/api/schema.gen';
import { LiveFigures } from '@/components/approvals/LiveFigures';
import { Box, Card, Text } from '@/components/shared';
import { useLeaveContext } from '@/hooks/use-leave';
import { formatCount, formatNumber, joinParts } from '@/lib/format-text';
import { formatDateRange } from '@/lib/format-time';

import { BalanceBar } from './BalanceBar';

/** The balance behind a pending request, and who else at the site is away on its dates. */
export function LeaveContextCards({ requestId }: { requestId: string }) {
  const query = useLeaveContext(requestId);
  return (
    <LiveFigures
      query={query}
      offlineMessage="The balance and who else is away show when you reconnect."
    >
      {(context) => (
        <>
          {context.years.map(({ balance }) => (
            <Card key={balance.year} gap="s">
              <BalanceBar balance={balance} />
              <Text variant="caption">
                {joinParts(
                  `${formatNumber(balance.approvedDays)} approved`,
                  `${formatNumber(balance.pendingDays)} pending, including this`,
                )}
              </Text>
            </Card>
          ))}
          <OthersAway {...context} />
        </>
      )}
    </LiveFigures>
  );
}

function OthersAway({ othersAway, othersAwayCount }: LeaveContext) {
  const unlistedCount = othersAwayCount - othersAway.length;
  return (
    <Card gap="s">
      <Text variant="labelStrong">
        {othersAwayCount === 0
          ? 'Nobody else at this site is away'
          : `${formatCount(othersAwayCount, 'other')} away at this site`}
      </Text>
      {othersAway.map((colleague) => (
        <Box
          key={colleague.personId}
          flexDirection="row"
          flexWrap="wrap"
          justifyContent="space-between"
          columnGap="s"
        >
          <Text variant="bodySmall" flexShrink={1}>
            {colleague.personName}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {joinParts(colleague.isPending && 'Pending', formatDateRange(colleague))}
          </Text>
        </Box>
      ))}
      {unlistedCount > 0 && <Text variant="caption">and {formatNumber(unlistedCount)} more</Text>}
    </Card>
  );
}
