import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import { nativePrinter, nativeSharer } from './nativeFileOutput';

jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares a file by its percent-encoded URI', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });

  await nativeSharer.shareFile('/cache/100% Work #2.csv', 'text/csv');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/100%25%20Work%20%232.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('returns false when the share sheet is dismissed', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, message: '' });

  expect(await nativeSharer.shareFile('/cache/a.csv', 'text/csv')).toBe(false);
});

test('prints a file by its plain path', async () => {
  jest.mocked(RNPrint.print).mockResolvedValue('Labels');

  expect(await nativePrinter.printPdf('/cache/a b.pdf', 'Labels')).toBe(true);
  expect(RNPrint.print).toHaveBeenCalledWith({
    filePath: '/cache/a b.pdf',
    jobName: 'Labels',
  });
});

test('returns false when the print sheet is cancelled', async () => {
  jest.mocked(RNPrint.print).mockResolvedValue(null);

  expect(await nativePrinter.printPdf('/cache/a.pdf', 'Labels')).toBe(false);
});
