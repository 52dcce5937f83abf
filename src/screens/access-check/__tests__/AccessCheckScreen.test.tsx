import { FakeApi } from '@dev/fakeApi';
import { renderScreen } from '@dev/testing/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';

import type { AccessRuleName } from '@/api/schema.gen';

import { AccessCheckScreen } from '../AccessCheckScreen';

function renderDenial(failedRule: AccessRuleName) {
  const api = new FakeApi()
    .setRows('/people', [{ id: 'person-1', fullName: 'Priya Nair', accessGroupId: 'group-1' }])
    .respond('get', '/access-check', {
      result: 'deniedRestricted',
      rules: [{ rule: failedRule, isPassed: false, hasWarning: false }],
      at: '2027-03-01T10:00:00-06:00',
      accessGroupName: 'Office staff',
      windows: [],
    });
  return renderScreen(AccessCheckScreen, {
    api,
    params: { personId: 'person-1', doorId: 'door-1' },
  });
}

test('a door outside the group leads to that group', async () => {
  const { navigations } = await renderDenial('door');

  fireEvent.press(await screen.findByText('Edit their access group'));

  expect(navigations).toMatchObject([
    { name: 'AccessGroupEditor', params: { accessGroupId: 'group-1' } },
  ]);
});

test('a missing credential leads to the person', async () => {
  const { navigations } = await renderDenial('credential');

  fireEvent.press(await screen.findByText('Open their page'));

  expect(navigations).toMatchObject([{ name: 'PersonDetail', params: { personId: 'person-1' } }]);
});
