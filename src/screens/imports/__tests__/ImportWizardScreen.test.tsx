import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ImportJob, ImportLayout } from '@/api/schema.gen';

import { ImportWizardScreen } from '../ImportWizardScreen';

const FILE = { uri: 'file:///staff.csv', name: 'staff.csv', type: 'text/csv', size: 100 };
const LAYOUT: ImportLayout = {
  headerRow: 1,
  rowCount: 2,
  columns: ['Code', 'Name', 'Site'].map((name) => ({ name, samples: [], isPin: false })),
  suggestedMapping: { employeeCode: 'Code', fullName: 'Name', siteName: 'Site' },
};
const PREVIEW: ImportJob = {
  id: 'import-1',
  kind: 'people',
  fileName: FILE.name,
  userName: 'Alex Morgan',
  state: 'previewed',
  total: 2,
  ready: 1,
  imported: 0,
  skipped: 0,
  failed: 1,
  errors: [{ row: 3, message: 'Duplicate employee code: 7 is also on row 2.' }],
  skippedRows: [],
  rows: [
    { row: 2, values: { employeeCode: '7', fullName: 'Ade Bello' } },
    { row: 3, values: { employeeCode: '7', fullName: 'Mei Kato' } },
  ],
};

function buildApi(layout = LAYOUT) {
  return new FakeApi()
    .respond('post', '/imports/columns', layout)
    .respond('post', '/imports/preview', PREVIEW)
    .respond('post', '/imports/{id}/check', { ...PREVIEW, errors: [] })
    .respond('post', '/imports/{id}/commit', { ...PREVIEW, state: 'committed', imported: 1 });
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function chooseFile(api: FakeApi, pickedDocument = FILE) {
  await renderScreen(ImportWizardScreen, {
    api,
    role: 'admin',
    params: { kind: 'people' },
    device: { pickedDocument },
  });
  await pressButton('Choose a file');
}

async function excludeFirstRow(api: FakeApi) {
  await chooseFile(api);
  await pressButton('Check rows');
  fireEvent.press(await screen.findByRole('radio', { name: 'All' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Include row 2' }));
}

test('an oversized file is refused before it is uploaded', async () => {
  const api = buildApi();

  await chooseFile(api, { ...FILE, size: 20_000_000 });

  expect(await screen.findByText(/the limit is 5 MB/)).toBeOnTheScreen();
  expect(api.listRequests('post', '/imports/columns')).toEqual([]);
});

test('a required field without a column stops the preview', async () => {
  const api = buildApi({ ...LAYOUT, suggestedMapping: { employeeCode: 'Code', fullName: 'Name' } });
  await chooseFile(api);

  await pressButton('Check rows');

  expect(screen.getByText('Choose a column for: site name.')).toBeOnTheScreen();
  expect(api.listRequests('post', '/imports/preview')).toEqual([]);
});

test('excluding a row checks the others again', async () => {
  await excludeFirstRow(buildApi());

  expect(await screen.findByLabelText('With errors: 0')).toBeOnTheScreen();
});

test('the commit carries the excluded rows', async () => {
  const api = buildApi();
  await excludeFirstRow(api);

  await pressButton('Import 1 person');

  await screen.findByText('1 person imported');
  expect(api.listRequests('post', '/imports/{id}/commit')).toMatchObject([
    { body: { excludedRows: [2] } },
  ]);
});

test('the result offers only the steps that people still need', async () => {
  const api = buildApi().respond('get', '/people', ({ query }) => ({
    items: query?.hasCard === false ? [{ id: 'person-1' }] : [],
    nextCursor: null,
  }));
  await chooseFile(api);
  await pressButton('Check rows');

  await pressButton('Import 1 person');

  await screen.findByText('Register cards');
  await waitFor(() => expect(screen.queryByText('Assign an access group')).not.toBeOnTheScreen());
});

test('a failed commit keeps the preview and shows why', async () => {
  await chooseFile(
    buildApi().refuse('post', '/imports/{id}/commit', { status: 503, message: 'Try again later.' }),
  );
  await pressButton('Check rows');

  await pressButton('Import 1 person');

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 person' })).toBeEnabled();
});
