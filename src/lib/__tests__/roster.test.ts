import { getOccupantStatus, searchOccupants } from '../roster';

const START_MS = Date.parse('2027-03-01T10:00:00-06:00');
const MINUTE_MS = 60_000;
const safeMark = { occupantId: 'ada', isSafe: true, atMs: START_MS + 2 * MINUTE_MS };

test.each([
  ['missing', 'inside and unmarked', true, -60, undefined],
  ['missing', 'whose mark was undone', true, -60, { ...safeMark, isSafe: false }],
  ['stale', 'last seen 24 hours before the start', true, -1440, undefined],
  ['left', 'who swiped out', false, 1, undefined],
  ['safe', 'marked without having swiped out', true, -60, safeMark],
  ['safe', 'who swiped out after the mark', false, 3, safeMark],
  ['reentered', 'who came in after the mark', true, 3, safeMark],
])('%s is the status of someone %s', (expectedStatus, _, isInside, minutesFromStart, mark) => {
  const occupant = { isInside, lastAtMs: START_MS + minutesFromStart * MINUTE_MS };

  expect(getOccupantStatus(occupant, mark, START_MS)).toBe(expectedStatus);
});

test('a search for a host lists the host before their visitor', () => {
  const visitor = { fullName: 'Anders Holm', hostName: 'Ade Bello' };
  const host = { fullName: 'Ade Bello' };

  expect(searchOccupants([visitor, { fullName: 'Chen Wei' }, host], 'ade')).toEqual([
    host,
    visitor,
  ]);
});
