import type { Alarm } from '@/api/schema.gen';

export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    id: 'alarm-1',
    siteId: 'site-1',
    siteName: 'Riverside HQ',
    doorId: 'door-1',
    doorName: 'Loading dock',
    doorState: 'closed',
    type: 'doorForced',
    state: 'open',
    raisedAt: '2027-03-01T09:58:00-06:00',
    ...overrides,
  };
}
