import type { Feature } from '../types';

export type EmergencyParamList = {
  RollCalls: undefined;
  RollCall: { siteId: string; alarmId?: string };
  DoorDetail: { doorId: string };
};

export const emergencyFeature: Feature<EmergencyParamList> = {
  routes: {},
};
