import { getStateFromPath } from '@react-navigation/native';

import { buildLinking } from '../linking';
import { buildMoreMenu } from '../more-menu';
import { isRouteAllowed } from '../route-access';

test.each([
  ['a listed role', { roles: ['hr'] }, { role: 'hr' }, true],
  ['another role', { roles: ['hr'] }, { role: 'operator' }, false],
  ['a signed-out user', { roles: ['hr'] }, null, false],
  ['a signed-out user on a public route', { roles: 'public' }, null, true],
  [
    'a user without the required person',
    { roles: ['hr'], requiresPerson: true },
    { role: 'hr' },
    false,
  ],
])('route access for %s', (_, route, user, expectedResult) => {
  expect(isRouteAllowed(route, user)).toBe(expectedResult);
});

describe('a link to Door events', () => {
  function resolveLink(role) {
    const { config } = buildLinking([{ name: 'DoorEvents', path: 'door-events' }], role);
    return getStateFromPath('/door-events?doorId=d1', config).routes;
  }
  const expectedRoute = { name: 'DoorEvents', params: { doorId: 'd1' } };

  test("selects an operator's tab", () => {
    expect(resolveLink('operator')).toMatchObject([
      { name: 'Tabs', state: { routes: [expectedRoute] } },
    ]);
  });

  test("opens above an administrator's tabs", () => {
    expect(resolveLink('admin')).toMatchObject([{ name: 'Tabs' }, expectedRoute]);
  });
});

describe('More', () => {
  function listMenuRoutes(role, allowedRoutes) {
    const menu = buildMoreMenu(role, (name) => allowedRoutes.includes(name));
    return menu.map((group) => group.entries.map((entry) => entry.route));
  }

  test('lists only the routes that the user can open', () => {
    expect(listMenuRoutes('operator', ['People'])).toEqual([['People']]);
  });

  test("omits the role's tabs", () => {
    expect(listMenuRoutes('admin', ['People'])).toEqual([]);
  });
});
