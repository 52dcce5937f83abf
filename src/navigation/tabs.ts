import type { Role } from '@/api/schema.gen';
import { createTabIcon } from '@/components/navigation/TabIcon';

import type { RouteName } from './types';

export const TAB_OPTIONS = {
  Home: { title: 'Home', tabBarIcon: createTabIcon('home') },
  Alarms: { title: 'Alarms', tabBarIcon: createTabIcon('notifications') },
  People: { title: 'People', tabBarIcon: createTabIcon('people') },
  Doors: { title: 'Doors', tabBarIcon: createTabIcon('lock-closed') },
  DoorEvents: { title: 'Events', tabBarIcon: createTabIcon('swap-horizontal') },
  Visitors: { title: 'Visitors', tabBarIcon: createTabIcon('id-card') },
  Attendance: { title: 'Attendance', tabBarIcon: createTabIcon('time') },
  Approvals: { title: 'Approvals', tabBarIcon: createTabIcon('checkmark-done-circle') },
  Reports: { title: 'Reports', tabBarIcon: createTabIcon('bar-chart') },
  MyTime: { title: 'My time', tabBarIcon: createTabIcon('calendar') },
  More: { title: 'More', tabBarIcon: createTabIcon('grid') },
};

export const TABS_BY_ROLE: Record<Role, (keyof typeof TAB_OPTIONS & RouteName)[]> = {
  admin: ['Home', 'Alarms', 'People', 'Doors', 'More'],
  operator: ['Home', 'Alarms', 'DoorEvents', 'Visitors', 'More'],
  hr: ['Home', 'Attendance', 'Approvals', 'Reports', 'More'],
  host: ['Home', 'MyTime', 'Visitors', 'More'],
};

export function isTab(name: RouteName, role: Role): boolean {
  return TABS_BY_ROLE[role].some((tabName) => tabName === name);
}
