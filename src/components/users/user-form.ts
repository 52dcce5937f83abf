import { array, mixed, object, string } from 'yup';

import type { Role, User, UserUpdate } from '@/api/schema.gen';
import type { PersonChoice } from '@/components/people/person-option';
import { emailSchema } from '@/lib/email-schema';

export interface UserFormValues {
  displayName: string;
  email: string;
  phone: string;
  role: Role;
  siteIds: string[];
  /** Named as in the API, so that the server's errors land on this field. */
  personId: PersonChoice | null;
}

export const userSchema = object({
  displayName: string().trim().required('Enter their name.'),
  email: emailSchema.required('Enter their e-mail address.'),
  siteIds: array().when('role', {
    is: 'admin',
    otherwise: (schema) => schema.min(1, 'Choose at least one site.'),
  }),
  personId: mixed()
    .nullable()
    .when('role', {
      is: 'host',
      then: (schema) => schema.required('A host needs a linked person.'),
    }),
});

export function toUserFormValues(user: User): UserFormValues {
  const { displayName, email, phone = '', role, siteIds, personId, personName = '' } = user;
  const person = personId ? { id: personId, fullName: personName } : null;
  return { displayName, email, phone, role, siteIds, personId: person };
}

export function toUserFields(values: UserFormValues): Omit<UserUpdate, 'version'> {
  return {
    displayName: values.displayName.trim(),
    email: values.email.trim(),
    phone: values.phone.trim() || undefined,
    role: values.role,
    siteIds: values.siteIds,
    personId: values.personId?.id,
  };
}
