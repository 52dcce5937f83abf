import type { Feature } from '../types';

export type VisitorsParamList = {
  Visitors: { tab?: 'expected' | 'onSite' | 'history' } | undefined;
  VisitorDetail: { visitorId: string };
  VisitorForm: { visitorId?: string } | undefined;
  CheckIn: { visitorId?: string } | undefined;
  CheckOut: undefined;
  Blocklist: undefined;
};

export const visitorsFeature: Feature<VisitorsParamList> = {
  routes: {},
};
