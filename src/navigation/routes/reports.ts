import type { Feature } from '../types';

type ReportKind = 'attendance' | 'door-events' | 'alarms' | 'visitors';

export type ReportsParamList = {
  Reports: undefined;
  Report: { kind: ReportKind };
  WebReport: { kind: ReportKind };
};

export const reportsFeature: Feature<ReportsParamList> = {
  routes: {},
};
