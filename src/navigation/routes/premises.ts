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
  routes: {},
};
