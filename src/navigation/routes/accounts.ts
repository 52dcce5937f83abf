import type { Feature } from '../types';

export type AccountsParamList = {
  Users: undefined;
  UserEditor: { userId?: string } | undefined;
  InviteHosts: undefined;
  ForgotPassword: { email?: string } | undefined;
  SetPassword: { token: string };
  ChangePassword: undefined;
  Settings: undefined;
  FailedDeliveries: undefined;
};

export const accountsFeature: Feature<AccountsParamList> = {
  routes: {},
};
