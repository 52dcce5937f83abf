import type { ReactNode } from 'react';

import { Tag, type TagProps } from '@/components/shared/Tag';
import { usePendingWrite } from '@/hooks/use-pending-writes';
import type { QueuedWrite } from '@/store/write-queue';

export function getWriteTag({
  state,
  tagLabel,
}: Pick<QueuedWrite, 'state' | 'tagLabel'>): TagProps {
  if (state === 'refused') return { label: 'Refused', tone: 'danger' };
  if (state === 'failed') return { label: 'Not sent', tone: 'danger' };
  return { label: tagLabel ?? 'Queued', tone: 'info' };
}

/** Returns the tag of the record's pending write, for a ListRow: `tag={writeTag ?? statusTag}`. */
export function useWriteTag(entityId: string | undefined): TagProps | undefined {
  const write = usePendingWrite(entityId);
  return write && getWriteTag(write);
}

/** Shows the state of the record's pending write, or `fallback` if it has none. */
export function WriteStatusTag({ entityId, fallback }: { entityId: string; fallback?: ReactNode }) {
  const tag = useWriteTag(entityId);
  return tag ? <Tag {...tag} /> : fallback;
}
