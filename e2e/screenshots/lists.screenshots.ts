import {
  captureScreen,
  createList,
  describeEachWidth,
  expect,
  loadSampleList,
  openApp,
  test,
} from '../support';

describeEachWidth(() => {
  test('list picker', async ({ page }) => {
    await expect(page.getByText('Create your first list')).toBeVisible();
    await captureScreen(page, 'lists-empty');
    await page.getByRole('button', { name: 'New list', exact: true }).click();
    await page.getByRole('button', { name: 'Create' }).click();
    await captureScreen(page, 'lists-name-error');

    await loadSampleList(page);
    for (const name of ['Family and friends', 'Rowing club', 'Old suppliers']) {
      await createList(page, name);
    }
    await openApp(page);
    await page
      .getByRole('button', { name: 'Actions for Old suppliers' })
      .click();
    await captureScreen(page, 'lists-menu');
    await page.getByRole('menuitem', { name: 'Delete' }).click();
    await expect(page.getByText('Delete “Old suppliers”?')).toBeVisible();
    await captureScreen(page, 'lists-delete');
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByText('30 days left')).toBeVisible();
    await openApp(page);
    await captureScreen(page, 'lists-default');
  });
});
