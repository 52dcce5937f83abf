import { useFormikContext } from 'formik';
import { useState } from 'react';

import type { Person } from '@/api/schema.gen';
import type { PersonChoice } from '@/components/people/person-option';
import { PersonInput } from '@/components/people/PersonField';
import { MultiSelectField, SelectField, TextField, useFormField } from '@/components/shared';
import { useUserSites } from '@/hooks/use-session';

import { ROLE_OPTIONS } from './user-appearance';
import type { UserFormValues } from './user-form';

/** The fields that adding and editing a user share. `initialPerson` has prefilled them. */
export function UserFields({ initialPerson }: { initialPerson?: Person }) {
  const { values, setValues } = useFormikContext<UserFormValues>();
  const personField = useFormField<PersonChoice | null>('personId');
  const siteOptions = useUserSites().map(({ id, name }) => ({ value: id, label: name }));
  const [filledValues, setFilledValues] = useState({
    displayName: initialPerson?.fullName ?? '',
    email: initialPerson?.email ?? '',
  });

  // What an earlier choice filled in is replaced, so that its e-mail address gets no invitation.
  const fillFromPerson = ({ id, fullName, email = '', siteId }: Person) => {
    setFilledValues({ displayName: fullName, email });
    void setValues({
      ...values,
      personId: { id, fullName },
      displayName: values.displayName === filledValues.displayName ? fullName : values.displayName,
      email: values.email === filledValues.email ? email : values.email,
      siteIds: values.role === 'host' ? [siteId] : values.siteIds,
    });
  };

  return (
    <>
      <SelectField
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_OPTIONS.find(({ value }) => value === values.role)?.description}
      />
      <PersonInput
        label="Linked person"
        isOptional={values.role !== 'host'}
        value={personField.value}
        error={personField.error}
        onChange={personField.setValue}
        onSelect={fillFromPerson}
      />
      <TextField name="displayName" label="Name" kind="name" autoComplete="off" maxLength={200} />
      <TextField name="email" label="E-mail" kind="email" autoComplete="off" maxLength={254} />
      {values.role !== 'admin' && (
        <MultiSelectField
          name="siteIds"
          label="Sites"
          placeholder="Choose sites"
          options={siteOptions}
          emptyMessage="Add a site first."
        />
      )}
      <TextField
        name="phone"
        label="Mobile number"
        kind="phone"
        autoComplete="off"
        hint="For alerts by SMS."
        maxLength={40}
        isOptional
      />
    </>
  );
}
