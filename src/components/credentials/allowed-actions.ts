import type { CredentialAction } from '@/api/credentials';
import type { CredentialStatus, Role } from '@/api/schema.gen';

const ACTIONS_BY_STATUS: Record<CredentialStatus, CredentialAction[]> = {
  active: ['suspend', 'revoke'],
  suspended: ['reactivate', 'revoke'],
  revoked: [],
};

/** Returns what `role` may do with a credential in `status`. An operator may only suspend. */
export function listAllowedActions(status: CredentialStatus, role: Role): CredentialAction[] {
  return ACTIONS_BY_STATUS[status].filter(
    (action) => role === 'admin' || (role === 'operator' && action === 'suspend'),
  );
}
