import type { DateOrder } from '../../domain/parseDate';
import type { ColumnMapping } from '../../formats/csv/ColumnMapping';
import type { ArchiveImportResult } from '../../usecases/archive/ImportArchiveUseCase';
import type { ImportSummary } from '../../usecases/import/ImportSummary';
import type { FilePreview } from '../../usecases/import/PreviewFileUseCase';
import type { UndoResult } from '../../usecases/import/UndoImportUseCase';

/** What the user decides before a file is imported. */
export interface ImportSettings {
  /** One for each column of a CSV file. */
  mappings: ColumnMapping[];
  dateOrder: DateOrder;
  shouldSkipIdentical: boolean;
}

export interface PreviewStep {
  name: 'preview';
  preview: Exclude<FilePreview, { format: 'archive' }>;
  settings: ImportSettings;
  /** Why the last attempt to import was refused. */
  refusal?: string;
}

export interface SummaryStep {
  name: 'summary';
  summary: ImportSummary;
  sourceName: string;
  /** Set when the device gave the app only a part of what the user may expect. */
  restriction?: 'limitedAccess' | 'restrictedPicker';
}

export interface ArchiveSummaryStep {
  name: 'archiveSummary';
  result: ArchiveImportResult;
  sourceName: string;
}

export type ImportStep =
  | { name: 'sources' }
  | { name: 'denied' }
  | { name: 'refused'; fileName: string; message: string }
  | PreviewStep
  | SummaryStep
  | ArchiveSummaryStep
  | { name: 'undone'; result: UndoResult };
