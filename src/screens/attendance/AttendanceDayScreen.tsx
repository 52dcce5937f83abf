import { AttendanceRowsSkeleton } from '@/components/attendance/AttendanceRow';
import { hasPunches } from '@/components/attendance/day-appearance';
import { DayNotices } from '@/components/attendance/DayNotices';
import { DaySummary } from '@/components/attendance/DaySummary';
import { FigureExplanations } from '@/components/attendance/FigureExplanations';
import { NoPunches } from '@/components/attendance/NoPunches';
import { PunchList } from '@/components/attendance/PunchList';
import { Button, IconButton, QueryContent, ScreenHeader, ScrollScreen } from '@/components/shared';
import { useAttendanceDay } from '@/hooks/use-attendance';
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
  const canOpenRoute = useCanOpenRoute();
  const today = useSiteToday();
  const nowMs = useNow();
  const isOwnDay = useSessionUser().personId === personId;
  const hasDayStarted = query.data !== undefined && Date.parse(query.data.dayStart) <= nowMs;

  const monthButton = canOpenRoute('PersonMonth') && (
    <IconButton
      icon="calendar-outline"
      label="View the month"
      onPress={() =>
        navigation.navigate('PersonMonth', { personId, month: getMonthPart(date) }, { pop: true })
      }
    />
  );
  const correctionButton = hasDayStarted && canOpenRoute('CorrectionForm') && (
    <Button
      label={isOwnDay ? 'Request a correction' : 'Correct a punch'}
      variant={query.data?.day.status === 'incomplete' ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('CorrectionForm', { personId, date })}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={formatRelativeDate(date, today)} actions={monthButton} />}
      footer={correctionButton}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<AttendanceRowsSkeleton />}>
        {(detail) => (
          <>
            <DaySummary detail={detail} />
            <DayNotices detail={detail} />
            {detail.punches.length > 0 ? (
              <PunchList detail={detail} />
            ) : (
              <NoPunches detail={detail} />
            )}
            {hasPunches(detail.day) && <FigureExplanations detail={detail} />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
