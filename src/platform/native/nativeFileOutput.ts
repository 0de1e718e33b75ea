import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import type { FileSharer, Printer } from '../FileOutput';
import { convertPathToUri } from './fileUri';

export const nativeSharer: FileSharer = {
  async shareFile(path, mimeType) {
    const { success } = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};

export const nativePrinter: Printer = {
  async printPdf(path, jobName) {
    // iOS resolves with null on cancel. Android resolves with `jobName` whenever its print sheet closes.
    const printedJobName: unknown = await RNPrint.print({
      filePath: path,
      jobName,
    });
    return typeof printedJobName === 'string';
  },
};
