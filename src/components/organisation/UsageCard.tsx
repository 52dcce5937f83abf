import type { EditionUsage } from '@/api/schema.gen';
import { Box, Card, ProgressBar, Tag, Text, type TagProps } from '@/components/shared';
import { formatNumber } from '@/lib/format-text';

const NEAR_LIMIT_RATIO = 0.9;

interface UsageCardProps {
  label: string;
  usage: EditionUsage;
  onPress: () => void;
}

/** One count against its limit in the organisation's edition. */
export function UsageCard({ label, usage, onPress }: UsageCardProps) {
  const { count, limit } = usage;
  const tag = getUsageTag(usage);
  return (
    <Card gap="s" onPress={onPress}>
      <Box flexDirection="row" alignItems="center" gap="s">
        <Text variant="bodySmall" color="textSecondary" flex={1}>
          {label}
        </Text>
        <Tag {...tag} />
      </Box>
      <Box flexDirection="row" flexWrap="wrap" alignItems="baseline" columnGap="s">
        <Text variant="title">{formatNumber(count)}</Text>
        {limit !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            of {formatNumber(limit)}
          </Text>
        )}
      </Box>
      {limit !== undefined && (
        <ProgressBar label={label} value={count} max={limit} tone={tag.tone} />
      )}
    </Card>
  );
}

function getUsageTag({ count, limit }: EditionUsage): TagProps {
  if (limit === undefined) return { label: 'No limit', tone: 'neutral' };
  if (count >= limit) return { label: 'Limit reached', tone: 'accent' };
  return {
    label: `${formatNumber(limit - count)} left`,
    tone: count / limit >= NEAR_LIMIT_RATIO ? 'accent' : 'success',
  };
}
