import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';

import { printer } from '../printer';

jest.mock('expo-image', () => ({}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

test('a dismissed iOS dialog is a cancellation', async () => {
  Print.printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  expect(await printer.printHtml({ html: '<p>Badge</p>' })).toBe('cancelled');
});

test('a failed job rejects', async () => {
  Print.printAsync.mockRejectedValue(new Error('Printing job encountered an error'));

  await expect(printer.printHtml({ html: '<p>Badge</p>' })).rejects.toThrow('Printing job');
});

test('a PDF has the requested name', async () => {
  const printedFile = new File(Paths.cache, '0b7e5d1c.pdf');
  printedFile.create();
  Print.printToFileAsync.mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  const { uri } = await printer.createPdf({ html: '<p>Pass</p>', name: 'Visitor pass.pdf' });

  expect(new File(uri)).toMatchObject({ name: 'Visitor-pass.pdf', exists: true });
});
