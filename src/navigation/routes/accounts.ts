import { NotificationMonitor } from '@/components/notifications/NotificationMonitor';
import { ALL_ROLES } from '@/lib/roles';
import { FailedDeliveriesScreen } from '@/screens/failed-deliveries/FailedDeliveriesScreen';
import { ChangePasswordScreen } from '@/screens/passwords/ChangePasswordScreen';
import { ForgotPasswordScreen } from '@/screens/passwords/ForgotPasswordScreen';
import { SetPasswordScreen } from '@/screens/passwords/SetPasswordScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { InviteHostsScreen } from '@/screens/users/InviteHostsScreen';
import { UserEditorScreen } from '@/screens/users/UserEditorScreen';
import { UsersScreen } from '@/screens/users/UsersScreen';

import type { Feature } from '../types';

export type AccountsParamList = {
  Users: undefined;
  /** `userId` edits that user. A new one can start from `personId`'s details. */
  UserEditor: { userId?: string; personId?: string } | undefined;
  InviteHosts: undefined;
  ForgotPassword: { email?: string } | undefined;
  /** A link that was cut short can lack either value. */
  SetPassword: { token?: string; server?: string } | undefined;
  ChangePassword: undefined;
  Settings: undefined;
  FailedDeliveries: undefined;
};

export const accountsFeature: Feature<AccountsParamList> = {
  routes: {
    Users: { component: UsersScreen, roles: ['admin'], path: 'users' },
    UserEditor: { component: UserEditorScreen, roles: ['admin'], path: 'user-editor' },
    InviteHosts: { component: InviteHostsScreen, roles: ['admin'], path: 'invite-hosts' },
    ForgotPassword: { component: ForgotPasswordScreen, roles: 'public', path: 'forgot-password' },
    SetPassword: { component: SetPasswordScreen, roles: 'public', path: 'set-password' },
    ChangePassword: { component: ChangePasswordScreen, roles: ALL_ROLES, path: 'change-password' },
    Settings: { component: SettingsScreen, roles: ALL_ROLES, path: 'settings' },
    FailedDeliveries: {
      component: FailedDeliveriesScreen,
      roles: ['admin'],
      path: 'failed-deliveries',
    },
  },
  overlays: [NotificationMonitor],
};
