import type { Visitor } from '@/api/schema.gen';

export function buildVisitor(overrides: Partial<Visitor> = {}): Visitor {
  return {
    id: 'visitor-1',
    siteId: 'site-1',
    siteName: 'Riverside HQ',
    fullName: 'Lena Fischer',
    company: 'Nordlicht',
    hostPersonId: 'person-1',
    hostName: 'Priya Nair',
    purpose: 'Design review',
    expectedAt: '2027-03-01T10:00:00-06:00',
    isWalkIn: false,
    badgeCode: '4821773055160942',
    state: 'expected',
    stateAt: '2027-03-01T10:00:00-06:00',
    version: 1,
    ...overrides,
  };
}
