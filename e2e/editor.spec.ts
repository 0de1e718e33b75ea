import type { Page } from '@playwright/test';
import { createMethodContent } from '../src/domain/method';
import {
  chooseFile,
  createList,
  expect,
  getColumnHeader,
  getRow,
  getSystemLog,
  openApp,
  runTableAction,
  setSwitches,
  test,
  VIEWPORTS,
} from './support';
import {
  getCard,
  getNotesEditor,
  getTextbox,
  openEditor,
  openNewCard,
  pressButton,
  saveEditor,
  writeRecords,
} from './support/contacts';

function pickMenuItem(page: Page, name: string): Promise<void> {
  return page.getByRole('menuitem', { name, exact: true }).click();
}

/** A JPEG APP1 segment whose Exif data is the latitude 51° 30′ 0″ N. */
const GPS_SEGMENT = Buffer.from(
  [
    'ffe10058457869660000', // marker, length, "Exif"
    '4d4d002a00000008', // TIFF header
    '000188250004000000010000001a00000000', // offset of the GPS directory
    '000200010002000000024e000000', // GPSLatitudeRef
    '00020005000000030000003800000000', // GPSLatitude
    '00000033000000010000001e000000010000000000000001',
  ].join(''),
  'hex',
);

/** Picks a picture of the page, which is larger than a stored photo, through `menuItem`. */
async function addPhoto(page: Page, menuItem: string): Promise<void> {
  const buffer = await page.screenshot();
  await pressButton(page, 'Add photo');
  await chooseFile(page, { name: 'a.png', mimeType: 'image/png', buffer }, () =>
    pickMenuItem(page, menuItem),
  );
  await expect(page.getByLabel('Change photo')).toBeEnabled();
}

function waitForStoredDraft(page: Page, text: string): Promise<void> {
  const getDrafts = () =>
    window.kithbookDev.services.database
      .query("SELECT value FROM key_values WHERE key GLOB 'draft:*'")
      .then(rows => JSON.stringify(rows));
  return expect.poll(() => page.evaluate(getDrafts)).toContain(text);
}

test('Acceptance 2: a custom field appears in the editor, on the card and as a column', async ({
  page,
}) => {
  await createList(page);
  await runTableAction(page, 'Custom fields');
  await page.getByRole('button', { name: 'New custom field' }).last().click();
  await getTextbox(page, 'Field name').fill('Tier');
  await page.getByRole('radio', { name: 'Single choice' }).click();
  await getTextbox(page, 'Choice 1').fill('A');
  await pressButton(page, 'Add choice');
  await getTextbox(page, 'Choice 2').fill('B');
  await pressButton(page, 'Add choice');
  await getTextbox(page, 'Choice 3').fill('C');
  await pressButton(page, 'Save');
  await expect(getTextbox(page, 'Field name')).toBeHidden();
  await pressButton(page, 'Back');

  await page.getByRole('button', { name: 'New contact' }).last().click();
  await getTextbox(page, 'First name').fill('Priya');
  await pressButton(page, 'Tier');
  await expect(page.getByRole('radio')).toHaveText([/A$/, /B$/, /C$/]);
  await page.getByRole('radio', { name: 'B' }).click();
  await saveEditor(page);
  await expect(getCard(page)).toContainText('TierB');

  await pressButton(page, 'Back');
  await pressButton(page, 'Columns');
  const columnSwitch = page.getByRole('switch', { name: 'Tier' });
  await columnSwitch.click();
  await expect(columnSwitch).not.toBeChecked();
  await columnSwitch.click();
  await pressButton(page, 'Done');
  await expect(getColumnHeader(page, 'Tier')).toBeAttached();
  await expect(
    getRow(page, 'Priya').getByText('B', { exact: true }),
  ).toBeAttached();
});

for (const widthClass of ['phone', 'desktop'] as const) {
  test.describe(widthClass, () => {
    test.use({ widthClass });

    test('a new contact opens on its card', async ({ page }) => {
      await createList(page);
      await page.getByRole('button', { name: 'New contact' }).last().click();
      await getTextbox(page, 'First name').fill('Priya');
      await pressButton(page, 'Add address');
      await page.keyboard.type('410 Lavaca\nSuite 2\nAustin\nTX\n78701');
      await saveEditor(page);
      await expect(getCard(page).getByRole('heading')).toHaveText('Priya');
      await expect(getCard(page).getByRole('link')).toContainText(
        '410 Lavaca Suite 2 Austin, TX 78701',
      );
    });
  });
}

test('a second phone takes a free label and the star', async ({ page }) => {
  await openNewCard(page, {
    methods: [createMethodContent('phone', { label: 'Mobile', value: '111' })],
  });
  await openEditor(page);
  await pressButton(page, 'Add phone');
  await getTextbox(page, 'Phone 2').fill('222');
  await pressButton(page, 'Work, label of phone 2');
  await pickMenuItem(page, 'Custom label…');
  await getTextbox(page, 'Label').fill('Boat');
  await pressButton(page, 'Use label');
  await page.getByRole('radio', { name: 'Prefer phone 2' }).click();
  await saveEditor(page);
  await expect(page.getByLabel('Boat, 222, preferred')).toBeVisible();
  await expect(page.getByLabel('Mobile, 111', { exact: true })).toBeVisible();
});

test('a refused Save scrolls to the error', async ({ page }) => {
  const methods = Array.from({ length: 12 }, (_, index) =>
    createMethodContent('phone', { value: `555-01${index}` }),
  );
  await openNewCard(page, { methods });
  await openEditor(page);
  await pressButton(page, 'Add e-mail');
  await getTextbox(page, 'E-mail').fill('priya@acme');
  await getTextbox(page, 'First name').click();
  const message = page.getByText('Use the form name@example.com');
  await expect(message).not.toBeInViewport();
  await pressButton(page, 'Save');
  await expect(message).toBeInViewport();
});

test('Cancel asks before it discards typed notes', async ({ page }) => {
  await openNewCard(page);
  await openEditor(page);
  await getNotesEditor(page).pressSequentially('Hello');
  await waitForStoredDraft(page, 'Hello');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep editing');
  await expect(getNotesEditor(page)).toHaveText('Hello');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');
  await openEditor(page);
  await expect(getNotesEditor(page)).toHaveText('');
});

test('a draft with its notes and photo survives a restart', async ({
  page,
}) => {
  await openNewCard(page);
  await openEditor(page);
  await getTextbox(page, 'Company').fill('Acme');
  await addPhoto(page, 'Take photo');
  await getNotesEditor(page).pressSequentially('Hello');
  await waitForStoredDraft(page, 'Hello');

  await openApp(page);
  await expect(page.getByText('Priya Anand · Work')).toBeVisible();
  await pressButton(page, 'Continue');

  await expect(getTextbox(page, 'Company')).toHaveValue('Acme');
  await expect(getNotesEditor(page)).toHaveText('Hello');
  await expect(page.getByLabel('Change photo').locator('img')).toBeAttached();
});

test('a resize keeps the open draft', async ({ page }) => {
  await openNewCard(page);
  await openEditor(page);
  await getNotesEditor(page).pressSequentially('Hello');
  await page.setViewportSize(VIEWPORTS.desktop);
  await expect(
    page.getByRole('dialog', { name: 'Edit contact' }),
  ).toBeVisible();
  await saveEditor(page);
  await expect(getCard(page)).toContainText('Hello');
});

test('a full disk keeps the form, and Save works afterwards', async ({
  page,
}) => {
  await openNewCard(page);
  await openEditor(page);
  await setSwitches(page, { isDiskFull: true });
  await getTextbox(page, 'Company').fill('Acme');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('out of storage');
  await setSwitches(page, { isDiskFull: false });
  await saveEditor(page);
  await expect(getCard(page)).toContainText('Acme');
});

test('the date picker sets a date and time', async ({ page }) => {
  const { listId } = await openNewCard(page);
  await writeRecords(page, [
    {
      type: 'custom_field',
      id: 'call',
      payload: { listId, name: 'Due', type: 'datetime', choices: [], order: 0 },
    },
  ]);
  await openEditor(page);
  await pressButton(page, 'Due Add date');
  const picker = page.getByRole('dialog', { name: 'Date picker' });
  await picker.getByLabel('Due').fill('2027-03-14T21:05');
  await pressButton(page, 'OK');
  await saveEditor(page);
  await expect(getCard(page)).toContainText(/Mar 14, 2027, 9:05\sPM/);
});

test('a photo is downscaled, and can be removed', async ({ page }) => {
  await openNewCard(page);
  await openEditor(page);
  await addPhoto(page, 'Choose photo');
  await saveEditor(page);
  const image = getCard(page).locator('img');
  await expect(image).toHaveJSProperty('naturalHeight', 512);

  await openEditor(page);
  await pressButton(page, 'Change photo');
  await pickMenuItem(page, 'Remove photo');
  await expect(page.getByLabel('Add photo')).toBeVisible();
  await saveEditor(page);
  await expect(image).toHaveCount(0);
});

test('a photo is stored without location data', async ({ page }) => {
  await openNewCard(page);
  await openEditor(page);
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    GPS_SEGMENT,
    jpeg.subarray(2),
  ]);
  await pressButton(page, 'Add photo');
  await chooseFile(
    page,
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer },
    () => pickMenuItem(page, 'Choose photo'),
  );
  const storedBytes = await page
    .getByLabel('Change photo')
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
    ]);
  expect(storedBytes.slice(0, 2)).toEqual([0xff, 0xd8]);
  expect(Buffer.from(storedBytes).includes('Exif')).toBe(false);
});

test('a file that is no image is refused', async ({ page }) => {
  await openNewCard(page);
  await openEditor(page);
  await pressButton(page, 'Add photo');
  const buffer = Buffer.from('text');
  await chooseFile(page, { name: 'a.png', mimeType: 'image/png', buffer }, () =>
    pickMenuItem(page, 'Choose photo'),
  );
  await expect(page.getByText('Couldn’t read this photo')).toBeVisible();
});

test('denied camera access leads to the settings', async ({ page }) => {
  await openNewCard(page);
  await openEditor(page);
  await setSwitches(page, { cameraAccess: 'denied' });
  await pressButton(page, 'Add photo');
  await pickMenuItem(page, 'Take photo');
  await pressButton(page, 'Open settings');
  await expect
    .poll(() => getSystemLog(page))
    .toMatchObject({ openedSettingsCount: 1 });
});
