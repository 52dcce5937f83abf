import type { SetupProgress } from '@/api/schema.gen';
import type { IconName } from '@/components/shared';
import type { RouteName } from '@/navigation/types';

interface SetupStepFields {
  flag: keyof SetupProgress;
  /** The type of the queued row that completes the step offline. */
  rowType: string;
  label: string;
  description: string;
  icon: IconName;
  editorRoute: RouteName;
  listRoute: RouteName;
}

export const SETUP_STEPS = [
  {
    flag: 'hasSite',
    rowType: 'Site',
    label: 'Add a site',
    description: 'A building or a campus',
    icon: 'business',
    editorRoute: 'SiteEditor',
    listRoute: 'Sites',
  },
  {
    flag: 'hasDoor',
    rowType: 'Door',
    label: 'Add a door',
    description: 'Its reader and its rules',
    icon: 'lock-closed',
    editorRoute: 'DoorEditor',
    listRoute: 'Doors',
  },
  {
    flag: 'hasGateway',
    rowType: 'Gateway',
    label: 'Add a gateway',
    description: 'Connects your readers',
    icon: 'hardware-chip',
    editorRoute: 'GatewayEditor',
    listRoute: 'Gateways',
  },
  {
    flag: 'hasAccessGroup',
    rowType: 'AccessGroup',
    label: 'Add an access group',
    description: 'Which doors, and when',
    icon: 'key',
    editorRoute: 'AccessGroupEditor',
    listRoute: 'AccessGroups',
  },
  {
    flag: 'hasShift',
    rowType: 'Shift',
    label: 'Add a shift',
    description: 'Hours for attendance',
    icon: 'time',
    editorRoute: 'ShiftEditor',
    listRoute: 'ShiftsAndPolicies',
  },
  {
    flag: 'hasPerson',
    rowType: 'Person',
    label: 'Add people',
    description: 'Then give them cards',
    icon: 'people',
    editorRoute: 'PersonEditor',
    listRoute: 'People',
  },
] as const satisfies SetupStepFields[];

export type SetupStep = (typeof SETUP_STEPS)[number];
