import { useQueryClient } from '@tanstack/react-query';

import { DaysToReview } from '@/components/attendance/DaysToReview';
import { MonthCalendar } from '@/components/attendance/MonthCalendar';
import { MonthTotals } from '@/components/attendance/MonthTotals';
import { CorrectionsSection } from '@/components/corrections/CorrectionsSection';
import { LeaveSection } from '@/components/leave/LeaveSection';
import { ConnectionBanner } from '@/components/offline/ConnectionBanner';
import { Banner, ErrorState, ListSkeleton, ScreenHeader, ScrollScreen } from '@/components/shared';
import { usePersonMonth } from '@/hooks/use-attendance';
import { usePendingLeave } from '@/hooks/use-leave';
import { usePerson } from '@/hooks/use-people';
import { useSiteToday } from '@/hooks/use-selected-site';
import { getMonthPart } from '@/lib/calendar';
import type { ScreenProps } from '@/navigation/types';

export function PersonMonthScreen({ route, navigation }: ScreenProps<'PersonMonth'>) {
  const queryClient = useQueryClient();
  const today = useSiteToday();
  const { personId, month = getMonthPart(today) } = route.params;
  const query = usePersonMonth(personId, month);
  const pendingLeave = usePendingLeave(personId);
  const personName = usePerson(personId).data?.fullName ?? query.items[0]?.personName;

  return (
    <ScrollScreen
      header={<ScreenHeader title={personName ?? 'Attendance'} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {query.data && <ConnectionBanner query={query} />}
      {!query.data && query.error && (
        <ErrorState
          isCompact
          error={query.error}
          onRetry={query.refetch}
          isRetrying={query.isFetching}
        />
      )}
      <MonthCalendar
        month={month}
        onMonthChange={(nextMonth) => navigation.setParams({ month: nextMonth })}
        today={today}
        days={query.items}
        pendingLeave={pendingLeave}
        onSelectDate={(date) => navigation.navigate('AttendanceDay', { personId, date })}
      />
      {query.isPending && <ListSkeleton rowCount={2} />}
      {query.data && query.items.length === 0 && (
        <Banner
          tone="neutral"
          message="They were not working at your sites in this month. Choose another."
        />
      )}
      {query.items.length > 0 && (
        <>
          <DaysToReview days={query.items} />
          {month <= getMonthPart(today) && <MonthTotals personId={personId} month={month} />}
          <LeaveSection personId={personId} month={month} />
          <CorrectionsSection personId={personId} />
        </>
      )}
    </ScrollScreen>
  );
}
