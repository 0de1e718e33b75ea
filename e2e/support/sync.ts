import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { GoServer } from '../../dev/server/startGoServer';
import { getTextbox, pressButton } from './contacts';
import { navigateTo } from './lists';

/** Returns an address that has no account yet, since the tests of one worker share a server. */
export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Presses Back on the topmost screen. */
export function pressBack(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Back', exact: true }).last().click();
}

/** Waits until Settings shows the status `label`. */
export function expectStatus(page: Page, label: string): Promise<void> {
  return expect(page.getByRole('heading', { name: label })).toBeVisible();
}

/** Opens Settings and the sign-in screen, and requests a code. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await navigateTo(page, 'Settings');
  await pressButton(page, 'Sign in to sync');
  await getTextbox(page, 'E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await expect(getTextbox(page, 'Sign-in code')).toBeVisible();
}

/** Signs in through the screens, waits for the first sync and closes Settings. */
export async function signIn(page: Page, server: GoServer, email: string) {
  await requestCode(page, email);
  const code = await server.getSignInCode(email);
  await getTextbox(page, 'Sign-in code').fill(code);
  await expectStatus(page, 'Up to date');
  await pressBack(page);
}
