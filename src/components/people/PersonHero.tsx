import type { Person } from '@/api/schema.gen';
import { getWriteTag } from '@/components/offline/WriteStatusTag';
import { Banner, Hero, type TagProps } from '@/components/shared';
import { usePendingWrite } from '@/hooks/use-pending-writes';
import { joinParts } from '@/lib/format-text';

import { PersonAvatar } from './PersonAvatar';

/** A person's name and state, with what a pending write means for them. */
export function PersonHero({ person }: { person: Person }) {
  const write = usePendingWrite(person.id);
  const tags: TagProps[] = [
    person.presence?.isOnSite
      ? { label: 'On site', tone: 'success', hasDot: true }
      : { label: 'Not on site', tone: 'neutral' },
  ];
  if (!person.active) tags.push({ label: 'Inactive', tone: 'danger' });
  // Beside a name, "Refused" would read as an access decision. The banner below explains it.
  if (write?.state === 'queued') tags.push(getWriteTag(write));

  return (
    <>
      <Hero
        leading={<PersonAvatar person={person} size={76} />}
        title={person.fullName}
        subtitle={joinParts(person.employeeCode, person.siteName)}
        tags={tags}
      />
      {write?.state === 'queued' && write.queuedWarning && <Banner message={write.queuedWarning} />}
      {write && write.state !== 'queued' && (
        <Banner tone="danger" title={`Not saved: ${write.label}`} message={write.errorMessage} />
      )}
    </>
  );
}
