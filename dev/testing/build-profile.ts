import type { Profile, ProfileSite, Role } from '@/api/schema.gen';

export function buildProfileSite(overrides: Partial<ProfileSite> = {}): ProfileSite {
  return {
    id: 'site-1',
    name: 'Riverside HQ',
    lat: 41.88,
    lng: -87.63,
    timezone: 'America/Chicago',
    countryCode: 'US',
    currentDate: '2027-03-01',
    utcOffsetMin: -360,
    ...overrides,
  };
}

export function buildProfile(role: Role = 'admin', sites = [buildProfileSite()]): Profile {
  return {
    user: {
      id: `user-${role}`,
      orgId: 'org-1',
      personId: `person-${role}`,
      email: `${role}@example.com`,
      displayName: 'Dana Whitfield',
      role,
      siteIds: sites.map((site) => site.id),
    },
    organisation: {
      id: 'org-1',
      name: 'Harbour Instruments',
      edition: 'medium',
      deployment: 'enterprise',
      timezone: 'America/Chicago',
      currentTime: '2027-03-01T10:00:00-06:00',
    },
    sites,
  };
}
