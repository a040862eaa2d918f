/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its pattern */
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Entity } from '@Core/entities';
import { pullRecords, seedRecords, signedInSession, type Seed } from '../../test/serverRecords';
import { startStandIn, type StandIn } from '../../test/standIn';
import { DEFAULT_TIME, startClock } from './clock';
import { watchForFaults } from './faults';
import { badge, expectSignedIn } from './phone';

export { expect };
export * from './clock';
export * from './phone';

export const EMAIL = 'client@example.com';

interface PhoneOptions extends BrowserContextOptions {
  /** Null opens the app with nobody signed in. */
  email?: string | null;
  at?: string;
  /** Runs before the app loads, for example to route its requests. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** The stand-in, on a socket, serving the web build. Each test has its own. */
  server: StandIn;
  /** Must be empty when the test ends. A test that expects a fault takes it out. */
  faults: string[];
  /** Opens the app in a browser context of its own, signed in and on Day. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  seed: (email: string, records: Seed[]) => ReturnType<typeof seedRecords>;
  serverRecords: (email: string, entity?: Entity) => ReturnType<typeof pullRecords>;
}

export const test = base.extend<Fixtures>({
  async server({}, provide) {
    const server = await startStandIn({ listen: true });
    await provide(server);
    await server.close();
  },

  async faults({}, provide) {
    const faults: string[] = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  async openPhone({ browser, server, faults }, provide) {
    const contexts = [];
    await provide(async ({ email = EMAIL, at = DEFAULT_TIME, prepare, ...options } = {}) => {
      const session = email && JSON.stringify(await signedInSession(server, email));
      const localStorage = session ? [{ name: 'session', value: session }] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      watchForFaults(context, server.url, faults);
      await startClock(context, at);
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(server.url);
      if (email) await expectSignedIn(page);
      // Seeded records are then on screen. A test that prepares the page may be holding them up.
      if (email && !prepare) await expect(badge(page)).not.toHaveAccessibleName('Sync: syncing');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  seed: ({ server }, provide) => provide((email, records) => seedRecords(server, email, records)),

  serverRecords: ({ server }, provide) =>
    provide((email, entity) => pullRecords(server, email, entity)),
});
