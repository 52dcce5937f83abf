import type { Person, PersonSummary } from '@/api/schema.gen';
import { Avatar, type Option } from '@/components/shared';
import { joinParts } from '@/lib/format-text';

/** What a form keeps of a chosen person. */
export type PersonChoice = Pick<PersonSummary, 'id' | 'fullName'>;

export function getPersonOption(person: Person): Option<string> {
  return {
    value: person.id,
    label: person.fullName,
    description: joinParts(person.employeeCode, person.siteName, !person.active && 'Inactive'),
    leading: <Avatar name={person.fullName} size={36} />,
  };
}
