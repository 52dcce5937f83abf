import { useNavigation } from '@react-navigation/native';

import { UnsavedRows } from '@/components/offline/UnsavedRow';
import { Button } from '@/components/shared';
import type { ApprovalItem } from '@/lib/approval-items';

import { ApprovalSheet } from './ApprovalSheet';
import { RequestRow } from './RequestRow';
import { useItemSheet } from './use-item-sheet';

const MAX_ROW_COUNT = 4;

interface RecentRequestsProps {
  personId: string;
  kind: 'leave' | 'correction';
  items: readonly ApprovalItem[];
  unsavedRows: readonly ApprovalItem[];
}

/** The first of one person's requests, with a way to the rest. */
export function RecentRequests({ personId, kind, items, unsavedRows }: RecentRequestsProps) {
  const navigation = useNavigation();
  const sheet = useItemSheet(items);
  return (
    <>
      <UnsavedRows rows={unsavedRows} renderRow={(item) => <RequestRow item={item} />} />
      {items.slice(0, MAX_ROW_COUNT).map((item) => (
        <RequestRow key={item.id} item={item} onPress={() => sheet.open(item)} />
      ))}
      {items.length > MAX_ROW_COUNT && (
        <Button
          label={kind === 'leave' ? 'View all leave' : 'View all corrections'}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('RequestHistory', { personId, kind })}
        />
      )}
      <ApprovalSheet {...sheet.props} />
    </>
  );
}
