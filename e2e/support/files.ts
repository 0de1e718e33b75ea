import type { FileChooser, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export interface DownloadedFile {
  name: string;
  /** A temporary path, which `chooseFile` accepts. */
  path: string;
  content: Buffer;
}

/** Runs `openPicker`, and answers the document or photo picker with a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
  openPicker: () => Promise<unknown>,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles(file);
}

/** Runs `startOutput`, and returns the file that the app hands to the share sheet or the print sheet. */
export async function captureDownload(
  page: Page,
  startOutput: () => Promise<unknown>,
): Promise<DownloadedFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    startOutput(),
  ]);
  const path = await download.path();
  return {
    name: download.suggestedFilename(),
    path,
    content: await readFile(path),
  };
}
