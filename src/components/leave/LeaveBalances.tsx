import type { LeaveBalance } from '@/api/schema.gen';
import {
  Banner,
  Box,
  Card,
  ProgressBar,
  QueryContent,
  Skeleton,
  SkeletonGroup,
  StatRow,
  Text,
} from '@/components/shared';
import { useLeaveBalances } from '@/hooks/use-leave';
import { formatCount, formatNumber } from '@/lib/format-text';
import type { Tone } from '@/theme/theme';

const BAR_TONES: Tone[] = ['violet', 'info', 'success', 'accent'];

/** A card for each leave type with the days that the person has left in `year`. */
export function LeaveBalances({ personId, year }: { personId: string; year: number }) {
  const query = useLeaveBalances(personId, year);
  return (
    <QueryContent isSection query={query} skeleton={<BalancesSkeleton />}>
      {({ items }) =>
        items.length === 0 ? (
          <Banner tone="neutral" message="An administrator hasn't set up any leave types yet." />
        ) : (
          <StatRow maxColumns={2}>
            {items.map((balance, index) => (
              <BalanceCard
                key={balance.leaveTypeId}
                balance={balance}
                tone={BAR_TONES[index % BAR_TONES.length]}
              />
            ))}
          </StatRow>
        )
      }
    </QueryContent>
  );
}

function BalanceCard({ balance, tone }: { balance: LeaveBalance; tone?: Tone }) {
  const { leaveTypeName, remainingDays, yearlyQuota } = balance;
  const isOver = remainingDays < 0;
  const figure = formatNumber(Math.abs(remainingDays));
  const quota = formatCount(yearlyQuota, 'day');
  const caption = isOver ? `over the ${quota}` : `of ${quota} left`;

  return (
    <Card
      accessible
      role="group"
      aria-label={`${leaveTypeName}: ${figure} ${caption}`}
      flex={1}
      justifyContent="space-between"
      gap="s"
    >
      <Box>
        <Text variant="bodySmall" color="textSecondary">
          {leaveTypeName}
        </Text>
        <Box flexDirection="row" flexWrap="wrap" alignItems="baseline" columnGap="xs">
          <Text
            variant="title"
            color={isOver ? 'danger' : 'textPrimary'}
            maxFontSizeMultiplier={1.4}
          >
            {figure}
          </Text>
          <Text variant="caption">{caption}</Text>
        </Box>
      </Box>
      <ProgressBar
        label={`${leaveTypeName} left`}
        value={remainingDays}
        max={yearlyQuota}
        tone={tone}
      />
    </Card>
  );
}

function BalancesSkeleton() {
  const card = (
    <Card flex={1} gap="sm">
      <Skeleton width="50%" />
      <Skeleton width="80%" height={26} />
      <Skeleton height={6} />
    </Card>
  );
  return (
    <SkeletonGroup>
      <StatRow>
        {card}
        {card}
      </StatRow>
    </SkeletonGroup>
  );
}
