import { useNavigation } from '@react-navigation/native';

import type { AttendanceDay } from '@/api/schema.gen';
import { IconBadge, ListRow } from '@/components/shared';
import { formatShortDate } from '@/lib/format-time';

function describeProblem(day: AttendanceDay): string {
  if (day.status !== 'incomplete') return 'Punched during leave';
  if (!day.firstIn) return 'No in punch';
  return day.lastOut ? 'Missing punch' : 'No out punch';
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
        title={`${describeProblem(day)} on ${formatShortDate(day.date)}`}
        subtitle="Open the day to put it right"
        hasChevron
        onPress={() =>
          navigation.navigate('AttendanceDay', { personId: day.personId, date: day.date })
        }
      />
    ));
}
