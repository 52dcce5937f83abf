import type { MainReportKind, ReportFilter } from '@/api/reports';
import type { Role } from '@/api/schema.gen';
import { IncompleteDaysScreen } from '@/screens/reports/IncompleteDaysScreen';
import { ReportScreen } from '@/screens/reports/ReportScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { WebReportScreen } from '@/screens/reports/WebReportScreen';

import type { Feature } from '../types';

const REPORT_ROLES: Role[] = ['admin', 'operator', 'hr'];

export type ReportsParamList = {
  Reports: undefined;
  Report: { kind: MainReportKind };
  WebReport: { kind: MainReportKind } & Partial<ReportFilter>;
  IncompleteDays: ReportFilter;
};

export const reportsFeature: Feature<ReportsParamList> = {
  routes: {
    Reports: { component: ReportsScreen, roles: REPORT_ROLES, path: 'reports' },
    Report: { component: ReportScreen, roles: REPORT_ROLES, path: 'reports/:kind' },
    WebReport: { component: WebReportScreen, roles: REPORT_ROLES, path: 'web-reports/:kind' },
    IncompleteDays: {
      component: IncompleteDaysScreen,
      roles: ['admin', 'hr'],
      path: 'incomplete-days/:from/:to',
    },
  },
};
