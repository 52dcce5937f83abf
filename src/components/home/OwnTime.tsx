import { useNavigation } from '@react-navigation/native';

import type { AttendanceDayDetail } from '@/api/schema.gen';
import { getDayAppearance } from '@/components/attendance/day-appearance';
import { formatPunchTime } from '@/components/attendance/explain-figures';
import { WorkedTime, WorkedTimeSkeleton } from '@/components/attendance/WorkedTime';
import { CorrectionPrompts } from '@/components/corrections/CorrectionPrompts';
import { DIRECTION_LABELS } from '@/components/door-events/door-event-labels';
import { LeaveBalances } from '@/components/leave/LeaveBalances';
import {
  Banner,
  Box,
  Card,
  QueryContent,
  Section,
  Skeleton,
  SkeletonGroup,
  Tag,
  Text,
} from '@/components/shared';
import { useAttendanceDay } from '@/hooks/use-attendance';
import { useNow } from '@/hooks/use-now';
import { useSiteToday } from '@/hooks/use-selected-site';
import { useSessionUser } from '@/hooks/use-session';
import { getMonthPart } from '@/lib/calendar';
import { joinParts } from '@/lib/format-text';
import { addDaysToDate, parseDate } from '@/lib/site-time';

/** The user's current attendance day and latest day to correct, or why they have none. */
export function OwnDay() {
  const { personId } = useSessionUser();
  const month = getMonthPart(useSiteToday());
  if (personId) {
    return (
      <>
        <CurrentDay personId={personId} />
        <CorrectionPrompts personId={personId} month={month} maxCount={1} />
      </>
    );
  }
  return (
    <Banner
      tone="info"
      icon="person-circle"
      title="Your account isn't linked to a person yet"
      message="Ask an administrator to link it. Your punches and leave then appear here."
    />
  );
}

export function OwnLeave() {
  const { personId } = useSessionUser();
  const year = parseDate(useSiteToday()).getFullYear();
  if (!personId) return null;
  return (
    <Section title="Leave left">
      <LeaveBalances personId={personId} year={year} />
    </Section>
  );
}

function CurrentDay({ personId }: { personId: string }) {
  const today = useSiteToday();
  const nowMs = useNow();
  const todayStart = useAttendanceDay(personId, today).data?.dayStart;
  // After midnight, a night shift is still on the previous date's attendance day.
  const isBeforeDayStart = todayStart !== undefined && nowMs < Date.parse(todayStart);
  const query = useAttendanceDay(personId, isBeforeDayStart ? addDaysToDate(today, -1) : today);

  if (query.error?.status === 404) {
    return (
      <Banner tone="neutral" message="Your punches appear here from your first working day." />
    );
  }
  return (
    <QueryContent isSection query={query} skeleton={<DayCardSkeleton />}>
      {(detail) => <DayCard detail={detail} today={today} />}
    </QueryContent>
  );
}

function DayCard({
  detail: { day, shift, punches },
  today,
}: {
  detail: AttendanceDayDetail;
  today: string;
}) {
  const navigation = useNavigation();
  const appearance = getDayAppearance(day, today);
  const lastPunch = punches.filter((punch) => !punch.ignoredReason).at(-1);

  return (
    <Card
      gap="sm"
      onPress={() =>
        navigation.navigate('AttendanceDay', { personId: day.personId, date: day.date })
      }
    >
      <Box>
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap="s"
        >
          <Text variant="bodySmall" color="textSecondary" flexShrink={1}>
            {joinParts(
              day.date === today ? 'Today' : 'Last night',
              shift && `${day.shiftStart}–${day.shiftEnd}`,
            )}
          </Text>
          <Tag {...appearance} />
        </Box>
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {lastPunch
            ? `${DIRECTION_LABELS[lastPunch.direction]} at ${formatPunchTime(lastPunch.at, today)}`
            : 'No punches yet'}
        </Text>
        {lastPunch?.doorName ? <Text variant="caption">{lastPunch.doorName}</Text> : null}
      </Box>
      <WorkedTime day={day} tone={appearance.tone} />
    </Card>
  );
}

function DayCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card gap="sm">
        <Skeleton width="45%" height={14} />
        <Skeleton width="55%" height={26} />
        <Skeleton width="30%" />
        <WorkedTimeSkeleton />
      </Card>
    </SkeletonGroup>
  );
}
