import type { Role, UserStatus } from '@/api/schema.gen';
import type { TagProps } from '@/components/shared';
import { ALL_ROLES, ROLE_LABELS } from '@/lib/roles';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Everything, at every site',
  operator: 'Alarms, doors, visitors and the blocklist',
  hr: 'Attendance, leave, approvals and reports',
  host: 'Their own visitors, attendance and leave',
};

export const ROLE_OPTIONS = ALL_ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DESCRIPTIONS[role],
}));

export const ROLE_TAGS: Record<Role, TagProps> = {
  admin: { label: 'Admin', tone: 'accent' },
  operator: { label: 'Operator', tone: 'info' },
  hr: { label: 'HR', tone: 'success' },
  host: { label: 'Host', tone: 'violet' },
};

export const USER_STATUS_LABELS: Record<UserStatus, string> = {
  active: 'Active',
  invited: 'Invited',
  deactivated: 'Inactive',
};
