import { formatFigure } from '../report-text';

test.each([
  [5_994, '99h 54m'],
  [993_468, '16,558h'],
])('formats a total of %d minutes as %s', (value, expectedText) => {
  expect(formatFigure({ key: 'workedMin', label: 'Worked', unit: 'minutes', value })).toBe(
    expectedText,
  );
});
