import type { LeaveBalance } from '@/api/schema.gen';
import { Box, ProgressBar, Text } from '@/components/shared';
import { formatCount, formatNumber, joinParts } from '@/lib/format-text';

/** One year's balance of one leave type on a line, above a bar of what is left. */
export function BalanceBar({ balance }: { balance: LeaveBalance }) {
  const { leaveTypeName, year, remainingDays, yearlyQuota } = balance;
  const isOver = remainingDays < 0;
  return (
    <Box gap="s">
      <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="s">
        <Text variant="bodySmall" color="textSecondary" flexShrink={1}>
          {joinParts(leaveTypeName, String(year))}
        </Text>
        <Text variant="label" color={isOver ? 'danger' : 'textPrimary'}>
          {isOver
            ? `${formatCount(-remainingDays, 'day')} over the quota`
            : `${formatNumber(remainingDays)} of ${formatNumber(yearlyQuota)} left after this`}
        </Text>
      </Box>
      <ProgressBar
        label={`${leaveTypeName} left in ${year}`}
        value={remainingDays}
        max={yearlyQuota}
        tone="violet"
      />
    </Box>
  );
}
