import { randomUUID } from 'expo-crypto';

import {
  assignAccessGroup,
  createPerson,
  deactivatePerson,
  reactivatePerson,
  updatePerson,
} from '@/api/people';
import type { AccessGroupAssignmentInput, Person, PersonInput } from '@/api/schema.gen';
import { formatCount } from '@/lib/format-text';

import { useAccessGroups } from './use-access-groups';
import { useProfile } from './use-session';
import { useShifts } from './use-shifts';
import { useSiteNames } from './use-sites';
import { useQueuedWrite } from './use-write';

/** What the editor sets. A cleared value is present as `undefined`. */
export type PersonDetails = Omit<PersonInput, 'id'> & Pick<Person, 'startDate'>;

function buildUpdateRequest(person: Person, { shiftId, ...details }: PersonDetails) {
  const shiftChange = shiftId === person.shiftId ? undefined : { shiftId };
  return updatePerson(person.id, { ...details, shiftChange, version: person.version });
}

/** Edits `person`, or creates one when it is undefined. */
export function useSavePerson(person: Person | undefined) {
  const siteNames = useSiteNames();
  const accessGroups = useAccessGroups().items;
  const shifts = useShifts().items;
  const { id: orgId, currentTime: createdAt } = useProfile().organisation;

  return useQueuedWrite((id: string, details: PersonDetails) => ({
    request: person ? buildUpdateRequest(person, details) : createPerson({ ...details, id }),
    topics: ['people', 'attendance'],
    label: `${person ? 'Edit' : 'Add'} ${details.fullName}`,
    entityId: id,
    row: {
      type: 'Person',
      data: {
        ...(person ?? { id, orgId, active: true, credentials: [], version: 1, createdAt }),
        ...details,
        formattedPhone: details.phone,
        siteName: siteNames.get(details.siteId) ?? '',
        accessGroupName: accessGroups.find((group) => group.id === details.accessGroupId)?.name,
        shiftName: shifts.find((shift) => shift.id === details.shiftId)?.name,
      },
    },
  }));
}

/** The write has no `row`, so screens keep showing the state that the doors still apply. */
export const useSetPersonActive = () =>
  useQueuedWrite((person: Person, isActive: boolean) => {
    const verb = isActive ? 'Reactivate' : 'Deactivate';
    return {
      request: isActive ? reactivatePerson(person.id) : deactivatePerson(person.id),
      topics: ['people', 'attendance'],
      label: `${verb} ${person.fullName}`,
      entityId: person.id,
      tagLabel: `${verb} queued`,
      queuedWarning: isActive
        ? 'Doors refuse them until this is sent.'
        : 'Their credentials still work until this is sent.',
    };
  });

export const useAssignAccessGroup = () =>
  useQueuedWrite((input: AccessGroupAssignmentInput) => ({
    request: assignAccessGroup(input),
    topics: ['people'],
    label: `Change the access group of ${formatCount(input.personIds.length, 'person', 'people')}`,
    entityId: randomUUID(),
    queuedWarning: 'They keep their current access until then.',
  }));
