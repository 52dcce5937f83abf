import type { PeopleFilter } from '@/api/people';
import type { Person } from '@/api/schema.gen';

import { matchesSearch } from './matches-search';

/** Reports whether `filter` can leave out an active person. */
export function isNarrowed({ active, search, ...others }: PeopleFilter): boolean {
  return (
    active === false ||
    Boolean(search) ||
    Object.values(others).some((value) => value !== undefined)
  );
}

/** Applies `filter` to a person whose queued changes the server has not seen. */
export function matchesPeopleFilter(person: Person, filter: PeopleFilter): boolean {
  const values = {
    ...person,
    hasAccessGroup: person.accessGroupId !== undefined,
    hasCard: person.credentials?.some(
      ({ kind, status }) => kind === 'card' && status !== 'revoked',
    ),
  };
  const comparedNames = [
    'active',
    'siteId',
    'accessGroupId',
    'shiftId',
    'hasAccessGroup',
    'hasCard',
  ] as const;
  return (
    comparedNames.every((name) => filter[name] === undefined || filter[name] === values[name]) &&
    matchesSearch(`${person.fullName} ${person.employeeCode}`, filter.search ?? '')
  );
}
