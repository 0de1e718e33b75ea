import {
  captureScreen,
  describeEachWidth,
  expect,
  loadSampleList,
  runTableAction,
  test,
} from '../support';

describeEachWidth(() => {
  test('bulk actions', async ({ page }) => {
    await loadSampleList(page);
    await runTableAction(page, 'Add to group');
    await expect(page.getByText('Add 200 contacts to')).toBeVisible();
    await captureScreen(page, 'bulk-add-to-group');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Suppliers' })
      .click();
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
    await captureScreen(page, 'bulk-undo');
    await runTableAction(page, 'Set field…');
    await expect(
      page.getByRole('button', { name: 'Clear for 200 contacts' }),
    ).toBeVisible();
    await captureScreen(page, 'bulk-set-field');
  });
});
