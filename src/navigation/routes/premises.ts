import { AccessGroupEditorScreen } from '@/screens/access-groups/AccessGroupEditorScreen';
import { AccessGroupsScreen } from '@/screens/access-groups/AccessGroupsScreen';
import { DoorEditorScreen } from '@/screens/doors/DoorEditorScreen';
import { DoorsScreen } from '@/screens/doors/DoorsScreen';
import { GatewayEditorScreen } from '@/screens/gateways/GatewayEditorScreen';
import { GatewaysScreen } from '@/screens/gateways/GatewaysScreen';
import { OrganisationScreen } from '@/screens/organisation/OrganisationScreen';
import { SiteEditorScreen } from '@/screens/sites/SiteEditorScreen';
import { SitesScreen } from '@/screens/sites/SitesScreen';

import type { Feature } from '../types';

export type PremisesParamList = {
  Organisation: undefined;
  Sites: undefined;
  SiteEditor: { siteId?: string } | undefined;
  Doors: undefined;
  DoorEditor: { doorId?: string } | undefined;
  Gateways: undefined;
  GatewayEditor: { gatewayId?: string } | undefined;
  AccessGroups: undefined;
  AccessGroupEditor: { accessGroupId?: string } | undefined;
};

export const premisesFeature: Feature<PremisesParamList> = {
  routes: {
    Organisation: { component: OrganisationScreen, roles: ['admin'], path: 'organisation' },
    Sites: { component: SitesScreen, roles: ['admin'], path: 'sites' },
    SiteEditor: { component: SiteEditorScreen, roles: ['admin'], path: 'site-editor' },
    Doors: { component: DoorsScreen, roles: ['admin', 'operator'], path: 'doors' },
    DoorEditor: { component: DoorEditorScreen, roles: ['admin'], path: 'door-editor' },
    Gateways: { component: GatewaysScreen, roles: ['admin'], path: 'gateways' },
    GatewayEditor: { component: GatewayEditorScreen, roles: ['admin'], path: 'gateway-editor' },
    AccessGroups: { component: AccessGroupsScreen, roles: ['admin'], path: 'access-groups' },
    AccessGroupEditor: {
      component: AccessGroupEditorScreen,
      roles: ['admin'],
      path: 'access-group-editor',
    },
  },
};
