import { RecentRequests } from '@/components/approvals/RecentRequests';
import { Section } from '@/components/shared';
import { useCorrections } from '@/hooks/use-corrections';

/** One person's latest punch corrections, if they have any. */
export function CorrectionsSection({ personId }: { personId: string }) {
  const { items, unsavedRows } = useCorrections(personId);
  if (items.length + unsavedRows.length === 0) return null;
  return (
    <Section title="Corrections">
      <RecentRequests
        personId={personId}
        kind="correction"
        items={items}
        unsavedRows={unsavedRows}
      />
    </Section>
  );
}
