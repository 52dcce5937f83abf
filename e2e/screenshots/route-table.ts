import type { Role } from '@/api/schema.gen';
import type { RouteName } from '@/navigation/types';

import type { TestUser } from '../support/api-caller';
import { createReportingDevices } from '../support/devices';
import type { TestOrganisation } from '../support/organisation';

interface RouteCase {
  role: Role;
  /** `{name}` stands for the value of that name in PARAM_LOADERS. */
  path: string;
  /** The screen waits for no request, so it has no loading or error state. */
  isStatic?: boolean;
  /** Fills a new organisation, for data that would raise alarms in the shared sample company. */
  createData?: (org: TestOrganisation) => Promise<void>;
}

type Logins = Record<Role, TestUser>;

async function getFirstId(user: TestUser, listPath: string): Promise<string> {
  return (await user.get(listPath)).items[0].id;
}

/** Finds the sample company's records. */
const PARAM_LOADERS: Record<string, (logins: Logins) => Promise<string>> = {
  accessGroupId: ({ admin }) => getFirstId(admin, '/access-groups'),
  alarmId: ({ admin }) => getFirstId(admin, '/alarms'),
  doorId: ({ admin }) => getFirstId(admin, '/doors'),
  gatewayId: ({ admin }) => getFirstId(admin, '/gateways'),
  importId: ({ admin }) => getFirstId(admin, '/imports'),
  rollCallId: ({ admin }) => getFirstId(admin, '/roll-calls'),
  shiftId: ({ admin }) => getFirstId(admin, '/shifts'),
  siteId: ({ host }) => getFirstId(host, '/sites'),
  visitorId: ({ host }) => getFirstId(host, '/visitors?view=expected'),
  personId: async ({ host }) => (await host.get('/me')).user.personId,
  userId: async ({ host }) => host.id,
};

export async function resolveRoutePath(path: string, logins: Logins): Promise<string> {
  const [placeholder, name] = /\{(\w+)\}/.exec(path) ?? [];
  return placeholder ? path.replace(placeholder, await PARAM_LOADERS[name](logins)) : path;
}

export const ROUTE_CASES: Partial<Record<RouteName, RouteCase>> = {
  AccessCheck: { role: 'admin', path: '/access-check?personId={personId}', isStatic: true },
  AccessGroupEditor: { role: 'admin', path: '/access-group-editor?accessGroupId={accessGroupId}' },
  AccessGroups: { role: 'admin', path: '/access-groups' },
  AlarmDetail: { role: 'operator', path: '/alarms/{alarmId}' },
  Alarms: { role: 'operator', path: '/alarms' },
  Approvals: { role: 'hr', path: '/approvals' },
  AssignAccessGroup: { role: 'admin', path: '/assign-access-group', isStatic: true },
  AssignShift: { role: 'hr', path: '/assign-shift', isStatic: true },
  Attendance: { role: 'hr', path: '/attendance' },
  AttendanceDay: { role: 'hr', path: '/attendance/{personId}/2027-01-06' },
  AuditLog: { role: 'admin', path: '/audit-log' },
  Blocklist: { role: 'operator', path: '/blocklist' },
  BulkRegistration: { role: 'admin', path: '/bulk-registration' },
  ChangePassword: { role: 'host', path: '/change-password', isStatic: true },
  CheckIn: { role: 'operator', path: '/check-in?visitorId={visitorId}' },
  CheckOut: { role: 'operator', path: '/check-out', isStatic: true },
  CorrectionForm: { role: 'host', path: '/correction/{personId}/2027-01-13' },
  DeviceHealth: { role: 'admin', path: '/device-health', createData: createReportingDevices },
  DoorDetail: { role: 'operator', path: '/doors/{doorId}' },
  DoorEditor: { role: 'admin', path: '/door-editor?doorId={doorId}' },
  DoorEvents: { role: 'operator', path: '/door-events' },
  Doors: { role: 'admin', path: '/doors' },
  FailedDeliveries: { role: 'admin', path: '/failed-deliveries' },
  ForgotPassword: { role: 'host', path: '/forgot-password', isStatic: true },
  GatewayEditor: { role: 'admin', path: '/gateway-editor?gatewayId={gatewayId}' },
  Gateways: { role: 'admin', path: '/gateways' },
  Home: { role: 'admin', path: '/home' },
  ImportDetail: { role: 'admin', path: '/imports/{importId}' },
  Imports: { role: 'admin', path: '/imports' },
  ImportWizard: { role: 'admin', path: '/import-wizard/people', isStatic: true },
  IncompleteDays: { role: 'hr', path: '/incomplete-days/2027-01-01/2027-01-19' },
  InviteHosts: { role: 'admin', path: '/invite-hosts' },
  LateArrivals: { role: 'hr', path: '/late-arrivals' },
  LeaveForm: { role: 'host', path: '/request-leave' },
  LeaveTypes: { role: 'admin', path: '/leave-types' },
  Lockdown: { role: 'operator', path: '/lockdown' },
  More: { role: 'admin', path: '/more', isStatic: true },
  MyTime: { role: 'host', path: '/my-time' },
  Organisation: { role: 'admin', path: '/organisation' },
  PastDecisions: { role: 'hr', path: '/past-decisions' },
  PendingWrites: { role: 'host', path: '/pending-actions', isStatic: true },
  People: { role: 'admin', path: '/people' },
  PeopleOnSite: { role: 'operator', path: '/people-on-site' },
  PersonDetail: { role: 'admin', path: '/people/{personId}' },
  PersonEditor: { role: 'admin', path: '/person-editor?personId={personId}' },
  PersonMonth: { role: 'hr', path: '/attendance/{personId}' },
  RecordLeave: { role: 'hr', path: '/record-leave/{personId}' },
  Report: { role: 'hr', path: '/reports/attendance' },
  Reports: { role: 'hr', path: '/reports', isStatic: true },
  RequestHistory: { role: 'host', path: '/requests/{personId}' },
  RollCall: { role: 'operator', path: '/sites/{siteId}/roll-call' },
  RollCallReport: { role: 'operator', path: '/roll-calls/{rollCallId}' },
  RollCalls: { role: 'operator', path: '/roll-calls' },
  SetPassword: { role: 'host', path: '/set-password?token=expired', isStatic: true },
  Settings: { role: 'host', path: '/settings' },
  ShiftEditor: { role: 'admin', path: '/shift-editor?shiftId={shiftId}' },
  ShiftsAndPolicies: { role: 'admin', path: '/shifts' },
  SiteEditor: { role: 'admin', path: '/site-editor?siteId={siteId}' },
  Sites: { role: 'admin', path: '/sites' },
  UserEditor: { role: 'admin', path: '/user-editor?userId={userId}' },
  Users: { role: 'admin', path: '/users' },
  VisitorDetail: { role: 'operator', path: '/visitors/{visitorId}' },
  VisitorForm: { role: 'operator', path: '/visitor-form?visitorId={visitorId}' },
  Visitors: { role: 'operator', path: '/visitors' },
  WebReport: { role: 'hr', path: '/web-reports/attendance' },
};

/** Routes that another role sees as a different screen. */
export const ROLE_VARIANT_CASES: Record<string, RouteCase> = {
  HomeHost: { role: 'host', path: '/home' },
  HomeHr: { role: 'hr', path: '/home' },
  HomeOperator: { role: 'operator', path: '/home' },
  VisitorsHost: { role: 'host', path: '/visitors' },
};
