import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { createExportFile, files } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache() {}, clearMemoryCache() {} } }));

const CANCELLED = { canceled: true, assets: null };
const DOWNLOAD = { uri: 'https://lintel.test/report', headers: {}, name: 'report.csv' };

test('a cancelled document picker gives null', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue(CANCELLED);

  expect(await files.pickDocument(['text/csv'])).toBeNull();
});

test('a picked document without a MIME type can still be uploaded', async () => {
  const asset = { uri: 'file:///staff.csv', name: 'staff.csv', size: 12 };
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await files.pickDocument(['*/*'])).toEqual({ ...asset, type: 'application/octet-stream' });
});

test('a download that fails midway leaves no file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => {
    file.create();
    throw new Error('unexpected end of stream');
  });

  await expect(files.downloadFile(DOWNLOAD)).rejects.toMatchObject({ code: 'network' });

  expect(createExportFile(DOWNLOAD.name).exists).toBe(false);
});

test.each(['response has status 403', 'response has status: 403'])(
  'the download error %j keeps its status',
  async (message) => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

    await expect(files.downloadFile(DOWNLOAD)).rejects.toMatchObject({ status: 403 });
  },
);

test("deleting the cached files includes the camera's photos", async () => {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  directory.create();

  await files.deleteCachedFiles();

  expect(directory.exists).toBe(false);
});

test('a name with path separators stays in the export directory', async () => {
  const { uri } = await files.writeTextFile({ name: 'North/South #2.csv', text: 'a,b' });

  expect(uri).toMatch(/\/exports\/North-South-2\.csv$/);
  expect(await new File(uri).text()).toBe('a,b');
});
