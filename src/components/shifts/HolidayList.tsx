import { useState } from 'react';

import type { Holiday } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import {
  ChipRow,
  ConfirmSheet,
  IconBadge,
  IconButton,
  ListRow,
  PagedList,
} from '@/components/shared';
import { SiteChip } from '@/components/site-selector/SiteChip';
import { useDeleteHoliday, useHolidays } from '@/hooks/use-holidays';
import { useSelectedSite, useSiteToday } from '@/hooks/use-selected-site';
import { formatDate, formatDateWithYear } from '@/lib/format-time';

interface HolidayRowProps {
  holiday: Holiday;
  isPast: boolean;
  onDelete: (holiday: Holiday) => void;
}

function HolidayRow({ holiday, isPast, onDelete }: HolidayRowProps) {
  return (
    <ListRow
      leading={<IconBadge icon="calendar-clear" tone={isPast ? 'neutral' : 'violet'} />}
      title={holiday.name}
      subtitle={`${formatDate(holiday.date)} ${holiday.date.slice(0, 4)}`}
      tag={useWriteTag(holiday.id)}
      accessory={
        <IconButton
          icon="trash-outline"
          label={`Delete ${holiday.name}`}
          variant="plain"
          color="textSecondary"
          onPress={() => onDelete(holiday)}
        />
      }
    />
  );
}

/** The selected site's holidays: the next ones first, then past ones from the latest. */
export function HolidayList({ onAdd }: { onAdd: () => void }) {
  const query = useHolidays();
  const siteId = useSelectedSite()?.id;
  const today = useSiteToday();
  const deleteHoliday = useDeleteHoliday();
  const [holidayToDelete, setHolidayToDelete] = useState<Holiday>();
  const isPast = (holiday: Holiday) => holiday.date < today;
  const holidays = query.items
    .filter((holiday) => holiday.siteId === siteId)
    .sort((left, right) => left.date.localeCompare(right.date));

  return (
    <>
      <PagedList
        query={query}
        items={[
          ...holidays.filter((holiday) => !isPast(holiday)),
          ...holidays.filter(isPast).reverse(),
        ]}
        unsavedRows={query.unsavedRows.filter((holiday) => holiday.siteId === siteId)}
        header={
          <ChipRow>
            <SiteChip />
          </ChipRow>
        }
        getSectionTitle={(holiday) => (isPast(holiday) ? 'Past' : 'Coming up')}
        renderItem={(holiday) => (
          <HolidayRow holiday={holiday} isPast={isPast(holiday)} onDelete={setHolidayToDelete} />
        )}
        empty={{
          illustration: 'calendar',
          title: 'No holidays yet',
          message: 'On a holiday nobody is absent, and leave uses no quota.',
          action: { label: 'Add a holiday', onPress: onAdd },
        }}
      />
      {holidayToDelete && (
        <ConfirmSheet
          isOpen
          onClose={() => setHolidayToDelete(undefined)}
          icon="trash"
          title={`Delete ${holidayToDelete.name}?`}
          message={`${formatDateWithYear(holidayToDelete.date)} becomes an ordinary day at ${holidayToDelete.siteName}. Anyone due at work without a punch counts as absent.`}
          confirmLabel="Delete holiday"
          isDestructive
          onConfirm={async () =>
            showWriteToast(await deleteHoliday.submit(holidayToDelete), 'Holiday deleted')
          }
        />
      )}
    </>
  );
}
