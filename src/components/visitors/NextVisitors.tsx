import { useNavigation } from '@react-navigation/native';

import type { Visitor } from '@/api/schema.gen';
import { UnsavedRows } from '@/components/offline/UnsavedRow';
import { IconBadge, ListRow, ListSkeleton, QueryContent, Section } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { useVisitorList } from '@/hooks/use-visitor-list';

import { VisitorRow } from './VisitorRow';

const MAX_ROW_COUNT = 3;

/** The section of a host's Home with the visitors that they expect next. */
export function NextVisitors() {
  const navigation = useNavigation();
  const { query, items, unsavedRows } = useVisitorList('expected', undefined);
  const nowMs = useNow();

  const renderRow = (visitor: Visitor) => (
    <VisitorRow
      key={visitor.id}
      visitor={visitor}
      nowMs={nowMs}
      shouldNameDay
      onPress={() => navigation.navigate('VisitorDetail', { visitorId: visitor.id })}
    />
  );

  const renderRows = () => items.slice(0, MAX_ROW_COUNT).map(renderRow);

  const renderEmptyRow = () => (
    <ListRow
      leading={<IconBadge icon="id-card" tone="neutral" />}
      title="No visitors expected"
      subtitle="Invite someone, and they get a pass."
      hasChevron
      onPress={() => navigation.navigate('VisitorForm')}
    />
  );

  return (
    <Section
      title="Next visitors"
      action={{
        label: 'View all',
        onPress: () => navigation.navigate('Visitors', { tab: 'expected' }),
      }}
    >
      <UnsavedRows rows={unsavedRows} renderRow={renderRow} />
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />} isSection>
        {items.length > 0 ? renderRows : renderEmptyRow}
      </QueryContent>
    </Section>
  );
}
