import { ActionSheet } from '@/components/shared';
import { useContactActions } from '@/hooks/use-contact-actions';
import { formatPhone } from '@/lib/format-phone';
import { joinParts } from '@/lib/format-text';
import type { Occupant } from '@/lib/roster';

export type Contact = Pick<Occupant, 'fullName' | 'phone' | 'hostName' | 'hostPhone'>;

/** Shows the numbers of an occupant and their host, and calls the chosen one. Mount it to open it. */
export function CallSheet({ contact, onClose }: { contact: Contact; onClose: () => void }) {
  const { callPhone } = useContactActions();

  function buildCallAction(name: string | undefined, phone: string | undefined, role?: string) {
    if (!phone) return false;
    return {
      label: `Call ${name}`,
      icon: 'call-outline' as const,
      description: joinParts(role, formatPhone(phone)),
      onPress: () => callPhone(phone),
    };
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={contact.fullName}
      actions={[
        buildCallAction(contact.fullName, contact.phone),
        buildCallAction(contact.hostName, contact.hostPhone, 'Host'),
      ]}
    />
  );
}
