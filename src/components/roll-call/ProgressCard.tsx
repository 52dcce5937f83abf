import { useNavigation } from '@react-navigation/native';

import { Banner, Box, Card, ProgressBar, Tag, Text } from '@/components/shared';
import { useIsLive, useIsOnline } from '@/hooks/use-connection';
import { useUnsentChanges } from '@/hooks/use-roll-call';
import { formatNumber } from '@/lib/format-text';
import { countMissing, type StatusCounts } from '@/lib/roster';

import { RosterAge } from './RosterAge';

interface ProgressCardProps {
  siteId: string;
  counts: StatusCounts;
  rosterUpdatedAtMs: number;
}

/** It also shows the connection, because a banner that came and went would move the rows. */
export function ProgressCard({ siteId, counts, rosterUpdatedAtMs }: ProgressCardProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isLive = useIsLive();
  const { markCount, hasFailed } = useUnsentChanges(siteId);
  const missingCount = countMissing(counts);
  const accountedCount = counts.safe + counts.left;
  const totalCount = accountedCount + missingCount;

  return (
    <Card gap="s" paddingVertical="sm">
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="s">
        <Text
          flexGrow={1}
          aria-live="polite"
          variant="title"
          color={missingCount > 0 ? 'danger' : 'success'}
          maxFontSizeMultiplier={1.2}
        >
          {formatNumber(missingCount)} missing
        </Text>
        {isOnline && isLive && <Tag label="Live" tone="success" hasDot />}
        {!isOnline && <Tag label="Offline" tone="accent" icon="cloud-offline-outline" />}
      </Box>
      <ProgressBar label="Accounted for" value={accountedCount} max={totalCount} tone="success" />
      <Box gap="xxs">
        <Text variant="label" isTabular>
          {formatNumber(accountedCount)} of {formatNumber(totalCount)} accounted for
        </Text>
        <RosterAge
          updatedAtMs={rosterUpdatedAtMs}
          note={markCount > 0 ? `${formatNumber(markCount)} to send` : undefined}
        />
      </Box>
      {hasFailed && (
        <Banner
          tone="danger"
          message="Some of your marks weren't sent."
          action={{ label: 'Review', onPress: () => navigation.navigate('PendingWrites') }}
        />
      )}
    </Card>
  );
}
