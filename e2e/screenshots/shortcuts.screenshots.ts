import {
  captureScreen,
  deliverLink,
  describeEachWidth,
  expect,
  test,
} from '../support';

describeEachWidth(() => {
  test('a shortcut without a list', async ({ page }) => {
    await deliverLink(page, 'kithbook://new-contact');
    await expect(page.getByText('Create a list first')).toBeVisible();
    await captureScreen(page, 'shortcut-no-list');
  });
});
