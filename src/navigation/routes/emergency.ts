import type { Role } from '@/api/schema.gen';
import { LockdownStrip } from '@/components/door-control/LockdownStrip';
import { RollCallStrips } from '@/components/roll-call/RollCallStrips';
import { RollCallSync } from '@/components/roll-call/RollCallSync';
import { DoorDetailScreen } from '@/screens/doors/DoorDetailScreen';
import { LockdownScreen } from '@/screens/lockdown/LockdownScreen';
import { RollCallReportScreen } from '@/screens/roll-call/RollCallReportScreen';
import { RollCallScreen } from '@/screens/roll-call/RollCallScreen';
import { RollCallsScreen } from '@/screens/roll-call/RollCallsScreen';

import type { Feature } from '../types';

export type EmergencyParamList = {
  RollCalls: undefined;
  /** With `alarmId`, opening the screen starts or joins that fire's roll call. */
  RollCall: { siteId: string; alarmId?: string };
  RollCallReport: { rollCallId: string };
  /** `siteId` defaults to the selected site. */
  Lockdown: { siteId?: string } | undefined;
  DoorDetail: { doorId: string };
};

const roles: Role[] = ['admin', 'operator'];

export const emergencyFeature: Feature<EmergencyParamList> = {
  routes: {
    RollCalls: { component: RollCallsScreen, roles, path: 'roll-calls' },
    RollCall: { component: RollCallScreen, roles, path: 'sites/:siteId/roll-call' },
    RollCallReport: { component: RollCallReportScreen, roles, path: 'roll-calls/:rollCallId' },
    Lockdown: { component: LockdownScreen, roles, path: 'lockdown' },
    DoorDetail: { component: DoorDetailScreen, roles, path: 'doors/:doorId' },
  },
  strips: [LockdownStrip, RollCallStrips],
  overlays: [RollCallSync],
};
