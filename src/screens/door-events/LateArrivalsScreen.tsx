import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { LateArrival } from '@/api/schema.gen';
import { Avatar, ListRow, PagedList, Screen, ScreenHeader } from '@/components/shared';
import { useLateArrivals } from '@/hooks/use-door-events';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { formatNumber, joinParts } from '@/lib/format-text';
import { formatDuration, formatTime } from '@/lib/format-time';
import { isDeepEqual } from '@/lib/is-deep-equal';
import { useCanOpenRoute } from '@/navigation/route-access';

const LateArrivalRow = memo(function LateArrivalRow({ arrival }: { arrival: LateArrival }) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { personId, date, lateMin } = arrival;

  function openArrival() {
    if (canOpenRoute('AttendanceDay')) navigation.navigate('AttendanceDay', { personId, date });
    else navigation.navigate('DoorEvents', { personId });
  }

  return (
    <ListRow
      leading={<Avatar name={arrival.fullName} />}
      title={arrival.fullName}
      subtitle={arrival.employeeCode}
      value={formatTime(arrival.firstIn)}
      tag={lateMin ? { label: `${formatDuration(lateMin)} late`, tone: 'accent' } : undefined}
      onPress={openArrival}
    />
  );
}, isDeepEqual);

export function LateArrivalsScreen() {
  const site = useSelectedSite();
  const query = useLateArrivals(site?.id);
  const countLabel = query.firstPage && `${formatNumber(query.firstPage.totalCount)} today`;

  return (
    <Screen
      header={<ScreenHeader title="Late arrivals" subtitle={joinParts(countLabel, site?.name)} />}
    >
      <PagedList
        query={query}
        getKey={(arrival) => `${arrival.personId}:${arrival.date}`}
        renderItem={(arrival) => <LateArrivalRow arrival={arrival} />}
        empty={{
          illustration: 'calendar',
          title: 'Nobody is late today',
          message: "People who swipe in after their shift's grace period appear here.",
        }}
      />
    </Screen>
  );
}
