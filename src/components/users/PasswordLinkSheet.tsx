import type { PasswordLink, User } from '@/api/schema.gen';
import { Banner, Button, FieldRow, Hero, Sheet, showToast } from '@/components/shared';
import { formatDateTime } from '@/lib/format-time';
import { useDeviceServices } from '@/services/context';

interface PasswordLinkSheetProps {
  user: User;
  link: PasswordLink;
  onClose: () => void;
}

/** Offers a new invitation or reset link for sharing, while mounted. */
export function PasswordLinkSheet({ user, link, onClose }: PasswordLinkSheetProps) {
  const { clipboard, files } = useDeviceServices();
  const title = user.status === 'invited' ? 'Invitation ready' : 'Reset link ready';

  const copyLink = async () => {
    await clipboard.copyText(link.url);
    showToast({ title: 'Link copied' });
  };
  const shareLink = () =>
    files.shareText(`Open this on your phone to choose your Lintel password: ${link.url}`);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      isHeaderHidden
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Hero
        icon={link.isEmailQueued ? 'mail' : 'link'}
        tone="success"
        title={title}
        subtitle={
          link.isEmailQueued
            ? `We're e-mailing it to ${user.email}. You can also share the link yourself.`
            : `Your server can't send e-mail, so share the link with ${user.displayName} yourself.`
        }
      />
      <Banner
        icon="key-outline"
        title={`Works once, until ${formatDateTime(link.expiresAt)}`}
        message="Anyone who has the link can set this user's password."
      />
      <FieldRow>
        <Button label="Copy" icon="copy-outline" variant="secondary" onPress={copyLink} />
        <Button label="Share" icon="share-outline" variant="secondary" onPress={shareLink} />
      </FieldRow>
    </Sheet>
  );
}
