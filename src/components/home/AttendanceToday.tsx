import { useNavigation } from '@react-navigation/native';

import type { AttendanceFilter } from '@/api/schema.gen';
import { TOTAL_TILES } from '@/components/attendance/AttendanceFilters';
import { Section, StatRow, StatTile } from '@/components/shared';
import { useAttendanceTotals } from '@/hooks/use-attendance';
import { useSiteToday } from '@/hooks/use-selected-site';

export function AttendanceToday({ siteId }: { siteId: string }) {
  const navigation = useNavigation();
  const today = useSiteToday();
  const totals = useAttendanceTotals({ from: today, to: today, siteId }).data;
  const openGrid = (status: AttendanceFilter) =>
    navigation.navigate('Attendance', { date: today, status });

  return (
    <Section
      title="Attendance today"
      action={{ label: 'View all', onPress: () => openGrid('all') }}
    >
      <StatRow>
        {TOTAL_TILES.map(({ filter, label, tone }) => (
          <StatTile
            key={filter}
            label={label}
            tone={tone}
            value={totals?.[filter] ?? '–'}
            onPress={() => openGrid(filter)}
          />
        ))}
      </StatRow>
    </Section>
  );
}
