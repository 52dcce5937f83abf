import { buildRequest, type QueryOf } from './request';
import type { ReportKind } from './schema.gen';

/** The reports that have a screen. The day-by-day rows belong to the attendance report. */
export type MainReportKind = Exclude<ReportKind, 'attendance-days'>;

export type ReportFilter = Pick<
  QueryOf<'/reports/attendance-days'>,
  'from' | 'to' | 'siteId' | 'status'
>;

// A year of a large site takes longer than the default allows. The server gives up after 30 seconds.
const REPORT_TIMEOUT_MS = 35_000;

export const getReport = (kind: MainReportKind, query: ReportFilter) =>
  buildRequest('get', `/reports/${kind}`, { query, timeoutMs: REPORT_TIMEOUT_MS });

export const getAttendanceDayReport = (query: ReportFilter) =>
  buildRequest('get', '/reports/attendance-days', { query, timeoutMs: REPORT_TIMEOUT_MS });

export const exportReport = (kind: ReportKind, filter: ReportFilter) =>
  buildRequest('get', `/reports/${kind}`, { query: { ...filter, format: 'csv' } });

export const createWebTicket = () => buildRequest('post', '/web-tickets');
