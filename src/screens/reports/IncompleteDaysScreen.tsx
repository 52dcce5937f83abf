import { describeMissingPunch } from '@/components/attendance/DaysToReview';
import { Avatar, ListRow, PagedList, Screen, ScreenHeader } from '@/components/shared';
import { useIncompleteDays } from '@/hooks/use-reports';
import { joinParts } from '@/lib/format-text';
import { formatDate, formatDateRange } from '@/lib/format-time';
import type { ScreenProps } from '@/navigation/types';

export function IncompleteDaysScreen({ route, navigation }: ScreenProps<'IncompleteDays'>) {
  const query = useIncompleteDays(route.params);

  return (
    <Screen
      header={<ScreenHeader title="Incomplete days" subtitle={formatDateRange(route.params)} />}
    >
      <PagedList
        query={query}
        getKey={(day) => `${day.personId}:${day.date}`}
        renderItem={(day) => (
          <ListRow
            leading={<Avatar name={day.personName} />}
            title={day.personName}
            subtitle={joinParts(formatDate(day.date), describeMissingPunch(day))}
            hasChevron
            onPress={() =>
              navigation.navigate('AttendanceDay', { personId: day.personId, date: day.date })
            }
          />
        )}
        empty={{
          illustration: 'approvals',
          title: 'No incomplete days',
          message: 'No punch is missing on these dates.',
          action: { label: 'Back to the report', onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
