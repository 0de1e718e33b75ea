import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { startGoServer, type GoServer } from '../../dev/server/startGoServer';
import { SERVER_URL_STORAGE_KEY } from '../../dev/standIns/previewSettings';
import { openApp } from './app';
import { VIEWPORTS, type WidthClass } from './viewports';

interface DeviceOptions {
  /** The window's width. Set it with `test.use({ widthClass: 'desktop' })`. */
  widthClass: WidthClass;
  /**
   * The sync server that Settings starts with. For the real one:
   * `test.use({ serverUrl: ({ goServer }, provide) => provide(goServer.url) })`.
   */
  serverUrl: string;
}

interface Fixtures extends DeviceOptions {
  /** The uncaught errors of every device. A test fails unless it ends with none. */
  pageErrors: Error[];
  /** Opens a fresh app on one more device, which has its own storage. */
  openDevice(options?: Partial<DeviceOptions>): Promise<Page>;
}

interface WorkerFixtures {
  /** The Go server, started on first use and shared by the tests of one worker. */
  goServer: GoServer;
}

async function startDevice(page: Page, serverUrl: string, errors: Error[]) {
  page.on('pageerror', error => errors.push(error));
  await page.addInitScript(
    ([key, url]) => {
      if (window === window.top && location.protocol === 'http:') {
        localStorage.setItem(key, url);
      }
    },
    [SERVER_URL_STORAGE_KEY, serverUrl],
  );
  await openApp(page);
}

/** Playwright's `test`, whose `page` shows a freshly installed app. */
export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  goServer: [
    async ({}, provide, { project }) => {
      const server = await startGoServer({
        ALLOWED_ORIGINS: project.use.baseURL ?? '',
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  widthClass: ['phone', { option: true }],
  serverUrl: ['', { option: true }],
  viewport: ({ widthClass }, provide) => provide(VIEWPORTS[widthClass]),
  hasTouch: ({ widthClass }, provide) => provide(widthClass !== 'desktop'),

  pageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors.map(error => error.stack ?? error.message)).toEqual([]);
  },

  page: async ({ page, serverUrl, pageErrors }, provide) => {
    await startDevice(page, serverUrl, pageErrors);
    await provide(page);
  },

  openDevice: async (
    { browser, widthClass, serverUrl, pageErrors },
    provide,
  ) => {
    const contexts: BrowserContext[] = [];
    await provide(async overrides => {
      const options = { widthClass, serverUrl, ...overrides };
      const context = await browser.newContext({
        viewport: VIEWPORTS[options.widthClass],
        hasTouch: options.widthClass !== 'desktop',
      });
      contexts.push(context);
      const page = await context.newPage();
      await startDevice(page, options.serverUrl, pageErrors);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
