import { ALL_ROLES } from '@/lib/roles';
import { BlocklistScreen } from '@/screens/blocklist/BlocklistScreen';
import { CheckInScreen } from '@/screens/visitors/CheckInScreen';
import { CheckOutScreen } from '@/screens/visitors/CheckOutScreen';
import { VisitorDetailScreen } from '@/screens/visitors/VisitorDetailScreen';
import { VisitorFormScreen } from '@/screens/visitors/VisitorFormScreen';
import { VisitorsScreen } from '@/screens/visitors/VisitorsScreen';

import type { Feature } from '../types';

export type VisitorsParamList = {
  Visitors: { tab?: 'expected' | 'onSite' | 'history' } | undefined;
  VisitorDetail: { visitorId: string };
  /** `visitorId` edits that visit. A new one can start from `templateId`'s details or a name. */
  VisitorForm:
    { visitorId?: string; templateId?: string; fullName?: string; kind?: 'walkIn' } | undefined;
  CheckIn: { visitorId?: string } | undefined;
  CheckOut: undefined;
  Blocklist: { search?: string } | undefined;
};

export const visitorsFeature: Feature<VisitorsParamList> = {
  routes: {
    Visitors: { component: VisitorsScreen, roles: ALL_ROLES, path: 'visitors' },
    VisitorDetail: {
      component: VisitorDetailScreen,
      roles: ALL_ROLES,
      path: 'visitors/:visitorId',
    },
    VisitorForm: {
      component: VisitorFormScreen,
      roles: ['admin', 'operator', 'host'],
      path: 'visitor-form',
    },
    CheckIn: { component: CheckInScreen, roles: ['admin', 'operator'], path: 'check-in' },
    CheckOut: { component: CheckOutScreen, roles: ['admin', 'operator'], path: 'check-out' },
    Blocklist: { component: BlocklistScreen, roles: ['admin', 'operator'], path: 'blocklist' },
  },
};
