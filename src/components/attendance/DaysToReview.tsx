import { useNavigation } from '@react-navigation/native';

import type { AttendanceDay } from '@/api/schema.gen';
import { IconBadge, ListRow } from '@/components/shared';
import { formatShortDate } from '@/lib/format-time';

function getProblemLabel(day: AttendanceDay): string {
  if (day.status !== 'incomplete') return 'Punched during leave';
  if (!day.firstIn) return 'No in punch';
  return day.lastOut ? 'Missing punch' : 'No out punch';
}

/** Returns text such as "No out punch on 13 Jan". */
export function describeProblem(day: AttendanceDay): string {
  return `${getProblemLabel(day)} on ${formatShortDate(day.date)}`;
}

/** A row for each of one person's `days` that has a missing punch or punches during leave. */
export function DaysToReview({ days }: { days: readonly AttendanceDay[] }) {
  const navigation = useNavigation();
  return days
    .filter((day) => day.status === 'incomplete' || day.hasPunchesDuringLeave)
    .map((day) => (
      <ListRow
        key={day.date}
        leading={
          day.status === 'incomplete' ? (
            <IconBadge icon="alert-circle" tone="info" />
          ) : (
            <IconBadge icon="flag" tone="violet" />
          )
        }
        title={describeProblem(day)}
        subtitle="Open the day to put it right"
        hasChevron
        onPress={() =>
          navigation.navigate('AttendanceDay', { personId: day.personId, date: day.date })
        }
      />
    ));
}
