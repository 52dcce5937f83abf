import type { TestOrganisation } from './organisation';

/** Adds annual leave, an HR user, and a host who has worked the day shift since 24 February. */
export async function createOffice(
  org: TestOrganisation,
  {
    yearlyQuota = 20,
    fullName = 'Priya Nair',
    leaveTypeName = 'Annual',
    startDate = '2027-02-24',
  } = {},
) {
  const door = await org.createDoor();
  const gateway = await org.createGateway();
  const leaveType = await org.admin.post('/leave-types', { name: leaveTypeName, yearlyQuota });
  const person = await org.createPerson({
    fullName,
    startDate,
    accessGroupId: (await org.createAccessGroup([door])).id,
    shiftId: (await org.createShift()).id,
    cardNumber: '1001',
  });
  const host = await org.createUser('host', { personId: person.id });
  const hr = await org.createUser('hr', { displayName: 'Hannah Okafor' });

  return {
    person,
    host,
    hr,
    /** `siteTime` is `MM-DDTHH:mm` in the winter of 2027. */
    postPunch: (direction: 'in' | 'out', siteTime: string) =>
      gateway.swipeCard(door, '1001', { direction, at: `2027-${siteTime}:00-06:00` }),
    requestLeave: (from: string, to: string, reason = 'Family trip') =>
      host.post('/leave-requests', { leaveTypeId: leaveType.id, from, to, reason }),
  };
}
