import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from './test';
import { waitForFrame } from './touch';
import { VIEWPORTS, WIDTH_CLASSES, type WidthClass } from './viewports';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dev/screenshots');
const MAX_CAPTURE_ATTEMPTS = 5;

/** Declares the tests of `declareTests` once for each of phone, tablet and desktop width. */
export function describeEachWidth(
  declareTests: (widthClass: WidthClass) => void,
): void {
  for (const widthClass of WIDTH_CLASSES) {
    test.describe(widthClass, () => {
      test.use({
        widthClass,
        deviceScaleFactor: widthClass === 'phone' ? 2 : 1,
      });
      declareTests(widthClass);
    });
  }
}

/** Returns the first screenshot that equals its predecessor, or the last one of an endless animation. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await waitForFrame(page);
  await page.evaluate(() => document.fonts.ready);
  let image = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

async function findSeriousViolations(page: Page, isContrastOnly: boolean) {
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    // react-native-web removes the role of a modal that another one covers, but leaves its aria-modal.
    .exclude('[aria-modal]:not([role])')
    .options({ resultTypes: ['violations'], iframes: false });
  const { violations } = await (isContrastOnly
    ? axe.withRules('color-contrast')
    : axe
  ).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/**
 * Writes the current state as `dev/screenshots/<name>.<width class>.<light|dark>.png`, where `name` is
 * `<screen>-<state>`. It waits for skeletons to go, unless the state is `loading`.
 * A serious axe-core violation fails the test without stopping it.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const widthClass = WIDTH_CLASSES.find(
    candidate => VIEWPORTS[candidate].width === page.viewportSize()?.width,
  );
  if (!name.endsWith('-loading')) {
    await expect(
      page.getByRole('progressbar', { name: 'Loading', exact: true }),
    ).toHaveCount(0);
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['light', 'dark'] as const) {
    const fileName = `${name}.${widthClass}.${colorScheme}.png`;
    await page.emulateMedia({ colorScheme });
    await writeFile(
      path.join(OUTPUT_DIRECTORY, fileName),
      await takeStableScreenshot(page),
    );
    // Only colors differ between the two schemes.
    const violations = await findSeriousViolations(
      page,
      colorScheme === 'dark',
    );
    expect.soft(violations, `Violations in ${fileName}`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}
