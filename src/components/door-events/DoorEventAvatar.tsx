import type { DoorEvent } from '@/api/schema.gen';
import { Avatar, IconBadge } from '@/components/shared';

export function DoorEventAvatar({ event, size }: { event: DoorEvent; size?: number }) {
  if (event.personName) return <Avatar name={event.personName} size={size} />;
  return (
    <IconBadge
      icon={event.credentialKind === 'card' ? 'card' : 'help'}
      tone="neutral"
      size={size}
    />
  );
}
