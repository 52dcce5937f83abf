import { randomUUID } from 'node:crypto';

import type { Role } from '@/api/schema.gen';

import { signInUser, type TestUser } from './api-caller';
import type { DevServer } from './dev-server';
import { TestGateway } from './gateway';

const ALL_WEEK_WINDOWS = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, from: '00:00', to: '24:00' }));

/** An organisation that starts empty. Each builder's `fields` override its defaults. */
export class TestOrganisation {
  private defaultSite?: Promise<{ id: string; name: string; lat: number; lng: number }>;
  private lastSerialNumber = 0;

  constructor(
    private readonly server: DevServer,
    readonly id: string,
    readonly admin: TestUser,
  ) {}

  /** Returns Riverside HQ, the builders' default site, which is created on first use. */
  getSite() {
    this.defaultSite ??= this.createSite({ name: 'Riverside HQ', lat: 41.8868, lng: -87.6386 });
    return this.defaultSite;
  }

  createSite(fields: object = {}) {
    return this.admin.post('/sites', { name: 'Westgate Depot', lat: 41.5, lng: -88.1, ...fields });
  }

  async createDoor(fields: object = {}) {
    return this.admin.post('/doors', {
      siteId: (await this.getSite()).id,
      name: 'Main entrance',
      readerId: `reader-${++this.lastSerialNumber}`,
      heldOpenSec: 30,
      antiPassback: 'off',
      ...fields,
    });
  }

  /** Creates a group that may open `doors` at any time. */
  createAccessGroup(doors: { id: string }[], fields: object = {}) {
    return this.admin.post('/access-groups', {
      name: 'All staff',
      doorIds: doors.map((door) => door.id),
      windows: ALL_WEEK_WINDOWS,
      ...fields,
    });
  }

  createShift(fields: object = {}) {
    return this.admin.post('/shifts', {
      name: 'Day shift',
      start: '09:00',
      end: '17:00',
      graceMin: 10,
      overtimeAfterMin: 30,
      weekOff: [0, 6],
      ...fields,
    });
  }

  /** With `cardNumber`, the person also gets that card. */
  async createPerson({ cardNumber, ...fields }: Record<string, unknown> = {}) {
    const person = await this.admin.post('/people', {
      siteId: (await this.getSite()).id,
      employeeCode: `E${++this.lastSerialNumber}`,
      fullName: 'Priya Nair',
      ...fields,
    });
    if (cardNumber) {
      await this.admin.post(`/people/${person.id}/credentials`, {
        kind: 'card',
        value: cardNumber,
      });
    }
    return person;
  }

  /** A host without `personId` is linked to a new person. */
  async createUser(role: Role, fields: Record<string, unknown> = {}): Promise<TestUser> {
    const needsPerson = role === 'host' && !('personId' in fields);
    const user = {
      email: `${role}-${randomUUID().slice(0, 8)}@example.com`,
      password: this.admin.password,
      role,
      siteIds: [(await this.getSite()).id],
      personId: needsPerson ? (await this.createPerson({ fullName: 'Mei Kato' })).id : undefined,
      ...fields,
    };
    await this.admin.post('/users', user);
    return signInUser(this.server.serverUrl, user.email, user.password);
  }

  async createGateway(fields: object = {}): Promise<TestGateway> {
    const { id, gatewayKey } = await this.admin.post('/gateways', {
      siteId: (await this.getSite()).id,
      name: 'Lobby gateway',
      ...fields,
    });
    return new TestGateway(this.server, id, gatewayKey);
  }
}

/** `fields` may set `name`, `edition`, `deployment`, `timezone` and `adminName`. */
export async function createOrganisation(server: DevServer, fields: object = {}) {
  const { orgId, email, password } = await server.post('/dev/organisations', fields);
  return new TestOrganisation(server, orgId, await signInUser(server.serverUrl, email, password));
}
