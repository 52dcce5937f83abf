import { object, string } from 'yup';

import type { Organisation } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { FormSheet, TextField, type SheetProps } from '@/components/shared';
import { TimeZoneField } from '@/components/sites/TimeZoneField';
import { useSaveOrganisation } from '@/hooks/use-organisation';

const organisationSchema = object({
  name: string().trim().required("Enter the organisation's name."),
});

interface OrganisationSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  organisation: Organisation;
}

export function OrganisationSheet({ organisation, ...sheetProps }: OrganisationSheetProps) {
  const saveOrganisation = useSaveOrganisation();
  const { name, timezone, version } = organisation;
  const initialValues = { name, timezone, version };

  return (
    <FormSheet
      {...sheetProps}
      title="Edit organisation"
      submitLabel="Save changes"
      initialValues={initialValues}
      validationSchema={organisationSchema}
      onSubmit={async (values) =>
        showWriteToast(await saveOrganisation.submit(organisation, values), 'Organisation saved')
      }
    >
      <TextField name="name" kind="name" label="Name" maxLength={120} />
      <TimeZoneField
        name="timezone"
        hint="The default for new sites. Existing sites keep their own."
      />
    </FormSheet>
  );
}
