import { useNavigation } from '@react-navigation/native';

import type { Shift } from '@/api/schema.gen';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { Button, IconBadge, ListRow, PagedList } from '@/components/shared';
import { useSiteToday } from '@/hooks/use-selected-site';
import { useShifts } from '@/hooks/use-shifts';
import { formatCount } from '@/lib/format-text';
import { formatShortDate } from '@/lib/format-time';

import { describeShiftHours, findNextChangeDate } from './shift-text';

function ShiftRow({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  const writeTag = useWriteTag(shift.id);
  const nextChangeDate = findNextChangeDate(shift, useSiteToday());
  const changeTag = nextChangeDate
    ? ({ label: `Changes ${formatShortDate(nextChangeDate)}`, tone: 'info' } as const)
    : undefined;

  return (
    <ListRow
      leading={
        shift.end < shift.start ? (
          <IconBadge icon="moon" tone="violet" />
        ) : (
          <IconBadge icon="sunny" tone="accent" />
        )
      }
      title={shift.name}
      subtitle={`${describeShiftHours(shift)}\n${formatCount(shift.personCount, 'person', 'people')}`}
      tag={writeTag ?? changeTag}
      hasChevron
      onPress={() => navigation.navigate('ShiftEditor', { shiftId: shift.id })}
    />
  );
}

export function ShiftList({ onAdd }: { onAdd: () => void }) {
  const navigation = useNavigation();
  const query = useShifts();
  return (
    <PagedList
      query={query}
      items={query.items}
      unsavedRows={query.unsavedRows}
      renderItem={(shift) => <ShiftRow shift={shift} />}
      footer={
        query.items.length > 0 && (
          <Button
            label="Assign a shift"
            icon="repeat-outline"
            variant="secondary"
            marginTop="xs"
            onPress={() => navigation.navigate('AssignShift')}
          />
        )
      }
      empty={{
        illustration: 'calendar',
        title: 'No shifts yet',
        message: 'A shift sets the hours from which lateness, overtime and absence are counted.',
        action: { label: 'Add a shift', onPress: onAdd },
      }}
    />
  );
}
