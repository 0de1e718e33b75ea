import type { Page } from '@playwright/test';
import type {} from '../../dev/preview/KithbookDev';
import {
  INITIAL_LINK_PARAMETER,
  LINK_EVENT_NAME,
} from '../../dev/standIns/previewSettings';
import type {
  StandInLog,
  StandInSwitches,
} from '../../dev/standIns/StandInState';

/** Starts the app, or restarts it with its stored data. `link` is the `kithbook://` link of a cold start. */
export async function openApp(page: Page, link?: string): Promise<void> {
  const query = link && new URLSearchParams({ [INITIAL_LINK_PARAMETER]: link });
  await page.goto(query ? `/?${query}` : '/');
  await page.waitForFunction(() => window.kithbookDev, undefined, {
    timeout: 90_000,
  });
}

/** Hands a `kithbook://` link to the running app. */
export async function deliverLink(page: Page, link: string): Promise<void> {
  await page.evaluate(
    ([name, detail]) => window.dispatchEvent(new CustomEvent(name, { detail })),
    [LINK_EVENT_NAME, link],
  );
}

/** Changes how the stand-ins respond, until the next `openApp`. */
export async function setSwitches(
  page: Page,
  switches: Partial<StandInSwitches>,
): Promise<void> {
  await page.evaluate(values => {
    Object.assign(window.kithbookDev.switches, values);
  }, switches);
}

/** Returns the links, copied texts and shortcuts that the app has handed to the system. */
export function getSystemLog(page: Page): Promise<StandInLog> {
  return page.evaluate(() => window.kithbookDev.log);
}
