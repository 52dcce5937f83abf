import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Person } from '@/api/schema.gen';
import { AccessGroupField } from '@/components/access-groups/AccessGroupField';
import { showWriteToast } from '@/components/offline/write-toasts';
import {
  buildFormValues,
  personSchema,
  toPersonDetails,
  type PersonFormValues,
} from '@/components/people/person-form';
import { Box, DateField, FormLoader, FormScreen, Section, TextField } from '@/components/shared';
import { ShiftField } from '@/components/shifts/ShiftField';
import { SiteField } from '@/components/sites/SiteField';
import { usePerson } from '@/hooks/use-people';
import { useSavePerson } from '@/hooks/use-person-writes';
import { useSiteToday } from '@/hooks/use-selected-site';
import { useDefaultSiteId } from '@/hooks/use-sites';
import type { ScreenProps } from '@/navigation/types';

export function PersonEditorScreen({ route, navigation }: ScreenProps<'PersonEditor'>) {
  const personId = route.params?.personId;
  const query = usePerson(personId);

  if (!personId) {
    return <PersonForm onSaved={(id) => navigation.replace('PersonDetail', { personId: id })} />;
  }
  return (
    <FormLoader title="Edit person" query={query}>
      {(person) => <PersonForm person={person} onSaved={() => navigation.goBack()} />}
    </FormLoader>
  );
}

interface PersonFormProps {
  person?: Person;
  onSaved: (personId: string) => void;
}

function PersonForm({ person, onSaved }: PersonFormProps) {
  const [personId] = useState(() => person?.id ?? randomUUID());
  const defaults = { siteId: useDefaultSiteId(), startDate: useSiteToday() };
  const savePerson = useSavePerson(person);

  const saveValues = async (values: PersonFormValues) => {
    const result = await savePerson.submit(personId, toPersonDetails(values));
    showWriteToast(result, person ? 'Person saved' : 'Person added');
    onSaved(personId);
  };

  return (
    <FormScreen
      title={person ? 'Edit person' : 'New person'}
      submitLabel={person ? 'Save changes' : 'Add person'}
      initialValues={buildFormValues(person ?? defaults)}
      validationSchema={personSchema}
      onSubmit={saveValues}
    >
      <TextField name="fullName" label="Full name" kind="name" maxLength={120} />
      <TextField name="employeeCode" label="Employee code" kind="code" maxLength={64} />
      <SiteField name="siteId" />

      <Section title="Access and time">
        <Box gap="m">
          <AccessGroupField
            name="accessGroupId"
            fallbackName={person?.accessGroupName}
            hint="Without a group, no door opens."
            isOptional
          />
          <ShiftField
            name="shiftId"
            fallbackName={person?.shiftName}
            hint={
              person
                ? 'A change applies from today.'
                : 'Without a shift, they are never late or absent.'
            }
            isOptional
          />
          <DateField name="startDate" label="Start date" hint="Absence counts from this day." />
        </Box>
      </Section>

      <Section title="Contact">
        <Box gap="m">
          <TextField
            name="email"
            label="E-mail"
            kind="email"
            autoComplete="off"
            maxLength={254}
            isOptional
          />
          <TextField
            name="phone"
            label="Phone"
            kind="phone"
            autoComplete="off"
            maxLength={40}
            isOptional
          />
        </Box>
      </Section>
    </FormScreen>
  );
}
