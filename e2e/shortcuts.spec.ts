import type { Page } from '@playwright/test';
import {
  addContacts,
  createList,
  deliverLink,
  expect,
  openApp,
  test,
} from './support';
import { getCard, getTextbox, pressButton } from './support/contacts';
import { getRowButton } from './support/table';

/** Creates a list with two contacts and returns the id of Priya Anand. */
async function createContacts(page: Page): Promise<string> {
  const [contactId] = await addContacts(page, await createList(page), [
    { givenName: 'Priya', familyName: 'Anand' },
    { givenName: 'Chloé', familyName: 'Bernard' },
  ]);
  return contactId;
}

for (const widthClass of ['phone', 'desktop'] as const) {
  test.describe(widthClass, () => {
    test.use({ widthClass });

    test('opens a contact from a cold start', async ({ page }) => {
      const contactId = await createContacts(page);

      await openApp(page, `kithbook://contact/${contactId}`);

      await expect(getCard(page).getByRole('heading').first()).toHaveText(
        'Priya Anand',
      );
    });

    test('finds contacts from a cold start', async ({ page }) => {
      await createContacts(page);

      await openApp(page, 'kithbook://find?q=chloe');

      await expect(getRowButton(page, 'Chloé Bernard')).toBeVisible();
      await expect(getRowButton(page, 'Priya Anand')).toBeHidden();
      await expect(page.getByRole('searchbox')).toBeFocused();
    });

    test('creates a contact from a cold start', async ({ page }) => {
      await createList(page);
      await openApp(page, 'kithbook://new-contact');

      await getTextbox(page, 'First name').fill('Ada');
      await pressButton(page, 'Save');

      await expect(getCard(page).getByRole('heading').first()).toHaveText(
        'Ada',
      );
    });

    test('keeps an open draft', async ({ page }) => {
      const contactId = await createContacts(page);
      await deliverLink(page, 'kithbook://new-contact');
      await getTextbox(page, 'First name').fill('Ada');

      await deliverLink(page, `kithbook://contact/${contactId}`);
      await expect(getCard(page).getByText('Priya Anand')).toBeVisible();
      await pressButton(page, 'Back');

      await expect(getTextbox(page, 'First name')).toHaveValue('Ada');
    });
  });
}

test('asks for a list when there is none', async ({ page }) => {
  await openApp(page, 'kithbook://new-contact');

  await expect(page.getByText('Create a list first')).toBeVisible();
});

test('explains an unknown id', async ({ page }) => {
  await openApp(page, 'kithbook://contact/unknown');

  await expect(page.getByText('isn’t on this device')).toBeVisible();
});
