import type { Role } from '@/api/schema.gen';

export const ALL_ROLES: readonly Role[] = ['admin', 'operator', 'hr', 'host'];

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Administrator',
  operator: 'Security operator',
  hr: 'HR officer',
  host: 'Host',
};
