import { expect, type Locator, type Page } from '@playwright/test';
import type { ContactContent } from '../../src/domain/contact';
import type { RecordWrite } from '../../src/domain/record';
import { addContacts, createList, navigateTo } from './lists';

export function getCard(page: Page): Locator {
  return page.getByRole('region', { name: 'Contact card' });
}

/** Returns the editable element of the real notes editor, inside its frame. */
export function getNotesEditor(page: Page): Locator {
  return page
    .frameLocator('iframe[title="Notes editor"]')
    .getByRole('textbox', { name: 'Notes' });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Creates a list with one contact, Priya Anand, and opens the card. */
export async function openNewCard(
  page: Page,
  values: Partial<ContactContent> = {},
) {
  const listId = await createList(page);
  const [contactId] = await addContacts(page, listId, [
    { givenName: 'Priya', familyName: 'Anand', ...values },
  ]);
  await navigateTo(page, 'Table', { listId, contactId });
  await expect(getCard(page).getByRole('heading')).toBeVisible();
  return { listId, contactId };
}

/** Opens the editor from the card, and waits for the notes editor. */
export async function openEditor(page: Page): Promise<void> {
  await pressButton(page, 'Edit');
  await expect(page.getByRole('button', { name: 'Stamp' })).toBeEnabled();
}

/** Presses Save, and waits until the editor has closed. */
export async function saveEditor(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await expect(getTextbox(page, 'First name')).toBeHidden();
}

/** Writes records behind the screens' back, as a sync does. */
export async function writeRecords(
  page: Page,
  writes: RecordWrite[],
): Promise<void> {
  await page.evaluate(
    json => window.kithbookDev.services.records.write(JSON.parse(json)),
    JSON.stringify(writes),
  );
}

export function getStoredNotes(page: Page, contactId: string): Promise<string> {
  return page.evaluate(async id => {
    const [{ payload }] = await window.kithbookDev.services.database.query<{
      payload: string;
    }>("SELECT payload FROM records WHERE type = 'contact' AND id = ?", [id]);
    return JSON.parse(payload).notesRich;
  }, contactId);
}
