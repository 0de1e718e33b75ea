import type { Page } from '@playwright/test';
import type { Session } from '../../src/sync/sessionStorage';
import { openApp } from './app';

/** Restarts the app with `session` saved, for a test whose subject is not the sign-in. */
export async function restartSignedIn(
  page: Page,
  session: Session,
): Promise<void> {
  await page.evaluate(async ({ token, ...account }) => {
    const { adapters, database } = window.kithbookDev.services;
    await adapters.secrets.setSecret(
      'session',
      JSON.stringify({ token, ...account }),
    );
    await database.query(
      "INSERT OR REPLACE INTO key_values VALUES ('syncAccount', ?)",
      [JSON.stringify({ ...account, isSignedIn: true, isExpired: false })],
    );
  }, session);
  await openApp(page);
}
