import type { Page } from '@playwright/test';
import { captureDownload, type DownloadedFile } from './files';

export function chooseOption(page: Page, title: string): Promise<void> {
  return page.getByRole('radio', { name: new RegExp(`^${title}`) }).click();
}

/** Presses the Export screen's main button, and returns the file that reaches the share sheet. */
export function exportFile(page: Page): Promise<DownloadedFile> {
  return captureDownload(page, () =>
    page.getByRole('button', { name: /^Export (vCard|CSV|archive)$/ }).click(),
  );
}

/** Stores a photo filled with `color`, and returns its `photoRef`. */
export function addPhoto(page: Page, color: string): Promise<string> {
  return page.evaluate(fillStyle => {
    const canvas = document.createElement('canvas');
    const context = Object.assign(canvas.getContext('2d')!, { fillStyle });
    context.fillRect(0, 0, canvas.width, canvas.height);
    const [, base64] = canvas.toDataURL().split(',');
    return window.kithbookDev.services.photos.addImageBytes(base64);
  }, color);
}

/** Makes each file write wait until the returned function is called. */
export async function pauseFileWrites(page: Page) {
  const gate = await page.evaluateHandle(() => {
    const { files } = window.kithbookDev.services.adapters;
    const writeFile = files.writeFile.bind(files);
    let resume = () => {};
    const resumed = new Promise<void>(resolve => (resume = resolve));
    files.writeFile = (path, base64) =>
      resumed.then(() => writeFile(path, base64));
    return { resume };
  });
  return () => gate.evaluate(({ resume }) => resume());
}
