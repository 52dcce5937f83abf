import type { Feature } from '../types';

export type DevicesParamList = {
  DeviceHealth: undefined;
};

export const devicesFeature: Feature<DevicesParamList> = {
  routes: {},
};
