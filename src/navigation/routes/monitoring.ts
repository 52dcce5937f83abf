import type { Feature } from '../types';

export type MonitoringParamList = {
  Home: undefined;
  Alarms: undefined;
  AlarmDetail: { alarmId: string };
  DoorEvents: { doorId?: string; personId?: string } | undefined;
  PeopleOnSite: undefined;
  LateArrivals: undefined;
};

export const monitoringFeature: Feature<MonitoringParamList> = {
  routes: {},
};
