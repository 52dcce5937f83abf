import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Site } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { DeleteButton, FormLoader, FormScreen, SelectField, TextField } from '@/components/shared';
import { CoordinatesField } from '@/components/sites/CoordinatesField';
import { siteSchema, toSiteInput, toSiteValues } from '@/components/sites/site-form';
import { TimeZoneField } from '@/components/sites/TimeZoneField';
import { useProfile } from '@/hooks/use-session';
import { useDeleteSite, useSaveSite, useSite } from '@/hooks/use-sites';
import { findCountryCode, listCountryOptions } from '@/lib/time-zones';
import type { ScreenProps } from '@/navigation/types';

export function SiteEditorScreen({ route }: ScreenProps<'SiteEditor'>) {
  const siteId = route.params?.siteId;
  return siteId ? <SiteLoader siteId={siteId} /> : <SiteForm />;
}

function SiteLoader({ siteId }: { siteId: string }) {
  return (
    <FormLoader title="Edit site" query={useSite(siteId)}>
      {(site) => <SiteForm key={site.id} site={site} />}
    </FormLoader>
  );
}

function SiteForm({ site }: { site?: Site }) {
  const navigation = useNavigation();
  const [siteId] = useState(() => site?.id ?? randomUUID());
  const [countryOptions] = useState(listCountryOptions);
  const saveSite = useSaveSite();
  const initialValues = toSiteValues(site, useProfile().organisation.timezone);

  return (
    <FormScreen
      title={site ? 'Edit site' : 'New site'}
      submitLabel={site ? 'Save changes' : 'Add site'}
      headerActions={site && <DeleteSiteButton site={site} />}
      initialValues={initialValues}
      validationSchema={siteSchema}
      onSubmit={async (values) => {
        const result = await saveSite.submit(siteId, toSiteInput(values));
        showWriteToast(result, site ? 'Site saved' : 'Site added');
        navigation.goBack();
      }}
    >
      {({ values, setFieldValue }) => (
        <>
          <TextField
            name="name"
            kind="name"
            label="Name"
            placeholder="Head office"
            maxLength={120}
          />
          <CoordinatesField name="coordinates" />
          <TimeZoneField
            name="timezone"
            hint={
              site && site.timezone !== values.timezone
                ? 'Access hours and shifts follow it from now. Earlier attendance stays as it is.'
                : 'Access hours, shifts and reports use this time.'
            }
            onChange={(timezone) => {
              const isDefaultCountry = values.countryCode === findCountryCode(values.timezone);
              if (timezone && isDefaultCountry) {
                void setFieldValue('countryCode', findCountryCode(timezone));
              }
            }}
          />
          <SelectField
            name="countryCode"
            label="Country"
            placeholder="Choose a country"
            hint="For phone numbers that are typed without a country code."
            options={countryOptions}
            isOptional
          />
        </>
      )}
    </FormScreen>
  );
}

function DeleteSiteButton({ site }: { site: Site }) {
  const navigation = useNavigation();
  const deleteSite = useDeleteSite();
  return (
    <DeleteButton
      label="Delete site"
      recordName={site.name}
      message="Its past events, attendance and visits stay in your reports."
      onConfirm={async () => {
        showWriteToast(await deleteSite.submit(site), 'Site deleted');
        navigation.goBack();
      }}
    />
  );
}
