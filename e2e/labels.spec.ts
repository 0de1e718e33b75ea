import type { Page } from '@playwright/test';
import {
  AUSTIN_ADDRESS,
  createLabelContact,
  VARIED_CONTACTS,
} from '../dev/testing/labels/labelContacts';
import { groupTextsByPosition, readPdf } from '../dev/testing/labels/readPdf';
import {
  addContacts,
  captureDownload,
  createList,
  expect,
  expectRows,
  navigateTo,
  runTableAction,
  test,
} from './support';
import {
  getTextbox,
  pressButton,
  saveEditor,
  writeRecords,
} from './support/contacts';
import { generatePdf, getLabelPosition } from './support/labels';

const CLIENT_NAMES = [
  'Amara Abara',
  'Marcus Bell',
  'Mei Chen',
  'Owen Davies',
  'Nora Fischer',
];

/** Shows the group "Clients" of five contacts, of whom Mei Chen has no address, and opens Labels. */
async function openClientLabels(page: Page): Promise<void> {
  const listId = await createList(page);
  await writeRecords(page, [
    { type: 'group', id: 'clients', payload: { listId, name: 'Clients' } },
  ]);
  await addContacts(page, listId, [
    createLabelContact('Priya Anand'),
    ...CLIENT_NAMES.map(name =>
      createLabelContact(name, name === 'Mei Chen' ? null : undefined, {
        groupIds: ['clients'],
      }),
    ),
  ]);
  await pressButton(page, 'Group: All');
  await page.getByRole('menu').getByText('Clients').click();
  await expectRows(page, CLIENT_NAMES);
  await runTableAction(page, 'Labels');
}

test('Acceptance 6: labels from the view', async ({ page }) => {
  await openClientLabels(page);
  await page.getByRole('radio', { name: /^30 per sheet/ }).click();
  await getLabelPosition(page, 4).click();
  const report = await generatePdf(page);
  await expect(report.getByText('1 skipped: no address')).toBeVisible();
  const { content } = await captureDownload(page, () =>
    pressButton(page, 'Share'),
  );

  const address = ['47 Alder Street', 'Austin, TX 78701'];
  expect(
    readPdf(content).map(sheet => groupTextsByPosition(sheet, 30)),
  ).toEqual([
    {
      4: ['Amara Abara', ...address],
      5: ['Marcus Bell', ...address],
      6: ['Owen Davies', ...address],
      7: ['Nora Fischer', ...address],
    },
  ]);
});

for (const widthClass of ['phone', 'desktop'] as const) {
  test.describe(widthClass, () => {
    test.use({ widthClass });

    test('holiday labels continue a partly used sheet', async ({ page }) => {
      await addContacts(page, await createList(page), [
        createLabelContact('Priya Anand'),
        createLabelContact('Raj Anand', {
          ...AUSTIN_ADDRESS,
          street: '47 Alder St.',
        }),
        createLabelContact('Ann Moss', {
          street: 'Rose Cottage, 14 Mill Lane, Fakenham, NR21 0AA',
          country: 'GB',
        }),
      ]);
      await runTableAction(page, 'Labels');
      await getLabelPosition(page, 30).click();
      if (widthClass === 'phone') {
        await page.getByRole('button', { name: 'Name and address' }).click();
      }
      await page.getByText('One label per household').click();
      if (widthClass === 'phone') {
        await pressButton(page, 'Done');
      }
      await generatePdf(page);
      const { content } = await captureDownload(page, () =>
        pressButton(page, 'Print'),
      );
      await pressButton(page, 'Yes, they printed');

      await expect(page.getByText('Next time starts at label 2')).toBeVisible();
      expect(
        readPdf(content).map(sheet => groupTextsByPosition(sheet, 30)),
      ).toEqual([
        { 30: ['Priya and Raj Anand', '47 Alder Street', 'Austin, TX 78701'] },
        {
          1: [
            'Ann Moss',
            'Rose Cottage',
            '14 Mill Lane, Fakenham, NR21 0AA',
            'United Kingdom',
          ],
        },
      ]);
    });
  });
}

test('a skipped contact opens in the editor and then gets a label', async ({
  page,
}) => {
  await openClientLabels(page);
  await page.getByRole('button', { name: '1 skipped: no address' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Mei Chen' })
    .click();
  await pressButton(page, 'Add address');
  await getTextbox(page, 'Street').fill('75 Birch Road');
  await saveEditor(page);
  await expect(getLabelPosition(page, 3)).toHaveAccessibleName(
    'Position 3: Mei Chen, 75 Birch Road',
  );
});

test('the zoomed preview draws each line where the PDF prints it', async ({
  page,
}) => {
  const listId = await createList(page);
  await addContacts(page, listId, VARIED_CONTACTS);
  await navigateTo(page, 'Labels', { listId });
  await getLabelPosition(page, 2).click();
  await pressButton(page, 'Zoom in');
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  const previewLines = await page
    .getByRole('radiogroup', { name: 'Start position' })
    .evaluate(paper => {
      const frame = paper.getBoundingClientRect();
      const scale = frame.width / 612;
      return Array.from(paper.querySelectorAll('path'), line => {
        const origin = new DOMPoint().matrixTransform(
          line.getScreenCTM() ?? undefined,
        );
        return {
          x: (origin.x - frame.x) / scale,
          baseline: (origin.y - frame.y) / scale,
          right: (line.getBoundingClientRect().right - frame.x) / scale,
        };
      });
    });
  await generatePdf(page);
  const { content } = await captureDownload(page, () =>
    pressButton(page, 'Print'),
  );

  const [{ texts }] = readPdf(content);
  expect(previewLines).toHaveLength(texts.length);
  texts.forEach(({ x, baseline, width }, index) => {
    expect(previewLines[index].x).toBeCloseTo(x, 0);
    expect(previewLines[index].baseline).toBeCloseTo(baseline, 0);
    // The PDF's width includes the side bearing of the last glyph.
    expect(Math.abs(previewLines[index].right - x - width)).toBeLessThan(1.5);
  });
});
