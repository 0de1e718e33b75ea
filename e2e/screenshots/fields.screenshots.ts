import {
  captureScreen,
  createList,
  describeEachWidth,
  expect,
  loadSampleList,
  navigateTo,
  test,
} from '../support';

describeEachWidth(() => {
  test('custom fields', async ({ page }) => {
    await navigateTo(page, 'CustomFields', {
      listId: await loadSampleList(page),
    });
    await captureScreen(page, 'fields-default');
    await page.getByRole('button', { name: /^Tier Single choice/ }).click();
    await captureScreen(page, 'field-editor-choices');
    await page.getByRole('button', { name: 'Remove choice Trial' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByText('Change “Tier”?')).toBeVisible();
    await captureScreen(page, 'field-editor-warning');
  });

  test('no custom fields', async ({ page }) => {
    await navigateTo(page, 'CustomFields', { listId: await createList(page) });
    await captureScreen(page, 'fields-empty');
    await page.getByRole('button', { name: 'New custom field' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await captureScreen(page, 'field-editor-error');
  });

  test('groups', async ({ page }) => {
    await navigateTo(page, 'Groups', { listId: await loadSampleList(page) });
    await captureScreen(page, 'groups-default');
    await navigateTo(page, 'Groups', { listId: await createList(page) });
    await captureScreen(page, 'groups-empty');
  });
});
