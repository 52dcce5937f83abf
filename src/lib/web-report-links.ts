import type { ReportFilter } from '@/api/reports';
import type { ReportKind } from '@/api/schema.gen';

type WebReportLink =
  | { type: 'export'; kind: ReportKind; filter: ReportFilter }
  | { type: 'approvals' | 'signIn' | 'page' };

/** Classifies a navigation in the web reports. The server validates an export's kind and filter. */
export function parseWebReportLink(url: string): WebReportLink {
  const { pathname, hash, searchParams } = new URL(url);
  const exportKind = /\/web\/([a-z-]+)\.csv$/.exec(pathname)?.[1];
  if (exportKind) {
    const filter = Object.fromEntries(searchParams) as ReportFilter;
    return { type: 'export', kind: exportKind as ReportKind, filter };
  }
  if (pathname.endsWith('/open') && hash === '#approvals') return { type: 'approvals' };
  return { type: pathname.endsWith('/web/sign-in') ? 'signIn' : 'page' };
}
