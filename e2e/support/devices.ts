import type { TestOrganisation } from './organisation';

const DEVICES = [
  { name: 'Main entrance', driver: 'uhppote', readerId: '423187757-1', clockDriftSec: 0 },
  { name: 'Car park gate', driver: 'uhppote', readerId: '423187757-2', clockDriftSec: 0 },
  { name: 'Server room', driver: 'uhppote', readerId: '423187757-3', clockDriftSec: 1 },
  { name: 'Canteen', driver: 'zktecoAdms', readerId: 'CKJX220041700' },
  {
    name: 'East lobby',
    driver: 'hikvisionIsapi',
    readerId: 'east',
    clockDriftSec: 415,
    backlogCount: 1240,
  },
  {
    name: 'North loading dock and refrigerated goods receiving entrance',
    driver: 'hikvisionIsapi',
    readerId: 'dock',
    isOnline: false,
    fault: 'unauthorised',
  },
];

/** Adds doors whose devices have just reported: most online, one with warnings and one offline. */
export async function createReportingDevices(org: TestOrganisation): Promise<void> {
  const gateway = await org.createGateway();
  await org.createPerson({ cardNumber: '1001' });
  for (const { name, driver, ...health } of DEVICES) {
    const { readerId } = health;
    const door = await org.createDoor({ name, driver, readerId, deviceAddress: '192.0.2.10' });
    await gateway.post('/gateway/heartbeats', { readers: [health] });
    if (!health.fault) await gateway.swipeCard(door, '1001', { result: 'granted' });
  }
}
