import { ApiError, getErrorMessage } from '@/api/api-error';
import {
  exportReport,
  getAttendanceDayReport,
  getReport,
  type MainReportKind,
  type ReportFilter,
} from '@/api/reports';
import type { LiveTopic, ReportKind } from '@/api/schema.gen';
import { showToast } from '@/components/shared';

import { usePagedQuery } from './use-api-query';
import { useDownload } from './use-download';

// A report refetches on focus and on a pull. Following every swipe would sum its whole range again.
const NO_TOPICS: LiveTopic[] = [];

export function useReport(kind: MainReportKind, filter: ReportFilter) {
  return usePagedQuery(NO_TOPICS, getReport(kind, filter));
}

export function useIncompleteDays(filter: ReportFilter) {
  return usePagedQuery(NO_TOPICS, getAttendanceDayReport({ ...filter, status: 'incomplete' }));
}

// A download reports only its status, without the server's message.
function describeExportError(error: unknown): string {
  if (!(error instanceof ApiError)) return getErrorMessage(error);
  if (error.status === 429) return 'Other exports are running. Try again in a minute.';
  return error.isNetworkError
    ? "The whole file didn't arrive, so nothing was saved. Check your connection and try again."
    : error.message;
}

/** Downloads a report as CSV and opens the share sheet. A failure shows as a toast. */
export function useReportExport() {
  const { downloadAndShare, cancelDownload, progress } = useDownload();

  async function startExport(kind: ReportKind, filter: ReportFilter) {
    if (progress) return;
    const name = `lintel-${kind}-${filter.from}-to-${filter.to}.csv`;
    try {
      await downloadAndShare(exportReport(kind, filter), { name, type: 'text/csv' });
    } catch (error) {
      showToast({ tone: 'danger', title: 'Export failed', message: describeExportError(error) });
    }
  }

  return { startExport, cancelExport: cancelDownload, progress };
}
