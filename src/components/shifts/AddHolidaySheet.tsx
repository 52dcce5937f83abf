import { randomUUID } from 'expo-crypto';
import { array, object, string } from 'yup';

import { showWriteToast } from '@/components/offline/write-toasts';
import {
  Banner,
  DateField,
  FormSheet,
  MultiSelectField,
  TextField,
  type SheetProps,
} from '@/components/shared';
import { useCreateHoliday, useHolidays } from '@/hooks/use-holidays';
import { useSelectedSite, useSiteToday } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';

const holidaySchema = object({
  name: string().trim().required("Enter the holiday's name."),
  date: string().required('Choose a date.'),
  siteIds: array().min(1, 'Choose at least one site.'),
});

interface HolidayValues {
  name: string;
  date: string;
  siteIds: string[];
}

export function AddHolidaySheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const sites = useUserSites();
  const selectedSite = useSelectedSite();
  const today = useSiteToday();
  const holidays = useHolidays().items;
  const createHoliday = useCreateHoliday();

  const addHolidays = async ({ date, siteIds, ...values }: HolidayValues) => {
    const name = values.name.trim();
    // After a refusal at one site, a second attempt skips the sites that already have the holiday.
    const isMissingAt = (siteId: string) =>
      !holidays.some(
        (holiday) => holiday.siteId === siteId && holiday.date === date && holiday.name === name,
      );
    for (const site of sites.filter(({ id }) => siteIds.includes(id) && isMissingAt(id))) {
      const holiday = { id: randomUUID(), siteId: site.id, siteName: site.name, date, name };
      showWriteToast(await createHoliday.submit(holiday), 'Holiday added');
    }
  };

  return (
    <FormSheet<HolidayValues>
      {...sheetProps}
      title="New holiday"
      submitLabel="Add holiday"
      initialValues={{ name: '', date: '', siteIds: selectedSite ? [selectedSite.id] : [] }}
      validationSchema={holidaySchema}
      onSubmit={addHolidays}
    >
      {({ values }) => (
        <>
          <TextField name="name" label="Name" placeholder="New Year's Day" maxLength={100} />
          <DateField name="date" label="Date" initialDate={today} />
          {sites.length !== 1 && (
            <MultiSelectField
              name="siteIds"
              label="Sites"
              emptyMessage="Add a site first."
              options={sites.map((site) => ({ value: site.id, label: site.name }))}
            />
          )}
          {values.date !== '' && values.date < today && (
            <Banner
              tone="accent"
              title="This changes a past day"
              message="Its absences are cleared, and work on it becomes overtime to approve."
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
