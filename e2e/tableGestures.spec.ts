import type { Locator, Page } from '@playwright/test';
import {
  DragOptions,
  dragTouch,
  dragTouchBy,
  expect,
  getCenter,
  getColumnHeader,
  getRowNames,
  loadSampleList,
  Point,
  test,
  waitForFrame,
} from './support';

const LONG_PRESS_MS = 600;

async function dragMouse(
  page: Page,
  start: Point,
  end: Point,
  { beforeRelease }: DragOptions = {},
): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await waitForFrame(page);
  await beforeRelease?.();
  await page.mouse.up();
}

async function getBox(locator: Locator) {
  return (await locator.boundingBox()) ?? { x: NaN, width: NaN };
}

async function getColumnWidth(page: Page, label: string): Promise<number> {
  return (await getBox(getColumnHeader(page, label))).width;
}

async function getColumnLabels(page: Page): Promise<string[]> {
  const texts = await page.getByRole('columnheader').allInnerTexts();
  return texts.map(text => text.replace(/[^\w-]/g, ''));
}

async function getTopRowName(page: Page): Promise<string> {
  return (await getRowNames(page))[0] ?? '';
}

function getLetterCenter(page: Page, letter: string): Promise<Point> {
  return getCenter(page.getByRole('slider').getByText(letter, { exact: true }));
}

function getScrollOffset(page: Page): Promise<number> {
  return page.getByTestId('table-columns').evaluate(view => view.scrollLeft);
}

const DEVICES = [
  {
    widthClass: 'phone',
    input: 'touch',
    drag: dragTouch,
    tap: (page: Page, { x, y }: Point) => page.touchscreen.tap(x, y),
    secondLabel: 'Tier',
  },
  {
    widthClass: 'desktop',
    input: 'mouse',
    drag: dragMouse,
    tap: (page: Page, { x, y }: Point) => page.mouse.click(x, y),
    secondLabel: 'Company',
  },
] as const;

test.beforeEach(async ({ page }) => {
  await loadSampleList(page, 400);
  await expect.poll(() => getTopRowName(page)).not.toBe('');
});

for (const { widthClass, input, drag, tap, secondLabel } of DEVICES) {
  test.describe(`${input} at ${widthClass} width`, () => {
    test.use({ widthClass });

    async function dragEdge(
      page: Page,
      distance: number,
      options?: DragOptions,
    ) {
      const start = await getCenter(page.getByTestId('resize-Name'));
      await drag(page, start, { ...start, x: start.x + distance }, options);
    }

    test('dragging an edge shows the width, and resizes the column on release', async ({
      page,
    }) => {
      const width = await getColumnWidth(page, 'Name');

      await dragEdge(page, 60, {
        beforeRelease: () =>
          expect(page.getByText(`${width + 60} pt`)).toBeVisible(),
      });

      await expect.poll(() => getColumnWidth(page, 'Name')).toBe(width + 60);
    });

    test('a column is no narrower than 60 pt', async ({ page }) => {
      await dragEdge(page, -200);

      await expect.poll(() => getColumnWidth(page, 'Name')).toBe(60);
    });

    test('a double tap on an edge fits the column to its content', async ({
      page,
    }) => {
      await dragEdge(page, -200);
      await expect.poll(() => getColumnWidth(page, 'Name')).toBe(60);
      const edge = await getCenter(page.getByTestId('resize-Name'));

      // On a loaded machine, two taps can be too far apart in time to be a double tap.
      await expect(async () => {
        await Promise.all([tap(page, edge), tap(page, edge)]);
        await expect
          .poll(() => getColumnWidth(page, 'Name'), { timeout: 3000 })
          .toBeGreaterThan(60);
      }).toPass();

      const truncatedCount = await page
        .getByRole('rowheader')
        .locator('div')
        .evaluateAll(
          elements =>
            elements.filter(
              element => element.scrollWidth > element.clientWidth,
            ).length,
        );
      expect(truncatedCount).toBe(0);
      expect(await getColumnWidth(page, 'Name')).toBeLessThan(300);
    });

    test('dragging a header moves its column without sorting by it', async ({
      page,
    }) => {
      const start = await getCenter(getColumnHeader(page, secondLabel));
      const end = await getCenter(getColumnHeader(page, 'Name'));

      await drag(page, start, end, { holdMs: LONG_PRESS_MS });

      await expect
        .poll(async () => (await getColumnLabels(page)).slice(0, 2))
        .toEqual([secondLabel, 'Name']);
      await expect(
        page.getByRole('button', { name: 'Name, sorted ascending' }),
      ).toBeVisible();
    });

    test('a header held at the edge scrolls the table, and drops at the end', async ({
      page,
    }) => {
      const start = await getCenter(getColumnHeader(page, secondLabel));
      const viewport = await getBox(page.getByTestId('table-columns'));
      const maxOffset = await page
        .getByTestId('table-columns')
        .evaluate(view => view.scrollWidth - view.clientWidth);

      await drag(
        page,
        start,
        { ...start, x: viewport.x + viewport.width },
        {
          holdMs: LONG_PRESS_MS,
          beforeRelease: () =>
            expect.poll(() => getScrollOffset(page)).toBe(maxOffset),
        },
      );

      await expect
        .poll(async () => (await getColumnLabels(page)).pop())
        .toBe(secondLabel);
    });

    test('a tap on the rail jumps to the letter', async ({ page }) => {
      await tap(page, await getLetterCenter(page, 'M'));

      await expect.poll(() => getTopRowName(page)).toMatch(/(^| )M\S+$|^M/);
    });

    test('a drag on the rail shows a bubble and follows the letters', async ({
      page,
    }) => {
      const start = await getLetterCenter(page, 'C');
      const end = await getLetterCenter(page, 'R');

      await drag(page, start, end, {
        beforeRelease: () =>
          expect(page.getByTestId('rail-bubble')).toHaveText('R'),
      });

      await expect.poll(() => getTopRowName(page)).toMatch(/ R\S+$|^R/);
      await expect(page.getByTestId('rail-bubble')).toBeHidden();
    });

    test('the rail follows a descending sort by another field', async ({
      page,
    }) => {
      const header = getColumnHeader(page, 'Company');
      await header.click();
      await header.click();
      await expect(page.getByRole('slider')).toHaveText(/^Z/);

      await tap(page, await getLetterCenter(page, 'F'));

      const table = await page.getByTestId('table-rows').boundingBox();
      await expect
        .poll(() =>
          page.evaluate(
            ({ x, y }) =>
              document.elementFromPoint(x, y)?.closest('[role=row]')
                ?.textContent,
            { x: table!.x + 300, y: table!.y + 24 },
          ),
        )
        .toContain('Foxglove');
    });
  });
}

test('a swipe across the rows scrolls the header with them, past the pinned column', async ({
  page,
}) => {
  const pinnedCell = page.getByRole('rowheader').first();
  const pinnedX = (await getBox(pinnedCell)).x;
  const companyCell = page.getByRole('row').nth(1).getByRole('cell').nth(2);

  await dragTouch(page, { x: 340, y: 500 }, { x: 140, y: 500 });

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(100);
  await expect.poll(async () => (await getBox(pinnedCell)).x).toBe(pinnedX);
  await expect(async () =>
    expect((await getBox(companyCell)).x).toBe(
      (
        await getBox(getColumnHeader(page, 'Company'))
      ).x,
    ),
  ).toPass();
});

test('after a rail jump, every row gains its off-screen cells', async ({
  page,
}) => {
  const table = page.getByTestId('table-rows');
  const countCellsPerRow = () =>
    table
      .getByRole('row')
      .evaluateAll(rows => [
        ...new Set(rows.map(row => row.querySelectorAll('[role=cell]').length)),
      ]);
  const columnCount = await page.getByRole('columnheader').count();
  const { x, y } = await getLetterCenter(page, 'M');

  await page.touchscreen.tap(x, y);

  await expect.poll(() => getTopRowName(page)).toMatch(/(^| )M\S+$|^M/);
  // The mark box is a cell, and the first column is a row header.
  await expect.poll(countCellsPerRow).toEqual([columnCount]);
});

test('a first column wider than 60% of a phone scrolls with the rest', async ({
  page,
}) => {
  const edge = await getCenter(page.getByTestId('resize-Name'));
  await dragTouch(page, edge, { ...edge, x: edge.x + 80 });

  await dragTouch(page, { x: 340, y: 500 }, { x: 140, y: 500 });

  await expect
    .poll(async () => (await getBox(page.getByRole('rowheader').first())).x)
    .toBeLessThan(0);
});

test('a swipe across the header scrolls the table and moves no column', async ({
  page,
}) => {
  const labels = await getColumnLabels(page);
  const start = await getCenter(getColumnHeader(page, 'Tier'));

  await dragTouch(
    page,
    start,
    { ...start, x: start.x - 200 },
    { stepCount: 6 },
  );

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(100);
  expect(await getColumnLabels(page)).toEqual(labels);
});

test('dragging a handle in the column chooser moves the column', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Columns' }).click();
  const handle = page.getByRole('button', { name: 'Reorder Company' });
  // Waits until the sheet has finished opening.
  await expect(async () => {
    const { y } = await getCenter(handle);
    await waitForFrame(page);
    expect(y).toBeLessThan(280);
    expect(await getCenter(handle)).toMatchObject({ y });
  }).toPass();

  await dragTouchBy(handle, { y: -48 });
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(async () => (await getColumnLabels(page)).slice(0, 3))
    .toEqual(['Name', 'Company', 'Tier']);
});
