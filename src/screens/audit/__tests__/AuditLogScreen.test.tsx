import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import { AuditLogScreen } from '../AuditLogScreen';

test('a record without a history says that it has no changes yet', async () => {
  const api = new FakeApi().setRows('/audit-entries', []);
  const params = { entityId: 'person-1', entityName: 'Priya Nair' };

  await renderScreen(AuditLogScreen, { api, params });

  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
});
