import { test } from '../support/screenshot-fixtures';
import { inlineEmailImages, waitForEmail } from '../support/sent-messages';
import { inviteVisitor } from '../support/visitors';

const LONG_NAME = 'Maria de los Ángeles Featherstonehaugh-Wolfeschlegelstein Jr';
const LONG_COMPANY_NAME = 'The Amalgamated Instrument and Precision Engineering Company';

test('visitors', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.operator, '/visitors');
  await page.getByText('Lena Fischer').waitFor();
  await captureScreen('visitors-expected');

  await page.getByRole('tab', { name: 'On site' }).click();
  await page.getByText('Overdue').waitFor();
  await captureScreen('visitors-on-site');

  await page.getByText('Anders Holm').click();
  await page.getByText('Not checked out yet').waitFor();
  await captureScreen('visitor-overdue');

  await page.getByRole('button', { name: 'Check out' }).click();
  await captureScreen('visitor-check-out');
});

test('visitor history', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.admin, '/visitors?tab=history');
  await page.getByText('Marcus Bell').waitFor();
  await captureScreen('visitors-history');

  await page.getByText('Never erased').click();
  await captureScreen('visitors-retention');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('No matches').waitFor();
  await captureScreen('visitors-no-matches');

  await page.getByRole('searchbox').fill('hale');
  await page.getByText('Victor Hale').click();
  await page.getByText('Entry denied').waitFor();
  await captureScreen('visitor-denied');
});

test("a host's visitors", async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.host);
  await page.getByText('Felix Aubert').scrollIntoViewIfNeeded();
  await captureScreen('home-next-visitors');

  await page.getByText('Lena Fischer').click();
  await page.getByText('Not arrived yet').waitFor();
  await captureScreen('visitor-expected');

  await page.getByRole('button', { name: 'Cancel visit' }).scrollIntoViewIfNeeded();
  await captureScreen('visitor-timeline');

  await page.getByRole('button', { name: 'Edit visit' }).click();
  await page.getByLabel('Full name').waitFor();
  await captureScreen('visitor-form-edit');
});

test('no visitors', async ({ page, phone, org, captureScreen }) => {
  await phone.signIn(await org.createUser('operator'), '/visitors');
  await page.getByText('Nobody is expected').waitFor();
  await captureScreen('visitors-empty');

  await page.getByRole('button', { name: 'Add visitor' }).click();
  await captureScreen('visitors-add');

  await page.getByText('Walk-in').click();
  await page.getByRole('button', { name: 'Continue to check-in' }).click();
  await page.getByText('Choose who they are visiting.').waitFor();
  await captureScreen('visitor-form-errors');

  await phone.open('/blocklist');
  await page.getByText('Nobody is blocked').waitFor();
  await captureScreen('blocklist-empty');
});

test('check-in steps', async ({ page, phone, logins, captureScreen }) => {
  await phone.configureDevice({ position: { lat: 41.8868, lng: -87.6386 } });
  await phone.signIn(logins.operator, '/check-in');
  await page.getByText('Lena Fischer').waitFor();
  await captureScreen('check-in-scan');

  await page.getByText('Lena Fischer').click();
  await page.getByText('Take a photo').waitFor();
  await captureScreen('check-in-photo');

  await page.getByRole('button', { name: 'Skip photo' }).click();
  await captureScreen('check-in-confirm');

  await phone.goOffline();
  await page.getByRole('button', { name: 'ID matches, check in' }).click();
  await page.getByText('Check-in needs a connection').waitFor();
  await captureScreen('check-in-offline');
});

for (const [suffix, fullName, photoAction] of [
  ['', 'Lena Fischer', 'Skip photo'],
  ['-long-name', LONG_NAME, 'Take photo'],
]) {
  test(`badge${suffix}`, async ({ page, phone, org, server, captureScreen }) => {
    const email = `badge${suffix}@example.org`;
    const host = await org.createUser('host', { phone: '+13125550110' });
    await host.put('/me/notification-settings', { push: true, email: true, sms: true });
    const visitor = await inviteVisitor(host, { fullName, email });
    await phone.signIn(org.admin, `/check-in?visitorId=${visitor.id}`);
    await page.getByRole('button', { name: photoAction }).click();
    await page.getByRole('button', { name: 'ID matches, check in' }).click();
    await page.getByText('was told by SMS and e-mail').waitFor();
    await captureScreen(`check-in-badge${suffix}`);

    await page.getByRole('button', { name: 'Print badge' }).click();
    await page.waitForFunction(() => window.fakeDevice.printedDocuments.length > 0);
    const [printedBadge] = await phone.readDevice('printedDocuments');
    await page.goto('about:blank');
    await page.setContent(printedBadge!.html);
    await captureScreen(`visitor-badge-printed${suffix}`);

    await page.setContent(inlineEmailImages(await waitForEmail(server, email)));
    await captureScreen(`visitor-pass-email${suffix}`);
  });
}

test('check-in without camera or location', async ({ page, phone, logins, captureScreen }) => {
  await phone.configureDevice({ deniedPermissions: ['camera', 'location'] });
  await phone.signIn(logins.operator, '/check-in');
  await page.getByText('Open settings').first().waitFor();
  await captureScreen('check-in-permissions-denied');

  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('Nobody by that name is expected').waitFor();
  await captureScreen('check-in-no-matches');
});

test('long names and queued writes', async ({ page, phone, org, captureScreen }) => {
  const person = await org.createPerson({ fullName: LONG_NAME });
  const host = await org.createUser('host', { personId: person.id });
  const visitor = await inviteVisitor(host, { fullName: LONG_NAME, company: LONG_COMPANY_NAME });
  await org.admin.post(`/visitors/${visitor.id}/check-in`, { idConfirmed: true });
  await phone.signIn(org.admin, '/blocklist');
  await page.getByText('Nobody is blocked').waitFor();
  await phone.goOffline();
  await page.getByRole('button', { name: 'Block someone' }).click();
  await page.getByLabel('Full name').fill(LONG_NAME);
  await page.getByLabel('Reason').fill('Followed staff through the loading dock twice');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('blocklist-queued');

  await phone.goOnline();
  await phone.open('/visitors?tab=onSite');
  await page.getByText(LONG_COMPANY_NAME).click();
  await page.getByText('Not checked out yet').waitFor();
  await captureScreen('visitor-long-names');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Check out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Check out' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await captureScreen('visitors-queued');
});

test('a refused visitor', async ({ page, phone, org, server, captureScreen }) => {
  const host = await org.createUser('host');
  await inviteVisitor(host, { fullName: 'Felix Aubert' });
  await phone.signIn(host, '/visitors');
  await page.getByText('Felix Aubert').waitFor();
  await phone.open('/visitor-form');
  await phone.goOffline();
  await page.getByLabel('Full name').fill('Lena Fischer');
  await page.getByRole('button', { name: /^Time/ }).click();
  await phone.pickDateTime('15:30');
  await page.getByRole('button', { name: 'Pre-register' }).click();
  await page.getByText('Will be sent when you reconnect', { exact: true }).waitFor();
  await page.route(`${server.serverUrl}/visitors`, (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'invalid', message: 'Choose a time that has not passed.' },
    }),
  );
  await phone.goOnline();
  await page.getByText('Not saved: Register Lena Fischer').waitFor();

  await phone.open('/visitors');
  const refusedRow = page.getByRole('button', { name: /Lena Fischer.*Refused/ });
  await refusedRow.waitFor();
  await captureScreen('visitors-refused');

  await refusedRow.click();
  const dismissButton = page.getByRole('button', { name: 'Dismiss', exact: true });
  await dismissButton.waitFor();
  await captureScreen('visitors-refusal-sheet');

  await dismissButton.click();
  await page.getByText('Felix Aubert').click();
  await page.getByRole('button', { name: 'Edit visit' }).waitFor();
});

test('blocklist stops', async ({ page, phone, org, captureScreen }) => {
  const host = await org.createUser('host');
  const entry = { fullName: 'Victor Hale', phone: '+13125550142' };
  await org.admin.post('/block-entries', { ...entry, reason: 'Removed from site in 2026' });
  const fullMatch = await inviteVisitor(host, entry);
  const partialMatch = await inviteVisitor(host, { ...entry, phone: '+13125550199' });

  await phone.signIn(org.admin, `/check-in?visitorId=${fullMatch.id}`);
  await page.getByText('Do not admit').waitFor();
  await captureScreen('check-in-blocklist-hit');

  await phone.open(`/check-in?visitorId=${partialMatch.id}`);
  await page.getByText('Possible match').waitFor();
  await captureScreen('check-in-blocklist-review');
});

test('check-out', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.operator, '/check-out');
  await page.getByText('Imani Cole').waitFor();
  await phone.scanBarcode('0000000000000000');
  await page.getByText('No visit at your sites').waitFor();
  await captureScreen('check-out-unknown-badge');

  await phone.configureDevice({ deniedPermissions: ['camera'] });
  await phone.open('/check-out');
  await page.getByText('Imani Cole').waitFor();
  await captureScreen('check-out-camera-denied');
});

test('check-out without its list', async ({ page, phone, logins, captureScreen }) => {
  await page.route(/\/visitors\?/, (route) => route.abort());
  await phone.signIn(logins.operator, '/check-out');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('check-out-error');
});

test('blocklist', async ({ page, phone, logins, captureScreen }) => {
  await phone.signIn(logins.operator, '/blocklist');
  await page.getByText('Victor Hale').waitFor();
  await captureScreen('blocklist');

  await page.getByText('Victor Hale').click();
  await captureScreen('blocklist-entry');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Add to blocklist' }).click();
  await page.getByLabel('Reason').waitFor();
  await captureScreen('blocklist-add');
});
