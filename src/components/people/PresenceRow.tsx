import type { PersonPresence } from '@/api/schema.gen';
import { IconBadge, ListRow } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { joinParts } from '@/lib/format-text';
import { formatDayAndTime } from '@/lib/format-time';

/** Where and when a person last came in or left. */
export function PresenceRow({ presence }: { presence: PersonPresence }) {
  const { inside, isOnSite, doorName, siteName, lastAt } = presence;
  const nowMs = useNow();
  return (
    <ListRow
      leading={
        <IconBadge icon={inside ? 'enter' : 'exit'} tone={isOnSite ? 'success' : 'neutral'} />
      }
      title={`${inside ? 'Entered' : 'Left'} ${siteName}`}
      subtitle={joinParts(
        formatDayAndTime(lastAt, nowMs),
        doorName,
        inside && !isOnSite && 'No exit recorded',
      )}
    />
  );
}
