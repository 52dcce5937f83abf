import { useQueryClient } from '@tanstack/react-query';

import { MonthCalendar } from '@/components/attendance/MonthCalendar';
import { MonthTotals } from '@/components/attendance/MonthTotals';
import { CorrectionPrompts } from '@/components/corrections/CorrectionPrompts';
import { CorrectionsSection } from '@/components/corrections/CorrectionsSection';
import { LeaveSection } from '@/components/leave/LeaveSection';
import { ConnectionBanner } from '@/components/offline/ConnectionBanner';
import { ErrorState, IconButton, ScreenHeader, ScrollScreen } from '@/components/shared';
import { SiteTag } from '@/components/site-selector/SiteTag';
import { usePersonMonth } from '@/hooks/use-attendance';
import { usePendingLeave } from '@/hooks/use-leave';
import { useNearestSite } from '@/hooks/use-nearest-site';
import { useSiteToday } from '@/hooks/use-selected-site';
import { useSessionUser } from '@/hooks/use-session';
import { getMonthPart } from '@/lib/calendar';
import type { ScreenProps } from '@/navigation/types';

export function MyTimeScreen(props: ScreenProps<'MyTime'>) {
  const { personId } = useSessionUser();
  return personId ? <MyTime {...props} personId={personId} /> : null;
}

function MyTime({ route, navigation, personId }: ScreenProps<'MyTime'> & { personId: string }) {
  const queryClient = useQueryClient();
  const nearestSite = useNearestSite();
  const today = useSiteToday();
  const month = route.params?.month ?? getMonthPart(today);
  const query = usePersonMonth(personId, month);
  const pendingLeave = usePendingLeave(personId);

  const requestButton = (
    <IconButton
      icon="add"
      label="New leave request"
      onPress={() => navigation.navigate('LeaveForm')}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="My time" actions={requestButton} />}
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
      <SiteTag {...nearestSite} />
      <MonthCalendar
        month={month}
        onMonthChange={(nextMonth) => navigation.setParams({ month: nextMonth })}
        today={today}
        days={query.items}
        pendingLeave={pendingLeave}
        onSelectDate={(date) => navigation.navigate('AttendanceDay', { personId, date })}
      />
      <CorrectionPrompts personId={personId} month={month} />
      <LeaveSection personId={personId} month={month} />
      <CorrectionsSection personId={personId} />
      {query.items.length > 0 && month <= getMonthPart(today) && (
        <MonthTotals personId={personId} month={month} />
      )}
    </ScrollScreen>
  );
}
