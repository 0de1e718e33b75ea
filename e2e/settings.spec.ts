import { expect, navigateTo, openApp, test } from './support';

/** The dark theme's `text` token. */
const DARK_TEXT_COLOR = 'rgb(231, 235, 239)';

test('the appearance survives a restart', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await navigateTo(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(title).toHaveCSS('color', DARK_TEXT_COLOR);
  await expect
    .poll(() =>
      page.evaluate(() =>
        window.kithbookDev.services.database.query(
          `SELECT 1 FROM key_values WHERE value LIKE '%"dark"%'`,
        ),
      ),
    )
    .toHaveLength(1);

  await openApp(page);
  await navigateTo(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(title).toHaveCSS('color', DARK_TEXT_COLOR);
});
