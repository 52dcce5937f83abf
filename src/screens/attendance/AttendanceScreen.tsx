import { useState } from 'react';

import type { AttendanceFilter } from '@/api/schema.gen';
import { AttendanceFilters } from '@/components/attendance/AttendanceFilters';
import { AttendanceRow, AttendanceRowsSkeleton } from '@/components/attendance/AttendanceRow';
import { CalendarSheet } from '@/components/attendance/CalendarSheet';
import { DateStrip } from '@/components/attendance/DateStrip';
import {
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  useSheet,
} from '@/components/shared';
import { useAttendanceDays, useAttendanceTotals } from '@/hooks/use-attendance';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useSelectedSite, useSiteToday } from '@/hooks/use-selected-site';
import { formatMonth } from '@/lib/format-time';
import { useCanOpenRoute } from '@/navigation/route-access';
import type { ScreenProps } from '@/navigation/types';

export function AttendanceScreen({ route, navigation }: ScreenProps<'Attendance'>) {
  const siteId = useSelectedSite()?.id;
  const today = useSiteToday();
  const { date = today, status = 'all' } = route.params ?? {};
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const search = useDebouncedValue(searchText?.trim() || undefined);
  const selection = { from: date, to: date, siteId };
  const days = useAttendanceDays(
    isSearching ? { ...selection, status: 'all', search } : { ...selection, status },
  );
  const totals = useAttendanceTotals(selection);
  const calendarSheet = useSheet();
  const canOpenRoute = useCanOpenRoute();

  // Today is stored as no date, so that a tab left open overnight moves on to the new day.
  const selectDate = (nextDate: string) =>
    navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  const selectStatus = (nextStatus: AttendanceFilter) =>
    navigation.setParams({ status: nextStatus });

  const actions = (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'search'}
        label={isSearching ? 'Close search' : 'Search'}
        onPress={() => setSearchText(isSearching ? null : '')}
      />
      <IconButton icon="calendar-outline" label="Go to a date" onPress={calendarSheet.open} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Attendance" subtitle={formatMonth(date)} actions={actions} />}
    >
      <DateStrip value={date} today={today} onChange={selectDate} />
      {isSearching && (
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Name or employee code"
        />
      )}
      <PagedList
        key={`${siteId}:${date}`}
        query={days}
        getKey={(day) => day.personId}
        renderItem={(day) => <AttendanceRow day={day} today={today} />}
        header={
          !isSearching && (
            <AttendanceFilters
              totals={totals.data}
              isFutureDate={date > today}
              isUnavailable={totals.isError && !totals.data && !days.data}
              value={status}
              onChange={selectStatus}
            />
          )
        }
        skeleton={<AttendanceRowsSkeleton />}
        empty={{
          illustration: 'calendar',
          title: 'Nobody on this day',
          message: 'People appear here from their start date.',
          action: canOpenRoute('PersonEditor')
            ? { label: 'Add a person', onPress: () => navigation.navigate('PersonEditor') }
            : undefined,
        }}
        isFiltered={isSearching ? Boolean(search) : status !== 'all'}
        onClearFilters={() => (isSearching ? setSearchText('') : selectStatus('all'))}
        onRefresh={() => Promise.all([days.refetch(), totals.refetch()])}
      />
      <CalendarSheet {...calendarSheet.props} value={date} today={today} onSelect={selectDate} />
    </Screen>
  );
}
