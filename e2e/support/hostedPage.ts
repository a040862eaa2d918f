import { expect, type Page } from '@playwright/test';
import type { StandIn } from '../../test/standIn';
import { button } from './phone';

export async function openHostedPage(page: Page, trigger = 'Continue with email') {
  const popup = page.waitForEvent('popup');
  await button(page, trigger).click();
  return popup;
}

/** Signs in as a user does: through the popup, with the emailed code. */
export async function signInThroughPopup(page: Page, server: StandIn, email: string, trigger?) {
  const popup = await openHostedPage(page, trigger);
  await popup.getByLabel('Email', { exact: true }).fill(email);
  await button(popup, 'Send code').click();
  const code = popup.getByLabel('Code', { exact: true });
  await expect(code).toBeVisible();
  await code.fill(server.lastCode(email));
  await Promise.all([popup.waitForEvent('close'), button(popup, 'Sign in').click()]);
}
