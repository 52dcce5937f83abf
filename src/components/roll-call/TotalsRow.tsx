import type { RollCallTotals } from '@/api/schema.gen';
import { StatRow, StatTile } from '@/components/shared';

export function TotalsRow({ totals }: { totals: RollCallTotals }) {
  return (
    <StatRow maxColumns={3}>
      <StatTile
        label="Missing"
        value={totals.missingCount}
        tone={totals.missingCount > 0 ? 'danger' : undefined}
      />
      <StatTile label="Safe" value={totals.safeCount} tone="success" />
      <StatTile label="Swiped out" value={totals.leftCount} />
      {totals.staleCount > 0 && <StatTile label="Not seen" value={totals.staleCount} />}
    </StatRow>
  );
}
