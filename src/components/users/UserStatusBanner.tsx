import type { User } from '@/api/schema.gen';
import { Banner } from '@/components/shared';
import { formatDateTime } from '@/lib/format-time';

/** Says why a user cannot sign in. It renders nothing for an active user. */
export function UserStatusBanner({ user: { status, invitationExpiresAt } }: { user: User }) {
  if (status === 'active') return null;
  if (status === 'deactivated') {
    return (
      <Banner
        tone="neutral"
        icon="person-remove-outline"
        title="This user is inactive"
        message="They can't sign in and get no alerts."
      />
    );
  }
  return invitationExpiresAt ? (
    <Banner
      tone="info"
      icon="mail-outline"
      title="Invitation not accepted yet"
      message={`Their link works until ${formatDateTime(invitationExpiresAt)}.`}
    />
  ) : (
    <Banner title="Their invitation no longer works" message="Send a new one below." />
  );
}
