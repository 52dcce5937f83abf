import type { Feature } from '../types';

export type PeopleParamList = {
  People: undefined;
  PersonDetail: { personId: string };
  PersonEditor: { personId?: string } | undefined;
  AccessCheck: { personId?: string; doorId?: string } | undefined;
  AuditLog: undefined;
};

export const peopleFeature: Feature<PeopleParamList> = {
  routes: {},
};
