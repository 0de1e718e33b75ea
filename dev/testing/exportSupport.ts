import { Buffer } from 'node:buffer';
import type { ViewState } from '../../src/domain/view';
import type { Services } from '../../src/services/Services';
import type { ExportResult } from '../../src/usecases/export/exportFiles';
import type { ExportSource } from '../../src/usecases/export/ExportVcardUseCase';
import type { TestList } from './TestList';

const JPEG_SIGNATURE = Buffer.from('ffd8ffe0', 'hex');

/** Stores a file that passes for a JPEG in Node, and returns its `photoRef`. */
export function addTestPhoto(
  { photos }: Services,
  content: string | Uint8Array,
): Promise<string> {
  const bytes = Buffer.concat([JPEG_SIGNATURE, Buffer.from(content)]);
  return photos.addImageBytes(bytes.toString('base64'));
}

export async function getExportSource(
  list: TestList,
  view: Partial<ViewState> = {},
): Promise<ExportSource> {
  return {
    schema: await list.getSchema(),
    contactIds: await list.getViewIds(view),
  };
}

export function readExportedFile(list: TestList, { file }: ExportResult) {
  return list.services.adapters.files.getBytes(file.path);
}
