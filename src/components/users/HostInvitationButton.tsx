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
      <Button
        label={personCount > 0 ? label : 'Choose who to invite'}
        isDisabled={isDisabled || personCount === 0}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        icon="mail"
        title={`${label}?`}
        message="Each gets an e-mail with a link to choose a password. Hosts see only their own visitors, attendance and leave."
        confirmLabel="Send invitations"
        onConfirm={sendInvitations}
      />
    </>
  );
}
