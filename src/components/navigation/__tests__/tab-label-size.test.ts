import { getTabLabelSize } from '../tab-label-size';

const TITLES = ['Home', 'Attendance', 'Approvals', 'Reports', 'More'];
/** The advance width of "Attendance" in Inter Medium. */
const ATTENDANCE_WIDTH_EM = 5.53;

test.each([296, 320, 350, 390])('the longest title fits a bar of %i points', (barWidth) => {
  const { fontSize, maxFontSizeMultiplier } = getTabLabelSize(TITLES, barWidth);

  const labelWidth = fontSize * maxFontSizeMultiplier * ATTENDANCE_WIDTH_EM;
  expect(labelWidth).toBeLessThan(barWidth / TITLES.length);
});

test('a narrow bar shrinks the font, since a multiplier below 1 is ignored', () => {
  expect(getTabLabelSize(TITLES, 296)).toEqual({
    fontSize: expect.closeTo(9.9, 1),
    maxFontSizeMultiplier: 1,
  });
});

test('short titles grow with the system font scale', () => {
  expect(getTabLabelSize(['Home', 'More'], 350).maxFontSizeMultiplier).toBeGreaterThan(1.1);
});
