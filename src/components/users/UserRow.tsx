import type { User } from '@/api/schema.gen';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { Avatar, ListRow, type TagProps } from '@/components/shared';
import { allowEmailWrap } from '@/lib/allow-wrap';

import { ROLE_TAGS, USER_STATUS_LABELS } from './user-appearance';

function getRoleTag({ role, status }: User): TagProps {
  return status === 'deactivated' ? { ...ROLE_TAGS[role], tone: 'neutral' } : ROLE_TAGS[role];
}

export function UserRow({ user, onPress }: { user: User; onPress: (user: User) => void }) {
  const writeTag = useWriteTag(user.id);
  return (
    <ListRow
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={allowEmailWrap(user.email)}
      subtitleLineCount={1}
      tag={writeTag ?? getRoleTag(user)}
      meta={user.status === 'active' ? undefined : USER_STATUS_LABELS[user.status]}
      onPress={() => onPress(user)}
    />
  );
}
