export interface FileSharer {
  /** Opens the share sheet for a file in the cache directory. Returns false when the user cancels. */
  shareFile(path: string, mimeType: string): Promise<boolean>;
}

export interface Printer {
  /** Opens the print sheet for a PDF, single-sided. Returns false when the user cancels. */
  printPdf(path: string, jobName: string): Promise<boolean>;
}
