import { createTestServices } from '../../../dev/testing/createTestServices';
import { createPickedFile } from '../../../dev/testing/importFile';
import { LIMITS } from '../../domain/limits';
import { previewFile } from './PreviewFileUseCase';

test.each([
  ['empty.csv', '', 'is empty'],
  ['blank.vcf', '\ufeff \r\n', 'is empty'],
  ['header.csv', 'Name,Phone\n', 'no contacts'],
  ['photo.csv', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\x01', 'binary'],
  ['list.pdf', '%PDF-1.7\n', 'binary'],
  ['book.csv', 'PK\x03\x04\x14\0xl/workbook.xml', 'Save As'],
  ['book.xls', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0xa1]), 'Save As'],
  ['page.csv', '<!DOCTYPE html>\n<p>Sign in</p>', 'isn’t in a format'],
  ['wide.csv', `Name${',x'.repeat(1000)}\nAda${',y'.repeat(1000)}`, 'columns'],
])(
  '%s is refused with a message that names the cause',
  async (name, content, message) => {
    const services = await createTestServices();
    const file = createPickedFile(services, name, content);
    await expect(previewFile(services.adapters.files, file)).rejects.toThrow(
      message,
    );
  },
);

test('an oversized file is refused with the limit', async () => {
  const services = await createTestServices();
  const { files } = services.adapters;
  const file = createPickedFile(services, 'large.csv', 'Name\nAda');
  jest.spyOn(files, 'getSize').mockResolvedValue(LIMITS.importFileBytes + 1);
  await expect(previewFile(files, file)).rejects.toThrow('the limit is 500 MB');
});
