import type { ApprovalKind, Direction, Role } from '@/api/schema.gen';
import { ApprovalsBadge } from '@/components/approvals/ApprovalsBadge';
import { ApprovalsScreen } from '@/screens/approvals/ApprovalsScreen';
import { PastDecisionsScreen } from '@/screens/approvals/PastDecisionsScreen';
import { CorrectionFormScreen } from '@/screens/leave/CorrectionFormScreen';
import { LeaveFormScreen } from '@/screens/leave/LeaveFormScreen';
import { LeaveTypesScreen } from '@/screens/leave/LeaveTypesScreen';
import { MyTimeScreen } from '@/screens/leave/MyTimeScreen';
import { RecordLeaveScreen } from '@/screens/leave/RecordLeaveScreen';
import { RequestHistoryScreen } from '@/screens/leave/RequestHistoryScreen';

import type { Feature } from '../types';

export type LeaveParamList = {
  MyTime: { month?: string } | undefined;
  LeaveForm: { date?: string } | undefined;
  RecordLeave: { personId: string; date?: string };
  CorrectionForm: { personId: string; date: string; direction?: Direction };
  RequestHistory: { personId: string; kind?: 'leave' | 'correction' };
  Approvals: { kind?: ApprovalKind } | undefined;
  PastDecisions: { kind?: ApprovalKind } | undefined;
  LeaveTypes: undefined;
};

const APPROVER_ROLES: Role[] = ['admin', 'hr'];
const EMPLOYEE_ROLES: Role[] = [...APPROVER_ROLES, 'host'];

export const leaveFeature: Feature<LeaveParamList> = {
  routes: {
    MyTime: {
      component: MyTimeScreen,
      roles: EMPLOYEE_ROLES,
      requiresPerson: true,
      path: 'my-time',
    },
    LeaveForm: {
      component: LeaveFormScreen,
      roles: EMPLOYEE_ROLES,
      requiresPerson: true,
      path: 'request-leave',
    },
    RecordLeave: {
      component: RecordLeaveScreen,
      roles: APPROVER_ROLES,
      path: 'record-leave/:personId',
    },
    CorrectionForm: {
      component: CorrectionFormScreen,
      roles: EMPLOYEE_ROLES,
      path: 'correction/:personId/:date',
    },
    RequestHistory: {
      component: RequestHistoryScreen,
      roles: EMPLOYEE_ROLES,
      path: 'requests/:personId',
    },
    Approvals: { component: ApprovalsScreen, roles: APPROVER_ROLES, path: 'approvals' },
    PastDecisions: {
      component: PastDecisionsScreen,
      roles: APPROVER_ROLES,
      path: 'past-decisions',
    },
    LeaveTypes: { component: LeaveTypesScreen, roles: ['admin'], path: 'leave-types' },
  },
  overlays: [ApprovalsBadge],
};
