import type { Role } from '@/api/schema.gen';
import type { IconName } from '@/components/shared/Icon';
import type { Tone } from '@/theme/theme';

import { isTab } from './tabs';
import type { AppParamList, RouteName } from './types';

type RouteWithoutParams = {
  [Name in RouteName]: undefined extends AppParamList[Name] ? Name : never;
}[RouteName];

interface MoreMenuGroup {
  title: string;
  tone: Tone;
  entries: { route: RouteWithoutParams; label: string; icon: IconName }[];
}

const MORE_MENU: MoreMenuGroup[] = [
  {
    title: 'Security',
    tone: 'accent',
    entries: [
      { route: 'RollCalls', label: 'Roll call', icon: 'megaphone' },
      { route: 'Lockdown', label: 'Lockdown', icon: 'shield' },
      { route: 'Doors', label: 'Doors', icon: 'lock-closed' },
      { route: 'DoorEvents', label: 'Door events', icon: 'swap-horizontal' },
      { route: 'PeopleOnSite', label: 'People on site', icon: 'location' },
      { route: 'AccessCheck', label: 'Access check', icon: 'shield-checkmark' },
      { route: 'DeviceHealth', label: 'Device health', icon: 'pulse' },
    ],
  },
  {
    title: 'People and visitors',
    tone: 'info',
    entries: [
      { route: 'People', label: 'People', icon: 'people' },
      { route: 'Visitors', label: 'Visitors', icon: 'id-card' },
      { route: 'Blocklist', label: 'Blocklist', icon: 'ban' },
      { route: 'Imports', label: 'Bulk import', icon: 'cloud-upload' },
      { route: 'BulkRegistration', label: 'Bulk registration', icon: 'card' },
    ],
  },
  {
    title: 'Time and attendance',
    tone: 'success',
    entries: [
      { route: 'MyTime', label: 'My time', icon: 'calendar' },
      { route: 'Attendance', label: 'Attendance', icon: 'time' },
      { route: 'Approvals', label: 'Approvals', icon: 'checkmark-done-circle' },
      { route: 'LateArrivals', label: 'Late arrivals', icon: 'alarm' },
      { route: 'AssignShift', label: 'Assign a shift', icon: 'repeat' },
      { route: 'ShiftsAndPolicies', label: 'Shifts & policies', icon: 'options' },
      { route: 'LeaveTypes', label: 'Leave types', icon: 'airplane' },
    ],
  },
  {
    title: 'Records',
    tone: 'violet',
    entries: [
      { route: 'Reports', label: 'Reports', icon: 'bar-chart' },
      { route: 'AuditLog', label: 'Audit log', icon: 'document-text' },
      { route: 'FailedDeliveries', label: 'Failed deliveries', icon: 'mail-unread' },
    ],
  },
  {
    title: 'Set-up',
    tone: 'accent',
    entries: [
      { route: 'Organisation', label: 'Organisation', icon: 'briefcase' },
      { route: 'Sites', label: 'Sites', icon: 'business' },
      { route: 'Gateways', label: 'Gateways', icon: 'hardware-chip' },
      { route: 'AccessGroups', label: 'Access groups', icon: 'key' },
      { route: 'Users', label: 'Users and roles', icon: 'person-circle' },
    ],
  },
];

/** Returns the screens that the user can open and that are not among their role's tabs. */
export function buildMoreMenu(
  role: Role,
  canOpenRoute: (name: RouteName) => boolean,
): MoreMenuGroup[] {
  return MORE_MENU.map((group) => ({
    ...group,
    entries: group.entries.filter(({ route }) => canOpenRoute(route) && !isTab(route, role)),
  })).filter((group) => group.entries.length > 0);
}
