import type { CardRangePreview } from '@/api/schema.gen';
import { CardList, Hero } from '@/components/shared';
import { formatCount } from '@/lib/format-text';

import { AssignmentRow } from './AssignmentRow';
import { describeRange, getEntryKey } from './RangeStep';

/** Lists who got which card, for handing the cards out. */
export function RangeResult({ preview }: { preview: CardRangePreview }) {
  return (
    <CardList
      items={preview.items}
      getKey={getEntryKey}
      header={
        <Hero
          icon="checkmark"
          tone="success"
          title={`${formatCount(preview.items.length, 'card')} registered`}
          subtitle={describeRange(preview)}
        />
      }
      renderItem={(entry) => <AssignmentRow {...entry} />}
    />
  );
}
