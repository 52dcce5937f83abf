import type { User } from '@/api/schema.gen';
import { Banner, useSheet } from '@/components/shared';
import { formatDateTime } from '@/lib/format-time';

import { PasswordLinkFlow } from './PasswordLinkFlow';

/** Says why a user cannot sign in. It renders nothing for an active user. */
export function UserStatusBanner({ user }: { user: User }) {
  const { status, invitationExpiresAt } = user;
  const linkSheet = useSheet();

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

  const action = { label: 'Send it again', onPress: linkSheet.open };
  return (
    <>
      {invitationExpiresAt ? (
        <Banner
          tone="info"
          icon="mail-outline"
          title="Invitation not accepted yet"
          message={`It works until ${formatDateTime(invitationExpiresAt)}.`}
          action={action}
        />
      ) : (
        <Banner title="Their invitation no longer works" action={action} />
      )}
      <PasswordLinkFlow {...linkSheet.props} user={user} />
    </>
  );
}
