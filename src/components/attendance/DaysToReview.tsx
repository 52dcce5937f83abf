import { useNavigation } from '@react-navigation/native';

import type { AttendanceDay } from '@/api/schema.gen';
import { IconBadge, ListRow } from '@/components/shared';
import { preventWrapping } from '@/lib/format-text';
import { formatShortDate } from '@/lib/format-time';

/** Names the punch that an incomplete day lacks. */
export function describeMissingPunch(day: Pick<AttendanceDay, 'firstIn' | 'lastOut'>): string {
  if (!day.firstIn) return 'No in punch';
  return day.lastOut ? 'Missing punch' : 'No out punch';
}

/** Returns text such as "No out punch on 13 Jan". */
export function describeProblem(day: AttendanceDay): string {
  const problem = day.status === 'incomplete' ? describeMissingPunch(day) : 'Punched during leave';
  return `${problem} on ${preventWrapping(formatShortDate(day.date))}`;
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
