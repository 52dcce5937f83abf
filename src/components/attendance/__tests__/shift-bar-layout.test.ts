import { buildAttendanceDay } from '@dev/testing/build-attendance';

import { layOutShiftBar } from '../shift-bar-layout';

// The track of the 09:00–17:00 shift runs from 07:30 to 20:00.
test.each([
  ['whole', { left: '12%', width: '64%' }],
  ['firstHalf', { left: '12%', width: '32%' }],
  ['secondHalf', { left: '44%', width: '32%' }],
  ['none', undefined],
] as const)('draws the due part %s of the shift', (duePart, expectedSegment) => {
  const { due } = layOutShiftBar(buildAttendanceDay({ duePart }), 0);

  expect(due).toEqual(expectedSegment);
});
