import type { Page } from '@playwright/test';
import { escapePlainText } from '../src/formats/notes/plainText';
import { addContacts, expect, test } from './support';
import {
  getCard,
  getNotesEditor,
  getStoredNotes,
  getTextbox,
  openEditor,
  openNewCard,
  pressButton,
  saveEditor,
} from './support/contacts';

const STAMP = '2027-03-14 09:30';

function setStampTime(page: Page): Promise<void> {
  return page.clock.setFixedTime(new Date('2027-03-14T09:30:00-04:00'));
}

/** Presses a toolbar button, and waits until the cursor is back in the notes. */
async function pressTool(page: Page, name: string): Promise<void> {
  await pressButton(page, name);
  await expect(getNotesEditor(page)).toBeFocused();
}

test('Acceptance 12: Stamp inserts a bold date and time that search finds', async ({
  page,
}) => {
  const { listId, contactId } = await openNewCard(page);
  await addContacts(page, listId, [{ givenName: 'Marcus' }]);
  await openEditor(page);
  await setStampTime(page);

  await pressTool(page, 'Stamp');
  await expect(getNotesEditor(page).locator('strong')).toHaveText(STAMP);
  await page.keyboard.type('Called');
  await saveEditor(page);

  await expect(getCard(page).getByText(STAMP, { exact: true })).toHaveCSS(
    'font-weight',
    '700',
  );
  expect(await getStoredNotes(page, contactId)).toBe(`**${STAMP}** Called`);
  await page.clock.setSystemTime(new Date('2027-03-14T09:31:00-04:00'));
  await pressButton(page, 'Back');
  await expect(page.getByText('Marcus')).toBeVisible();
  await page.getByPlaceholder('Search').fill('2027-03-14');
  await expect(page.getByText('Marcus')).toBeHidden();
  await expect(page.getByText('Priya Anand')).toBeVisible();
});

test('Stamp inserts at the cursor', async ({ page }) => {
  const { contactId } = await openNewCard(page, { notesRich: 'Met today' });
  await openEditor(page);
  await setStampTime(page);
  await getNotesEditor(page).click();
  await page.keyboard.press('Home');
  await page.keyboard.type('Note:');

  await pressTool(page, 'Stamp');
  await saveEditor(page);

  expect(await getStoredNotes(page, contactId)).toBe(
    `Note: **${STAMP}** Met today`,
  );
});

test('Stamp starts a new line when the cursor has not been placed', async ({
  page,
}) => {
  const { contactId } = await openNewCard(page, { notesRich: '- Met' });
  await openEditor(page);
  await setStampTime(page);

  await pressTool(page, 'Stamp');
  await page.keyboard.type('Called');
  await saveEditor(page);

  expect(await getStoredNotes(page, contactId)).toBe(
    `- Met\n**${STAMP}** Called`,
  );
});

test('the toolbar applies bold, italic and both lists', async ({ page }) => {
  const { contactId } = await openNewCard(page);
  await openEditor(page);

  await pressTool(page, 'Bold');
  await page.keyboard.type('Note:');
  await pressTool(page, 'Bold');
  await page.keyboard.type('plain');
  await pressTool(page, 'Italic');
  await page.keyboard.type('soft');
  await pressTool(page, 'Italic');
  await page.keyboard.press('Enter');
  await pressTool(page, 'Bulleted list');
  await page.keyboard.type('milk\n\n');
  await pressTool(page, 'Numbered list');
  await page.keyboard.type('one\ntwo');
  await saveEditor(page);

  expect(await getStoredNotes(page, contactId)).toBe(
    '**Note:**plain*soft*\n- milk\n1. one\n2. two',
  );
});

test('typed markup stays literal', async ({ page }) => {
  const text = '* **a** _b_ *c* <script>x()</script> &amp; 2\\3';
  await openNewCard(page);
  await openEditor(page);

  await getNotesEditor(page).pressSequentially(text);
  await saveEditor(page);

  await expect(getCard(page).getByText(text, { exact: true })).toBeVisible();
  await openEditor(page);
  await expect(getNotesEditor(page)).toHaveText(text);
});

test('pasted HTML keeps its text, bold and line breaks, and nothing else', async ({
  page,
}) => {
  const { contactId } = await openNewCard(page);
  await openEditor(page);
  await getNotesEditor(page).click();

  await getNotesEditor(page).evaluate(element => {
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      '<h1>Title</h1><p><b>a</b><br><a href="x:y">*b*</a><img src="data:,"></p>',
    );
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });
  await saveEditor(page);

  expect(await getStoredNotes(page, contactId)).toBe('Title\n**a**\n\\*b\\*');
});

test('notes over the limit are refused, and stay in the editor', async ({
  page,
}) => {
  const notesRich = `${'Lorem ipsum '.repeat(8)}end\n`.repeat(1000);
  await openNewCard(page, { notesRich });
  await openEditor(page);
  await setStampTime(page);

  await pressTool(page, 'Stamp');
  await pressButton(page, 'Save');

  await expect(page.getByText('up to 100,000 characters')).toBeInViewport();
  await expect(getNotesEditor(page).getByText(STAMP)).toBeInViewport();
});

test('saving another field leaves the notes as they were', async ({ page }) => {
  const notesRich = escapePlainText('  a_b\r\n\r\n1. <b>x</b>\t\r\n');
  const { contactId } = await openNewCard(page, { notesRich });
  await openEditor(page);

  await getNotesEditor(page).click();
  await getTextbox(page, 'Company').fill('Acme');
  await saveEditor(page);

  expect(await getStoredNotes(page, contactId)).toBe(notesRich);
});

test('an edit alters no other part of the notes', async ({ page }) => {
  const notesRich =
    '\\  two  spaces \n\n\n**a***b*\tc\n3. x\n   more\n   - y\n4. \n\\- z\n';
  const { contactId } = await openNewCard(page, { notesRich });
  await openEditor(page);

  await getNotesEditor(page).locator('> p').last().click();
  await page.keyboard.type('end');
  await saveEditor(page);

  expect(await getStoredNotes(page, contactId)).toBe(`${notesRich}end`);
});
