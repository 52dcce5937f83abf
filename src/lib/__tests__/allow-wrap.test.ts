import { allowEmailWrap, allowFileNameWrap } from '../allow-wrap';

const splitAtBreaks = (text: string) => text.split('\u200B');

test('an address can wrap before each separator but the last dot', () => {
  const segments = splitAtBreaks(allowEmailWrap('priya.nair@example.com'));

  expect(segments).toEqual(['priya', '.nair', '@example.com']);
});

test.each([
  ['new_starters-2027.csv', ['new_', 'starters-', '2027', '.csv']],
  ['StaffExport2027.csv', ['Staff', 'Export', '2027', '.csv']],
])('the file name %s can wrap between its words', (fileName, expectedSegments) => {
  expect(splitAtBreaks(allowFileNameWrap(fileName))).toEqual(expectedSegments);
});
