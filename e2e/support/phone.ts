import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** A slot on Day, whatever it holds. */
export const slot = (page: Page, hour: number, letter: 'A' | 'B' = 'A') =>
  button(page, new RegExp(`^${String(hour).padStart(2, '0')}:00 slot ${letter},`));

export const badge = (page: Page) => button(page, /^Sync: /);

const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).or(button(page, name));

export const openTab = (page: Page, name: 'Day' | 'Week' | 'Wheel' | 'Account') =>
  tab(page, name).click();

export const expectSignedIn = (page: Page) =>
  expect(tab(page, 'Day')).toBeVisible({ timeout: 30_000 });

export const expectBadge = (page: Page, state: string) =>
  expect(badge(page)).toHaveAccessibleName(`Sync: ${state}`);

export const expectSynced = (page: Page) => expectBadge(page, 'synced');

/** Closes the app, once the badge shows no save under way, and opens it again. */
export async function restart(page: Page) {
  await expect(page.locator('[aria-label^="Sync: "][aria-busy="true"]')).toHaveCount(0);
  await page.reload();
  await expectSignedIn(page);
}

/** Airplane mode, once the app has stored its own files and so can restart without a network. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 30_000 });
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

/** Leaves the app and comes back, which syncs and refreshes the platform's data. */
export function leaveAndReturn(page: Page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(found).toEqual([]);
}
