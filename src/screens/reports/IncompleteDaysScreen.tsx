import type { AttendanceDayReportRow } from '@/api/schema.gen';
import { Avatar, ListRow, PagedList, Screen, ScreenHeader } from '@/components/shared';
import { useIncompleteDays } from '@/hooks/use-reports';
import { joinParts } from '@/lib/format-text';
import { formatDate, formatTime } from '@/lib/format-time';
import type { ScreenProps } from '@/navigation/types';

function describePunches({ firstIn, lastOut }: AttendanceDayReportRow): string {
  if (firstIn && !lastOut) return `In ${formatTime(firstIn)}, no out`;
  if (lastOut && !firstIn) return `Out ${formatTime(lastOut)}, no in`;
  return 'A punch is missing';
}

export function IncompleteDaysScreen({ route, navigation }: ScreenProps<'IncompleteDays'>) {
  const query = useIncompleteDays(route.params);

  return (
    <Screen header={<ScreenHeader title="Incomplete days" subtitle="Open a day to correct it" />}>
      <PagedList
        query={query}
        getKey={(day) => `${day.personId}:${day.date}`}
        renderItem={(day) => (
          <ListRow
            leading={<Avatar name={day.personName} />}
            title={day.personName}
            subtitle={joinParts(formatDate(day.date), describePunches(day))}
            hasChevron
            onPress={() =>
              navigation.navigate('AttendanceDay', { personId: day.personId, date: day.date })
            }
          />
        )}
        empty={{
          illustration: 'approvals',
          title: 'No incomplete days',
          message: 'Every in has its out on these dates.',
          action: { label: 'Back to the report', onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
