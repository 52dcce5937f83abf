import type { HostInvitationInput } from '@/api/schema.gen';
import { Button, ConfirmSheet, showToast, useSheet } from '@/components/shared';
import { useInviteHosts } from '@/hooks/use-users';
import { formatCount } from '@/lib/format-text';

/** The server's limit for one request. */
const MAX_INVITATION_COUNT = 5_000;

interface HostInvitationButtonProps {
  selection: HostInvitationInput;
  personCount: number;
  isDisabled: boolean;
  onInvited: () => void;
}

/** Invites `selection` as hosts, after a confirmation. */
export function HostInvitationButton({
  selection,
  personCount,
  isDisabled,
  onInvited,
}: HostInvitationButtonProps) {
  const inviteHosts = useInviteHosts();
  const sheet = useSheet();
  const countText = formatCount(Math.min(personCount, MAX_INVITATION_COUNT), 'person', 'people');
  const label = `Invite ${personCount > MAX_INVITATION_COUNT ? 'the first ' : ''}${countText}`;

  const sendInvitations = async () => {
    const { invitedCount, skippedCount } = await inviteHosts.submit(selection);
    showToast({
      title: `${formatCount(invitedCount, 'host', 'hosts')} invited`,
      message: skippedCount > 0 ? `${skippedCount} could no longer be invited.` : undefined,
    });
    onInvited();
  };

  return (
    <>
      <Button label={label} isDisabled={isDisabled} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.props}
        icon="mail"
        title={`${label}?`}
        message="They get an e-mail with a link to choose a password. Hosts see only their own visitors, attendance and leave."
        confirmLabel={personCount === 1 ? 'Send invitation' : 'Send invitations'}
        onConfirm={sendInvitations}
      />
    </>
  );
}
