import { useState } from 'react';

import type { PasswordLink, User } from '@/api/schema.gen';
import { ConfirmSheet, type SheetProps } from '@/components/shared';
import { useIssuePasswordLink } from '@/hooks/use-users';

import { PasswordLinkSheet } from './PasswordLinkSheet';

export function getPasswordLinkLabel({ status }: User): string {
  return status === 'invited' ? 'Send a new invitation' : 'Send a reset link';
}

interface PasswordLinkFlowProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  user: User;
}

/** Asks before issuing an invitation or reset link, then offers the link for sharing. */
export function PasswordLinkFlow({ user, ...confirmProps }: PasswordLinkFlowProps) {
  const issueLink = useIssuePasswordLink();
  const [link, setLink] = useState<PasswordLink>();
  return (
    <>
      <ConfirmSheet
        {...confirmProps}
        icon="key"
        title={`${getPasswordLinkLabel(user)}?`}
        message={`The link is for ${user.email}. Any earlier link stops working.`}
        confirmLabel="Create link"
        onConfirm={async () => setLink(await issueLink.submit(user.id))}
      />
      {link && <PasswordLinkSheet user={user} link={link} onClose={() => setLink(undefined)} />}
    </>
  );
}
