import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';

import { ALL_ROLES } from '@/lib/roles';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { PendingWritesScreen } from '@/screens/pending-writes/PendingWritesScreen';

import { PendingLinkOpener } from '../pending-link';
import type { Feature } from '../types';

export type CoreParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<ParamListBase> | undefined;
  More: undefined;
  PendingWrites: undefined;
};

export const coreFeature: Feature<CoreParamList> = {
  routes: {
    More: { component: MoreScreen, roles: ALL_ROLES, path: 'more' },
    PendingWrites: { component: PendingWritesScreen, roles: ALL_ROLES, path: 'pending-actions' },
  },
  overlays: [PendingLinkOpener],
};
