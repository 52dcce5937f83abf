import { object, string } from 'yup';

import type { Person } from '@/api/schema.gen';
import type { PersonDetails } from '@/hooks/use-person-writes';
import { emailSchema } from '@/lib/email-schema';

export const personSchema = object({
  fullName: string().trim().required('Enter their full name.'),
  employeeCode: string().trim().required('Enter an employee code.'),
  siteId: string().required('Choose a site.'),
  email: emailSchema,
});

export type PersonFormValues = ReturnType<typeof buildFormValues>;

export function buildFormValues(person: Partial<Person>) {
  return {
    fullName: person.fullName ?? '',
    employeeCode: person.employeeCode ?? '',
    siteId: person.siteId ?? '',
    accessGroupId: person.accessGroupId ?? null,
    shiftId: person.shiftId ?? null,
    startDate: person.startDate ?? '',
    email: person.email ?? '',
    phone: person.formattedPhone ?? '',
  };
}

export function toPersonDetails(values: PersonFormValues): PersonDetails {
  return {
    fullName: values.fullName.trim(),
    employeeCode: values.employeeCode.trim(),
    siteId: values.siteId,
    accessGroupId: values.accessGroupId ?? undefined,
    shiftId: values.shiftId ?? undefined,
    startDate: values.startDate,
    email: values.email.trim() || undefined,
    phone: values.phone.trim() || undefined,
  };
}
