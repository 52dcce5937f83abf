import type { AuditEntry } from '@/api/schema.gen';

import { describeAuditAction, listAuditFields } from '../audit-text';

describe('describeAuditAction', () => {
  test.each([
    [{ entityType: 'accessGroup', action: 'updated' }, 'Access group updated'],
    [{ entityType: 'gateway', action: 'keyRotated' }, 'Gateway key rotated'],
    [{ entityType: 'credential', action: 'revoked', after: { kind: 'pin' } }, 'PIN revoked'],
  ])('describes %j as "%s"', (entry, expected) => {
    expect(describeAuditAction(entry as AuditEntry)).toBe(expected);
  });
});

describe('listAuditFields', () => {
  test('separates changed fields from unchanged ones', () => {
    const fields = listAuditFields({
      before: { name: 'Lobby', interlockGroup: null },
      after: { name: 'Lobby', interlockGroup: 'Airlock' },
    });

    expect(fields).toEqual([
      { label: 'Name', value: 'Lobby' },
      { label: 'Interlock group', removed: 'None', added: 'Airlock' },
    ]);
  });

  test('shows only the changed items of a list', () => {
    const fields = listAuditFields({
      before: { doors: ['Lobby', 'Dock'] },
      after: { doors: ['Lobby', 'Lab'] },
    });

    expect(fields).toEqual([{ label: 'Doors', removed: 'Dock', added: 'Lab' }]);
  });

  test.each([
    [{ deployment: 'clientServer' }, 'Client-server'],
    [{ state: 'checkedOut' }, 'Checked out'],
    [{ active: false }, 'No'],
    [{ grace: 0 }, '0'],
    [{ startDate: '2027-03-01' }, '1 Mar 2027'],
    [{ expectedAt: '2027-03-01T09:25:00-06:00' }, '1 Mar 2027, 09:25'],
    [{ rows: { imported: 9, failed: 1 } }, 'Imported: 9, Failed: 1'],
  ])('words %j as "%s"', (after, expected) => {
    expect(listAuditFields({ after })).toMatchObject([{ value: expected }]);
  });

  test.each(['eBay', '2027-99-99'])('keeps the typed text "%s"', (employeeCode) => {
    expect(listAuditFields({ after: { employeeCode } })).toMatchObject([{ value: employeeCode }]);
  });

  test('leaves out identifiers', () => {
    const id = '01a30132-1d87-72f4-9457-5cb6de060491';

    expect(listAuditFields({ before: { id, siteId: id, doorIds: [id], version: 2 } })).toEqual([]);
  });
});
