import type { TestOrganisation } from './organisation';

/** Thursday morning, after the days that `recordAttendance` fills. */
export const REPORT_TIME = '2027-03-04T08:00:00-06:00';

/** Gives a new person a late Monday with 35 minutes of overtime, and a Tuesday with no out. */
export async function recordAttendance(org: TestOrganisation, fullName = 'Priya Nair') {
  const door = await org.createDoor();
  const shift = await org.createShift();
  await org.createPerson({
    fullName,
    shiftId: shift.id,
    startDate: '2027-01-01',
    cardNumber: '1001',
  });
  const gateway = await org.createGateway();
  for (const [direction, time] of [
    ['in', '01T09:25'],
    ['out', '01T18:30'],
    ['in', '02T09:00'],
  ]) {
    await gateway.swipeCard(door, '1001', {
      direction,
      at: `2027-03-${time}:00-06:00`,
      result: 'granted',
    });
  }
}
