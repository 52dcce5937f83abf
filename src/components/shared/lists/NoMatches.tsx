import { EmptyState } from '../EmptyState';

/** The empty state of a list whose search or filters exclude every item. */
export function NoMatches({ onClear }: { onClear?: () => void }) {
  return (
    <EmptyState
      illustration="noMatches"
      title="No matches"
      message="Try a different search, or fewer filters."
      action={onClear && { label: 'Show all', onPress: onClear }}
    />
  );
}
