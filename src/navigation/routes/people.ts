import { AccessCheckScreen } from '@/screens/access-check/AccessCheckScreen';
import { AssignAccessGroupScreen } from '@/screens/access-groups/AssignAccessGroupScreen';
import { AuditLogScreen } from '@/screens/audit/AuditLogScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { PersonDetailScreen } from '@/screens/people/PersonDetailScreen';
import { PersonEditorScreen } from '@/screens/people/PersonEditorScreen';

import type { Feature } from '../types';

export type PeopleParamList = {
  People: { shouldFocusSearch?: boolean; accessGroupId?: string } | undefined;
  PersonDetail: { personId: string };
  PersonEditor: { personId?: string } | undefined;
  AssignAccessGroup:
    { accessGroupId?: string; sourceGroupId?: string; startsWithUngrouped?: boolean } | undefined;
  AccessCheck: { personId?: string; doorId?: string } | undefined;
  AuditLog: { entityId?: string; entityName?: string } | undefined;
};

export const peopleFeature: Feature<PeopleParamList> = {
  routes: {
    People: { component: PeopleScreen, roles: ['admin', 'operator', 'hr'], path: 'people' },
    PersonDetail: {
      component: PersonDetailScreen,
      roles: ['admin', 'operator', 'hr'],
      path: 'people/:personId',
    },
    PersonEditor: { component: PersonEditorScreen, roles: ['admin'], path: 'person-editor' },
    AssignAccessGroup: {
      component: AssignAccessGroupScreen,
      roles: ['admin'],
      path: 'assign-access-group',
    },
    AccessCheck: {
      component: AccessCheckScreen,
      roles: ['admin', 'operator'],
      path: 'access-check',
    },
    AuditLog: { component: AuditLogScreen, roles: ['admin'], path: 'audit-log' },
  },
};
