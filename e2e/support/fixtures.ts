import { test as base, expect, type BrowserContext } from '@playwright/test';

import { startDevServer, type DevServer } from './dev-server';
import { createOrganisation, type TestOrganisation } from './organisation';
import { Phone } from './phone';

interface TestFixtures {
  /** The server's and the phones' time when the test starts. */
  startTime: string;
  /** A new, empty organisation in America/Chicago. */
  org: TestOrganisation;
  /** The phone that `page` belongs to. */
  phone: Phone;
  /** Creates another phone, for a test with several users at once. */
  createPhone: () => Promise<Phone>;
  resetClock: void;
  uncaughtErrors: Error[];
}

export const test = base.extend<TestFixtures, { server: DevServer }>({
  // Monday 1 March.
  startTime: ['2027-03-01T10:00:00-06:00', { option: true }],

  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),

  server: [
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  resetClock: [
    async ({ server, startTime }, provide) => provide(await server.setTime(startTime)),
    { auto: true },
  ],

  uncaughtErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  context: async ({ context, uncaughtErrors }, provide) => {
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await provide(context);
  },

  org: async ({ server }, provide) => provide(await createOrganisation(server)),

  phone: ({ page, server }, provide) => provide(new Phone(page, server)),

  createPhone: async ({ browser, server, uncaughtErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      return new Phone(await context.newPage(), server);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
