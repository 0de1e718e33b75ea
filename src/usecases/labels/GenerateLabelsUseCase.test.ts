import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { importDiskFile } from '../../../dev/testing/importFile';
import {
  createLabelContact,
  createNumberedContacts,
  VARIED_CONTACTS,
} from '../../../dev/testing/labels/labelContacts';
import {
  groupTextsByPosition,
  readPdf,
} from '../../../dev/testing/labels/readPdf';
import {
  createLabelList,
  planListLabels,
  renderLabelPdf,
} from '../../../dev/testing/labels/renderLabelPdf';
import { createTestList } from '../../../dev/testing/TestList';
import { CancelledError, TaskControl } from '../../domain/progress';
import { LABELS_PER_SHEET } from '../../formats/labels/sheetLayouts';
import {
  generateAlignmentPdf,
  generateLabelPdf,
} from './GenerateLabelsUseCase';

const NO_OFFSET = { x: 0, y: 0 };

test.each(LABELS_PER_SHEET)(
  'every word lies inside its own label on the %i sheet',
  async labelsPerSheet => {
    const list = await createLabelList([
      ...VARIED_CONTACTS,
      ...createNumberedContacts(50),
    ]);
    const plan = await planListLabels(list, {
      labelsPerSheet,
      nameFormat: 'withTitle',
    });
    const pages = readPdf(await renderLabelPdf(list, plan, 4));

    const printedLabels = pages.flatMap((page, sheetIndex) =>
      Object.entries(groupTextsByPosition(page, labelsPerSheet)).map(
        ([position, lines]) => ({
          position: sheetIndex * labelsPerSheet + Number(position),
          lines,
        }),
      ),
    );
    expect(printedLabels).toEqual(
      plan.labels.map(({ lines }, index) => ({
        position: index + 4,
        lines: lines.map(line => line.replace(/\p{Script=Han}/gu, '□')),
      })),
    );
  },
);

test('label-addresses.vcf gives six complete labels, one skipped contact and one warning', async () => {
  const list = await createTestList();
  await importDiskFile(
    list.services,
    `${__dirname}/../../formats/fixtures/label-addresses.vcf`,
    { listId: list.listId },
  );
  const plan = await planListLabels(list);
  const [page] = readPdf(await renderLabelPdf(list, plan));

  expect(Object.values(groupTextsByPosition(page, 30))).toEqual([
    ['Barnaby Ives', '40 Quarry Road', 'Barre, VT 05641'],
    ['Sora Kakuu', '□□1-2-3, □□□□', '□□□ 100-0001', 'Japan'],
    ['Vesper Loam', 'PO Box 88', 'Dover, NH 03821'],
    ['Otis Penhallow', '19 Cinder Lane', 'Apt 4', 'Salem, MA 01970'],
    ['Caius Thorne', '6 Gorse Close', 'Leeds', 'LS1 4AB'],
    ['Małgorzata Źdźbło', 'ul. Łąkowa 7', '90-562 Łódź', 'Polska'],
  ]);
  expect(plan.problems).toMatchObject({
    skipped: [{ name: 'Ebba Norrel' }],
    unprintable: [{ name: 'Sora Kakuu' }],
    truncated: [],
  });
});

test('PDF syntax in a name prints as text', async () => {
  const name = '<00>Tj ET (\\) 1x2';
  const list = await createLabelList([createLabelContact(name)]);
  const [page] = readPdf(
    await renderLabelPdf(list, await planListLabels(list)),
  );
  expect(page.texts[0].text).toBe(name);
});

test('every Latin, Greek and Cyrillic letter reads back unchanged', async () => {
  const letters = [
    ...range(0xc0, 0x180),
    ...range(0x391, 0x3ca),
    ...range(0x400, 0x460),
    ...range(0x1ea0, 0x1efa),
  ]
    .map(codePoint => String.fromCodePoint(codePoint))
    .filter(
      character =>
        /\p{Letter}/u.test(character) &&
        character === character.normalize('NFKC'),
    );
  const streets = chunk(letters, 16).map(line => line.join(''));
  const list = await createLabelList(
    streets.map(street => createLabelContact('Name', { street })),
  );
  const pages = readPdf(await renderLabelPdf(list, await planListLabels(list)));
  const texts = pages.flatMap(page => page.texts.map(({ text }) => text));
  expect(texts).toEqual(expect.arrayContaining(streets));
});

test('the offset moves the text on a US Letter page', async () => {
  const list = await createLabelList(createNumberedContacts(1));
  const plan = await planListLabels(list);
  const [page] = readPdf(
    await renderLabelPdf(list, plan, 1, { x: 2.54, y: -1.27 }),
  );
  expect(page).toMatchObject({ width: 612, height: 792 });
  expect(page.texts[0].x).toBeCloseTo(13.5 + plan.labels[0].x + 7.2, 1);
  expect(page.texts[0].baseline).toBeCloseTo(36 + plan.labels[0].y - 3.6, 1);
});

test.each([0, 31, 1.5])('start position %d is refused', async startPosition => {
  const list = await createLabelList(createNumberedContacts(1));
  await expect(
    renderLabelPdf(list, await planListLabels(list), startPosition),
  ).rejects.toThrow('startPosition must be 1 to 30');
});

test('a plan without labels is refused', async () => {
  const list = await createLabelList([createLabelContact('Mei Chen', null)]);
  await expect(
    renderLabelPdf(list, await planListLabels(list)),
  ).rejects.toThrow('None of these contacts has an address.');
});

describe('a long job', () => {
  async function generatePdf(control: TaskControl) {
    const list = await createLabelList(createNumberedContacts(250));
    const plan = await planListLabels(list, { labelsPerSheet: 10 });
    return generateLabelPdf(
      list.services,
      { plan, title: 'Work', startPosition: 1, offset: NO_OFFSET },
      control,
    );
  }

  test('reports rising progress up to 1', async () => {
    const fractions: number[] = [];
    await generatePdf({ onProgress: fraction => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.pop()).toBe(1);
  });

  test('can be cancelled', async () => {
    const controller = new AbortController();
    await expect(
      generatePdf({
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toThrow(CancelledError);
  });
});

test.each(LABELS_PER_SHEET)(
  'the alignment page of the %i sheet is one page with whole instructions',
  async labelsPerSheet => {
    const services = await createTestServices();
    const plan = await planListLabels(await createTestList(), {
      labelsPerSheet,
    });
    const { path } = await generateAlignmentPdf(services, plan, NO_OFFSET);
    const pages = readPdf(services.adapters.files.getBytes(path));
    expect(pages).toHaveLength(1);
    expect(
      groupTextsByPosition(pages[0], labelsPerSheet)[3].join(' '),
    ).toContain('One tick is 1 mm.');
  },
);
