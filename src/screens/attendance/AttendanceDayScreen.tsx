import { hasPunches } from '@/components/attendance/day-appearance';
import { DayNotices } from '@/components/attendance/DayNotices';
import { DayRequests } from '@/components/attendance/DayRequests';
import { DaySkeleton } from '@/components/attendance/DaySkeleton';
import { DaySummary } from '@/components/attendance/DaySummary';
import { FigureExplanations } from '@/components/attendance/FigureExplanations';
import { NoPunches } from '@/components/attendance/NoPunches';
import { PunchList } from '@/components/attendance/PunchList';
import { Button, IconButton, QueryContent, ScreenHeader, ScrollScreen } from '@/components/shared';
import { useAttendanceDay } from '@/hooks/use-attendance';
import { useIsOnline } from '@/hooks/use-connection';
import { useDayRequests } from '@/hooks/use-day-requests';
import { useNow } from '@/hooks/use-now';
import { useSiteToday } from '@/hooks/use-selected-site';
import { useSessionUser } from '@/hooks/use-session';
import { getMonthPart } from '@/lib/calendar';
import { formatRelativeDate } from '@/lib/format-time';
import { useCanOpenRoute } from '@/navigation/route-access';
import type { ScreenProps } from '@/navigation/types';

export function AttendanceDayScreen({ route, navigation }: ScreenProps<'AttendanceDay'>) {
  const { personId, date } = route.params;
  const query = useAttendanceDay(personId, date);
  const requests = useDayRequests(personId, date);
  const canOpenRoute = useCanOpenRoute();
  const today = useSiteToday();
  const nowMs = useNow();
  const isOwnDay = useSessionUser().personId === personId;
  const isOnline = useIsOnline();
  // Offline, users can report a missing punch on a day of their own that was never loaded.
  const canCorrect = query.data
    ? Date.parse(query.data.dayStart) <= nowMs
    : isOwnDay && !isOnline && date <= today;
  const needsCorrection = query.data?.day.status === 'incomplete' && !requests.hasPendingCorrection;

  const monthButton = canOpenRoute('PersonMonth') && (
    <IconButton
      icon="calendar-outline"
      label="View the month"
      onPress={() =>
        navigation.navigate('PersonMonth', { personId, month: getMonthPart(date) }, { pop: true })
      }
    />
  );
  const correctionButton = canCorrect && canOpenRoute('CorrectionForm') && (
    <Button
      label={isOwnDay ? 'Request a correction' : 'Correct a punch'}
      variant={needsCorrection ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('CorrectionForm', { personId, date })}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={formatRelativeDate(date, today)} actions={monthButton} />}
      footer={correctionButton}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DaySkeleton />}>
        {(detail) => (
          <>
            <DaySummary detail={detail} />
            <DayNotices detail={detail} />
            {detail.punches.length > 0 ? (
              <PunchList detail={detail} />
            ) : (
              <NoPunches detail={detail} hasPendingLeave={requests.hasPendingLeave} />
            )}
            <DayRequests items={requests.items} unsavedRows={requests.unsavedRows} />
            {hasPunches(detail.day) && <FigureExplanations detail={detail} />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
