import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { MainReportKind, ReportFilter } from '@/api/reports';
import type { DoorEvent } from '@/api/schema.gen';
import { DoorEventSheet } from '@/components/door-events/DoorEventSheet';
import { ExportButton } from '@/components/reports/ExportButton';
import { OpenItemsBanner } from '@/components/reports/OpenItemsBanner';
import { getDefaultPreset, REPORT_KINDS_BY_ROLE, REPORTS } from '@/components/reports/report-kinds';
import { ReportFilterChips } from '@/components/reports/ReportFilterChips';
import { ReportOverview, ReportSkeleton } from '@/components/reports/ReportOverview';
import { getReportRowKey, ReportRow, type AnyReportRow } from '@/components/reports/ReportRow';
import {
  DateRangeSheet,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  useSheet,
} from '@/components/shared';
import { useReport } from '@/hooks/use-reports';
import { useSelectedSite, useSiteToday } from '@/hooks/use-selected-site';
import { useRole, useUserSites } from '@/hooks/use-session';
import { getMonthPart } from '@/lib/calendar';
import { formatDateRange } from '@/lib/format-time';
import type { ScreenProps } from '@/navigation/types';

const MAX_DAY_COUNT = 366;

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { kind } = route.params;
  // A deep link can name any kind.
  if (REPORT_KINDS_BY_ROLE[useRole()].includes(kind)) return <Report key={kind} kind={kind} />;
  return (
    <Screen header={<ScreenHeader title="Report" />}>
      <EmptyState
        illustration="reports"
        title="Not one of your reports"
        message="Go back to see the reports for your role."
      />
    </Screen>
  );
}

function Report({ kind }: { kind: MainReportKind }) {
  const navigation = useNavigation();
  const selectedSiteToday = useSiteToday();
  const [filter, setFilter] = useState<ReportFilter>({
    ...getDefaultPreset(kind, selectedSiteToday).range,
    siteId: useSelectedSite()?.id,
  });
  const [openEvent, setOpenEvent] = useState<DoorEvent>();
  const dateSheet = useSheet();
  const today =
    useUserSites().find((site) => site.id === filter.siteId)?.currentDate ?? selectedSiteToday;
  const query = useReport(kind, filter);
  const summary = query.firstPage?.summary;
  const hasRows = query.items.length > 0;

  const webViewButton = (
    <IconButton
      icon="globe-outline"
      label="Open the web report"
      onPress={() => navigation.navigate('WebReport', { kind, ...filter })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={REPORTS[kind].title}
          subtitle={formatDateRange(filter)}
          actions={webViewButton}
        />
      }
      footer={<ExportButton kind={kind} filter={filter} isDisabled={!hasRows} />}
    >
      <ReportFilterChips
        filter={filter}
        today={today}
        onPressDates={dateSheet.open}
        onSelectSite={(siteId) => setFilter({ ...filter, siteId })}
      />
      <PagedList<AnyReportRow>
        key={`${filter.siteId}:${filter.from}:${filter.to}`}
        query={query}
        getKey={getReportRowKey}
        getSectionTitle={() => (kind === 'attendance' ? 'People' : 'Newest first')}
        renderItem={(row) => (
          <ReportRow
            row={row}
            showsSite={!filter.siteId}
            month={getMonthPart(filter.to)}
            onPressEvent={setOpenEvent}
          />
        )}
        header={
          summary &&
          hasRows && (
            <>
              {summary.openItems && (
                <OpenItemsBanner openItems={summary.openItems} filter={filter} />
              )}
              <ReportOverview summary={summary} />
            </>
          )
        }
        skeleton={<ReportSkeleton />}
        empty={{
          illustration: 'reports',
          title: 'Nothing to report',
          message: REPORTS[kind].emptyMessage,
          action: { label: 'Choose other dates', onPress: dateSheet.open },
        }}
      />
      <DateRangeSheet
        {...dateSheet.props}
        today={today}
        value={filter}
        maxDayCount={MAX_DAY_COUNT}
        onSelect={({ from, to }) => setFilter({ ...filter, from, to })}
      />
      {openEvent && <DoorEventSheet event={openEvent} onClose={() => setOpenEvent(undefined)} />}
    </Screen>
  );
}
