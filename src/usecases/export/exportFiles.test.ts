import { Buffer } from 'node:buffer';
import { loadSampleList } from '../../../dev/sampleData/loadSampleList';
import { createFullList } from '../../../dev/testing/createFullList';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { getExportSource } from '../../../dev/testing/exportSupport';
import { TestList } from '../../../dev/testing/TestList';
import { CancelledError, TaskControl } from '../../domain/progress';
import { FILE_CHUNK_BYTES } from '../../platform/FileSystem';
import { exportVcard } from './ExportVcardUseCase';

async function exportList(list: TestList, control?: TaskControl) {
  return exportVcard(list.services, await getExportSource(list), control);
}

test('the file is named after the list and the date', async () => {
  const { file } = await exportList(await createFullList());
  expect(file.name).toMatch(/^Work 2027-01-1\d\.vcf$/);
});

test('no write is larger than one chunk', async () => {
  const services = await createTestServices();
  const list = new TestList(services, await loadSampleList(services, 700));
  const appendFile = jest.spyOn(services.adapters.files, 'appendFile');
  await exportList(list);
  const sizes = appendFile.mock.calls.map(([, base64]) =>
    Buffer.byteLength(base64, 'base64'),
  );
  expect(Math.max(...sizes)).toBe(FILE_CHUNK_BYTES);
});

test('an export removes the file of the previous one', async () => {
  const list = await createFullList();
  const { file } = await exportList(list);
  await exportList(list);
  expect(await list.services.adapters.files.hasFile(file.path)).toBe(false);
});

test('a cancelled export leaves no file', async () => {
  const list = await createFullList();
  const { files } = list.services.adapters;
  const writeFile = jest.spyOn(files, 'writeFile');
  const controller = new AbortController();
  await expect(
    exportList(list, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow(CancelledError);
  expect(await files.hasFile(writeFile.mock.calls[0][0])).toBe(false);
});

test('a full disk is named as the cause', async () => {
  const list = await createFullList();
  jest
    .spyOn(list.services.adapters.files, 'appendFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await expect(exportList(list)).rejects.toThrow('enough storage');
});
