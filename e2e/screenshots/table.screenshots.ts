import type { Page } from '@playwright/test';
import {
  addContacts,
  captureScreen,
  createList,
  describeEachWidth,
  dragTouchBy,
  expect,
  getColumnHeader,
  getRowNames,
  getMarkBox,
  getRowButton,
  loadSampleList,
  test,
} from '../support';

async function openSampleList(page: Page): Promise<string[]> {
  await loadSampleList(page, 300);
  await expect.poll(() => getRowNames(page)).not.toEqual([]);
  return getRowNames(page);
}

describeEachWidth(widthClass => {
  test('rows', async ({ page }) => {
    const names = await openSampleList(page);
    await captureScreen(page, 'table-rows');

    await getMarkBox(page, names[1]).click();
    await getMarkBox(page, names[5]).click();
    if (widthClass !== 'phone') {
      await getRowButton(page, names[3]).click();
      await expect(page.getByRole('heading', { name: names[3] })).toBeVisible();
    }
    await expect(page.getByText('2 marked')).toBeVisible();
    await captureScreen(page, 'table-marked');

    await page.getByTestId('table-columns').evaluate(view => {
      view.scrollLeft = 1150;
    });
    await captureScreen(page, 'table-scrolled');
  });

  test('search', async ({ page }) => {
    await openSampleList(page);
    await page.getByRole('searchbox').fill('port');
    await expect(page.getByTestId('search-match').first()).toBeAttached();
    await captureScreen(page, 'table-search');

    await page.getByRole('searchbox').fill('zanzibar');
    await expect(page.getByText('No contacts match')).toBeVisible();
    await captureScreen(page, 'table-no-match');
  });

  test('menus', async ({ page }) => {
    await openSampleList(page);
    const menus = [
      ['Actions', 'table-actions'],
      ['Columns', 'table-columns'],
      ['Group: All', 'table-groups'],
      ...(widthClass === 'tablet' ? [['Show sidebar', 'table-drawer']] : []),
    ];
    for (const [name, screenName] of menus) {
      await page.getByRole('button', { name, exact: true }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await captureScreen(page, screenName);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  });

  test('gestures', async ({ page }) => {
    await openSampleList(page);
    await dragTouchBy(
      page.getByTestId('resize-Name'),
      { x: 16 },
      { beforeRelease: () => captureScreen(page, 'table-resize') },
    );
    await dragTouchBy(
      getColumnHeader(page, 'Tier'),
      { x: -130 },
      {
        holdMs: 600,
        beforeRelease: () => captureScreen(page, 'table-reorder'),
      },
    );
    await dragTouchBy(
      page.getByRole('slider'),
      { y: -40 },
      { beforeRelease: () => captureScreen(page, 'table-rail') },
    );
  });

  test('empty, long content and deleted', async ({ page }) => {
    const listId = await createList(
      page,
      'Everyone we have ever met at the Lower Saxony rowing regatta',
    );
    await expect(page.getByText('No contacts yet')).toBeVisible();
    await captureScreen(page, 'table-empty');

    await addContacts(page, listId, [
      {
        givenName: 'Maximiliane Alexandra',
        familyName: 'von Hohenzollern-Sigmaringen',
        company: 'The International Federation of Rowing and Sculling Clubs',
      },
      { company: 'Donaudampfschifffahrtsgesellschaft' },
      { givenName: '美咲', familyName: '佐藤' },
    ]);
    await expect(page.getByRole('rowheader')).toHaveCount(3);
    await captureScreen(page, 'table-long');

    await page.evaluate(
      id =>
        window.kithbookDev.services.records.write([
          { type: 'contact_list', id, patch: { deletedAt: Date.now() } },
        ]),
      listId,
    );
    await expect(page.getByText('This list was deleted')).toBeVisible();
    await captureScreen(page, 'table-deleted');
  });

  test('loading and error', async ({ page }) => {
    await page.evaluate(() => {
      window.kithbookDev.services.views.getCurrentView = () =>
        Promise.reject(new Error('disk I/O error'));
    });
    await loadSampleList(page, 10);
    await expect(page.getByText('Couldn’t load the contacts')).toBeVisible();
    await captureScreen(page, 'table-error');

    await page.evaluate(() => {
      window.kithbookDev.services.views.getCurrentView = () =>
        new Promise(() => undefined);
    });
    await createList(page, 'Family');
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toBeVisible();
    await captureScreen(page, 'table-loading');
  });
});
