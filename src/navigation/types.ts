import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Role } from '@/api/schema.gen';

import type { AccountsParamList } from './routes/accounts';
import type { AttendanceParamList } from './routes/attendance';
import type { CoreParamList } from './routes/core';
import type { DevicesParamList } from './routes/devices';
import type { EmergencyParamList } from './routes/emergency';
import type { ImportsParamList } from './routes/imports';
import type { LeaveParamList } from './routes/leave';
import type { MonitoringParamList } from './routes/monitoring';
import type { PeopleParamList } from './routes/people';
import type { PremisesParamList } from './routes/premises';
import type { ReportsParamList } from './routes/reports';
import type { VisitorsParamList } from './routes/visitors';

export type AppParamList = AccountsParamList &
  AttendanceParamList &
  CoreParamList &
  DevicesParamList &
  EmergencyParamList &
  ImportsParamList &
  LeaveParamList &
  MonitoringParamList &
  PeopleParamList &
  PremisesParamList &
  ReportsParamList &
  VisitorsParamList;

export type RouteName = keyof AppParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<AppParamList, Name>;

export interface RouteOptions {
  /** `public` also opens without a session. */
  roles: readonly Role[] | 'public';
  /** The deep link after `lintel://`, such as `alarms/:alarmId`. Other params go in the query. */
  path: string;
  /** Offers the route only to users who are linked to a person. */
  requiresPerson?: boolean;
}

/** What one product area adds to the app. */
export interface Feature<ParamList> {
  routes: {
    [Name in keyof ParamList & RouteName]?: RouteOptions & {
      component: ComponentType<ScreenProps<Name>>;
    };
  };
  /** Mounted above every screen while signed in. They push the screen down. */
  strips?: ComponentType[];
  /** Mounted over every screen and sheet while signed in. One may render nothing and run effects. */
  overlays?: ComponentType[];
}

export interface RegisteredRoute extends RouteOptions {
  name: RouteName;
  component: ComponentType;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends AppParamList {}
  }
}
