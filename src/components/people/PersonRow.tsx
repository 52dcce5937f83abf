import type { Person } from '@/api/schema.gen';
import {
  CREDENTIAL_ICONS,
  CREDENTIAL_STATUS_TAGS,
} from '@/components/credentials/credential-appearance';
import { getWriteTag } from '@/components/offline/WriteStatusTag';
import { ListRow, type TagProps } from '@/components/shared';
import { useScaledWindowWidth } from '@/components/shared/use-is-large-text';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import { joinParts } from '@/lib/format-text';
import { NARROW_WINDOW_WIDTH } from '@/theme/theme';

import { PersonAvatar } from './PersonAvatar';

interface PersonRowProps {
  person: Person;
  showsSite: boolean;
  onPress: (person: Person) => void;
}

export function PersonRow({ person, showsSite, onPress }: PersonRowProps) {
  const write = usePendingWrites(
    ({ entityId, parentId }) => entityId === person.id || parentId === person.id,
  ).at(-1);
  const hasRoomForIcon = useScaledWindowWidth() >= NARROW_WINDOW_WIDTH;
  return (
    <ListRow
      leading={<PersonAvatar person={person} />}
      title={person.fullName}
      subtitle={joinParts(
        person.employeeCode,
        showsSite ? person.siteName : (person.accessGroupName ?? person.shiftName),
      )}
      subtitleLineCount={1}
      tag={write ? getWriteTag(write) : getAccessTag(person, hasRoomForIcon)}
      onPress={() => onPress(person)}
    />
  );
}

/** Describes the person's most usable credential. HR gets no credentials, and so no such tag. */
function getAccessTag({ active, credentials }: Person, hasIcon: boolean): TagProps | undefined {
  if (!active) return { label: 'Inactive', tone: 'neutral' };
  if (!credentials) return undefined;
  const credential =
    credentials.findLast(({ status }) => status === 'active') ??
    credentials.findLast(({ status }) => status === 'suspended');
  if (!credential) return { label: 'No credential', tone: 'neutral' };
  const icon = hasIcon ? CREDENTIAL_ICONS[credential.kind] : undefined;
  return { ...CREDENTIAL_STATUS_TAGS[credential.status], icon };
}
