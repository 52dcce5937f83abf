import type { Visitor } from '@/api/schema.gen';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { ListRow, type ListRowProps } from '@/components/shared';
import { useRole } from '@/hooks/use-session';
import { joinParts } from '@/lib/format-text';
import { formatDay, formatDuration, formatTime } from '@/lib/format-time';
import { describeVisit } from '@/lib/visitor-text';

import { countMinutesInState, getStateTag, getWarningTag } from './visitor-appearance';
import { VisitorAvatar } from './VisitorAvatar';

interface VisitorRowProps {
  visitor: Visitor;
  nowMs: number;
  /** For a list without day headers. */
  shouldNameDay?: boolean;
  onPress: () => void;
}

export function VisitorRow({ onPress, ...props }: VisitorRowProps) {
  const { visitor } = props;
  const writeTag = useWriteTag(visitor.id);
  const isOwnVisitor = useRole() === 'host';
  return (
    <ListRow
      leading={<VisitorAvatar visitor={visitor} />}
      title={visitor.fullName}
      subtitle={isOwnVisitor ? joinParts(visitor.company, visitor.purpose) : describeVisit(visitor)}
      value={formatTime(visitor.stateAt)}
      {...(writeTag ? { tag: writeTag } : getStatus(props))}
      onPress={onPress}
    />
  );
}

function getStatus({
  visitor,
  nowMs,
  shouldNameDay,
}: Omit<VisitorRowProps, 'onPress'>): Pick<ListRowProps, 'tag' | 'meta'> {
  const warningTag = getWarningTag(visitor, nowMs);
  if (warningTag) return { tag: warningTag };
  if (visitor.state === 'onSite') {
    const stayMin = countMinutesInState(visitor, nowMs);
    return { meta: stayMin < 1 ? 'Just now' : formatDuration(stayMin) };
  }
  if (visitor.state !== 'expected') return { tag: getStateTag(visitor) };
  const day = formatDay(visitor.expectedAt, nowMs);
  if (day !== 'Today') return shouldNameDay ? { meta: day } : {};
  const remainingMin = -countMinutesInState(visitor, nowMs);
  return { meta: remainingMin > 0 ? `in ${formatDuration(remainingMin)}` : 'Due now' };
}
