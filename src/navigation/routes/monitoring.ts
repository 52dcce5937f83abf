import type { Role } from '@/api/schema.gen';
import { AlarmMonitor } from '@/components/alarms/AlarmMonitor';
import { FireStrip } from '@/components/fire/FireStrip';
import { ALL_ROLES } from '@/lib/roles';
import { AlarmDetailScreen } from '@/screens/alarms/AlarmDetailScreen';
import { AlarmsScreen } from '@/screens/alarms/AlarmsScreen';
import { DoorEventsScreen } from '@/screens/door-events/DoorEventsScreen';
import { LateArrivalsScreen } from '@/screens/door-events/LateArrivalsScreen';
import { PeopleOnSiteScreen } from '@/screens/door-events/PeopleOnSiteScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';

import type { Feature } from '../types';

export type MonitoringParamList = {
  Home: undefined;
  /** Passing `{}` clears the tab's filters. */
  Alarms: Record<string, never> | undefined;
  AlarmDetail: { alarmId: string };
  DoorEvents: { doorId?: string; personId?: string } | undefined;
  PeopleOnSite: undefined;
  LateArrivals: undefined;
};

const SECURITY_ROLES: Role[] = ['admin', 'operator'];
const STAFF_ROLES: Role[] = ['admin', 'operator', 'hr'];

export const monitoringFeature: Feature<MonitoringParamList> = {
  routes: {
    Home: { component: HomeScreen, roles: ALL_ROLES, path: 'home' },
    Alarms: { component: AlarmsScreen, roles: SECURITY_ROLES, path: 'alarms' },
    AlarmDetail: { component: AlarmDetailScreen, roles: SECURITY_ROLES, path: 'alarms/:alarmId' },
    DoorEvents: { component: DoorEventsScreen, roles: STAFF_ROLES, path: 'door-events' },
    PeopleOnSite: { component: PeopleOnSiteScreen, roles: STAFF_ROLES, path: 'people-on-site' },
    LateArrivals: { component: LateArrivalsScreen, roles: STAFF_ROLES, path: 'late-arrivals' },
  },
  strips: [FireStrip],
  overlays: [AlarmMonitor],
};
