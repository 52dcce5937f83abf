import {
  Banner,
  Box,
  Card,
  IconBadge,
  ListSkeleton,
  Text,
  useHasRoomForPicture,
} from '@/components/shared';
import { useRoster } from '@/hooks/use-roster';
import { formatCount } from '@/lib/format-text';
import { getOccupantStatus } from '@/lib/roster';

import { RosterAge } from './RosterAge';

function describeHeadcount(personCount: number, visitorCount: number): string {
  const groups = [
    personCount > 0 && formatCount(personCount, 'person', 'people'),
    visitorCount > 0 && formatCount(visitorCount, 'visitor'),
  ];
  return `${groups.filter(Boolean).join(' and ') || 'Nobody recorded'} inside`;
}

/** Shows whom a roll call would start with, from the list that this phone keeps. */
export function RosterSummary({ siteId, nowMs }: { siteId: string; nowMs: number }) {
  const { query, occupants } = useRoster(siteId, 'standby');
  const hasRoomForPicture = useHasRoomForPicture();
  if (!query.data && query.error) {
    return (
      <Banner
        tone="danger"
        title="This phone has no list yet"
        message="Connect once to get the list of people inside."
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  if (!query.data) return <ListSkeleton rowCount={1} />;

  const inside = occupants.filter(
    (occupant) => getOccupantStatus(occupant, undefined, nowMs) === 'missing',
  );
  const visitorCount = inside.filter((occupant) => occupant.hostName).length;
  return (
    <Card flexDirection="row" alignItems="center" gap="sm" padding="sm">
      {hasRoomForPicture && <IconBadge icon="people" tone="success" />}
      <Box flex={1} gap="xxs">
        <Text variant="rowTitle">
          {describeHeadcount(inside.length - visitorCount, visitorCount)}
        </Text>
        <RosterAge updatedAtMs={query.dataUpdatedAt} note="Works offline" />
      </Box>
    </Card>
  );
}
