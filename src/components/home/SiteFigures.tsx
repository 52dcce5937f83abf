import { useNavigation } from '@react-navigation/native';

import type { HomeSummary } from '@/api/schema.gen';
import { ConnectionBanner } from '@/components/offline/ConnectionBanner';
import {
  Card,
  QueryContent,
  Skeleton,
  SkeletonGroup,
  StatRow,
  StatTile,
} from '@/components/shared';
import { useHomeSummary } from '@/hooks/use-home';
import { useCanOpenRoute } from '@/navigation/route-access';

import { OccupancyCard } from './OccupancyCard';

/** Says when Home's figures are out of date. */
export function HomeConnectionBanner({ siteId }: { siteId: string }) {
  return <ConnectionBanner query={useHomeSummary(siteId)} />;
}

/** The figures that the server gives the user's role. */
export function SiteFigures({ siteId }: { siteId: string }) {
  const query = useHomeSummary(siteId);
  return (
    <QueryContent isSection query={query} skeleton={<FiguresSkeleton />}>
      {(summary) => (
        <>
          {summary.occupancy && <OccupancyCard occupancy={summary.occupancy} />}
          <FigureTiles summary={summary} />
        </>
      )}
    </QueryContent>
  );
}

function FigureTiles({ summary }: { summary: HomeSummary }) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { openAlarmCount, visitorsOnSiteCount, lateArrivalCount } = summary;

  return (
    <StatRow>
      {openAlarmCount !== undefined && (
        <StatTile
          label="Open alarms"
          value={openAlarmCount}
          tone={openAlarmCount > 0 ? 'danger' : undefined}
          onPress={() => navigation.navigate('Alarms', {})}
        />
      )}
      {canOpenRoute('Visitors') && (
        <StatTile
          label="Visitors on site"
          value={visitorsOnSiteCount}
          onPress={() => navigation.navigate('Visitors', { tab: 'onSite' })}
        />
      )}
      {lateArrivalCount !== undefined && (
        <StatTile
          label="Late today"
          value={lateArrivalCount}
          tone={lateArrivalCount > 0 ? 'accent' : undefined}
          onPress={() => navigation.navigate('LateArrivals')}
        />
      )}
    </StatRow>
  );
}

function FiguresSkeleton() {
  const tile = (
    <Card flexGrow={1} gap="sm" padding="sm">
      <Skeleton width={32} height={20} />
      <Skeleton width="80%" />
    </Card>
  );
  return (
    <SkeletonGroup>
      <Card gap="m" marginBottom="xs">
        <Skeleton width={100} height={14} />
        <Skeleton width={130} height={44} borderRadius="input" />
        <Skeleton height={54} borderRadius="s" />
      </Card>
      <StatRow>
        {tile}
        {tile}
        {tile}
      </StatRow>
    </SkeletonGroup>
  );
}
