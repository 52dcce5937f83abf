import { DeviceHealthScreen } from '@/screens/device-health/DeviceHealthScreen';

import type { Feature } from '../types';

export type DevicesParamList = {
  DeviceHealth: undefined;
};

export const devicesFeature: Feature<DevicesParamList> = {
  routes: {
    DeviceHealth: {
      component: DeviceHealthScreen,
      roles: ['admin', 'operator'],
      path: 'device-health',
    },
  },
};
