import type { Page } from '@playwright/test';

import { createOrganisation } from '../support/organisation';
import { expect, test } from '../support/screenshot-fixtures';
import { resolveRoutePath, ROLE_VARIANT_CASES, ROUTE_CASES } from './route-table';

const SERVER_ERROR = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'internal', message: 'Something went wrong on the server. Try again.' },
};

/** Leaves the API's requests unanswered until `fail`, and answers them with 500 until `restore`. */
async function interceptRequests(page: Page, serverUrl: string) {
  let fail = () => {};
  const failure = new Promise<void>((resolve) => (fail = resolve));
  await page.route(`${serverUrl}/**`, async (route) => {
    await failure;
    await route.fulfill(SERVER_ERROR);
  });
  return { fail, restore: () => page.unroute(`${serverUrl}/**`) };
}

test('the table has every registered route', async ({ page, phone }) => {
  await phone.open();
  const routeNames = await page.evaluate(() => window.routeNames);
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routeNames.sort());
});

for (const [name, routeCase] of Object.entries({ ...ROUTE_CASES, ...ROLE_VARIANT_CASES })) {
  const { role, isStatic, createData } = routeCase;

  test(`${name} as ${role}`, async ({ page, phone, server, logins, captureScreen }) => {
    const path = await resolveRoutePath(routeCase.path, logins);
    let user = logins[role];
    if (createData) {
      const org = await createOrganisation(server);
      await createData(org);
      user = await org.createUser(role);
    }
    const skeletons = page.getByRole('progressbar', { name: 'Loading', exact: true });
    const retryButtons = page.getByRole('button', { name: 'Retry', exact: true });

    if (isStatic) {
      await phone.signIn(user, path);
    } else {
      const requests = await interceptRequests(page, server.serverUrl);
      await phone.signIn(user, path);
      await expect.soft(skeletons.first()).toBeVisible();
      await captureScreen(`${name}-loading`);

      requests.fail();
      await expect.soft(retryButtons.first()).toBeVisible();
      await expect.soft(skeletons).toHaveCount(0);
      await captureScreen(`${name}-error`);

      await requests.restore();
      await phone.open(path);
    }

    await page.getByRole('heading').first().waitFor();
    // A list with further pages keeps a skeleton at its end.
    await expect(skeletons.first()).not.toBeInViewport();
    await captureScreen(`${name}-loaded`);

    await page.evaluate(() => window.setFontScale(2));
    await captureScreen(`${name}-large-text`);
    await captureScreen(`${name}-large-text-tall`, { heightScale: 3 });

    await page.evaluate(() => window.setFontScale(1));
    await phone.goOffline();
    await captureScreen(`${name}-offline`);
  });
}
