import { hasRequiredName } from '../../domain/contact';
import { UserError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import type { TaskControl } from '../../domain/progress';
import {
  collectSamples,
  createColumn,
  CsvColumn,
} from '../../formats/csv/CsvColumn';
import { CsvReader } from '../../formats/csv/CsvReader';
import { CsvLayout, findLayout } from '../../formats/csv/findLayout';
import type {
  FieldDefinition,
  ImportedContact,
} from '../../formats/records/ImportRecord';
import { DEFAULT_ENCODING } from '../../formats/text/encodings';
import { identifyFile } from '../../formats/text/fileKind';
import {
  FIELD_PROPERTY,
  readFieldProperty,
  VALUE_PROPERTY,
} from '../../formats/vcard/kithbookProperties';
import { readCard } from '../../formats/vcard/readCard';
import { Card, VcardParser } from '../../formats/vcard/VcardParser';
import type { PickedFile } from '../../platform/DocumentPicker';
import { FILE_CHUNK_BYTES, FileSystem } from '../../platform/FileSystem';
import { readFileBytes } from '../../services/readFileChunks';
import { isArchiveFile } from '../archive/ArchiveFile';
import { parseFile, TEXT_CHUNK_BYTES } from './parseFile';

const SAMPLE_RECORD_COUNT = 5;
const MAX_COLUMN_COUNT = 1000;

interface TextFile {
  file: PickedFile;
  encoding: string;
}

interface TextPreview extends TextFile {
  recordCount: number;
  hasUndecodableText: boolean;
}

export interface VcardPreview extends TextPreview {
  format: 'vcard';
  sampleContacts: ImportedContact[];
  fields: FieldDefinition[];
  hasBirthdays: boolean;
}

export interface CsvPreview extends TextPreview {
  format: 'csv';
  layout: CsvLayout;
  columns: CsvColumn[];
  sampleRows: string[][];
}

export type FilePreview =
  | VcardPreview
  | CsvPreview
  | ({ format: 'undecodable' } & TextFile)
  | { format: 'archive'; file: PickedFile };

const REFUSALS = {
  empty:
    'This file is empty. Export your contacts again, then choose the new file.',
  workbook:
    'This is an Excel workbook or another spreadsheet, not a CSV file. In Excel, choose File, Save As and the format “CSV UTF-8”, then import that file.',
  binary:
    'This file is binary, like a picture or a PDF, and not text. Choose a vCard (.vcf), a CSV file or a Kithbook archive.',
  unsupported:
    'This file isn’t in a format that Kithbook reads. Choose a vCard (.vcf), a CSV file or a Kithbook archive.',
  oversized: `This file is too large: the limit is ${
    LIMITS.importFileBytes / 1024 / 1024
  } MB. Export your contacts in smaller parts.`,
  tooWide: `This file has more than ${MAX_COLUMN_COUNT} columns. Remove the ones that you don’t need.`,
  noRecords: 'This file has a header row but no contacts below it.',
};

async function previewVcard(
  files: FileSystem,
  source: TextFile,
  control: TaskControl,
): Promise<VcardPreview> {
  const parser = new VcardParser(source.encoding);
  const sampleContacts: ImportedContact[] = [];
  const fields = new Map<string, FieldDefinition>();
  let recordCount = 0;
  let hasBirthdays = false;
  const inspectCard = (card: Card) => {
    recordCount += 1;
    const record =
      sampleContacts.length < SAMPLE_RECORD_COUNT ? readCard(card) : null;
    if (record?.type === 'contact' && hasRequiredName(record)) {
      sampleContacts.push(record);
    }
    const { properties } = card;
    for (let index = 0; index < properties.length; index += 1) {
      const { head, value } = properties[index];
      hasBirthdays ||= head?.name === 'BDAY';
      if (head?.name === FIELD_PROPERTY || head?.name === VALUE_PROPERTY) {
        const { field } = readFieldProperty(head, value);
        const key = `${field.type}:${field.name}`;
        if (field.name !== '' && !fields.has(key)) {
          fields.set(key, field);
        }
      }
    }
  };
  await parseFile(
    files,
    source.file.path,
    parser,
    cards => cards.forEach(inspectCard),
    control,
  );
  const { hasUndecodableText } = parser;
  return {
    ...source,
    format: 'vcard',
    recordCount,
    hasUndecodableText,
    sampleContacts,
    fields: [...fields.values()],
    hasBirthdays,
  };
}

/** Reads a whole chunk, because a header that lists the choices of many fields is long. */
async function readLayout(
  files: FileSystem,
  { file: { path }, encoding }: TextFile,
): Promise<CsvLayout> {
  const byteCount = Math.min(await files.getSize(path), FILE_CHUNK_BYTES);
  return findLayout(await readFileBytes(files, path, 0, byteCount), encoding);
}

async function previewCsv(
  files: FileSystem,
  source: TextFile,
  control: TaskControl,
): Promise<CsvPreview> {
  const layout = await readLayout(files, source);
  const reader = new CsvReader(source.encoding, layout);
  const columns = layout.headers.map(createColumn);
  const sampleRows: string[][] = [];
  let recordCount = 0;
  await parseFile(
    files,
    source.file.path,
    reader,
    records => {
      for (const { cells } of records) {
        recordCount += 1;
        collectSamples(columns, cells);
        if (columns.length > MAX_COLUMN_COUNT) {
          throw new UserError(REFUSALS.tooWide);
        }
        if (sampleRows.length < SAMPLE_RECORD_COUNT) {
          sampleRows.push(cells);
        }
      }
    },
    control,
  );
  if (recordCount === 0) {
    throw new UserError(REFUSALS.noRecords);
  }
  const { hasUndecodableText } = reader;
  return {
    ...source,
    format: 'csv',
    recordCount,
    hasUndecodableText,
    layout,
    columns,
    sampleRows,
  };
}

/** Reads all of `file` without importing it. Throws a `UserError` that names the cause when it cannot be imported. */
export async function previewFile(
  files: FileSystem,
  file: PickedFile,
  encoding = DEFAULT_ENCODING,
  control: TaskControl = {},
): Promise<FilePreview> {
  const size = await files.getSize(file.path);
  if (size === 0) {
    throw new UserError(REFUSALS.empty);
  }
  const head = await readFileBytes(
    files,
    file.path,
    0,
    Math.min(size, TEXT_CHUNK_BYTES),
  );
  const kind = identifyFile(head, file.name, encoding);
  // An archive is not compressed, so its notes can look like the entries of a workbook.
  if (
    kind === 'archive' ||
    (kind === 'workbook' && (await isArchiveFile(files, file.path)))
  ) {
    return { format: 'archive', file };
  }
  if (size > LIMITS.importFileBytes) {
    throw new UserError(REFUSALS.oversized);
  }
  switch (kind) {
    case 'vcard':
      return previewVcard(files, { file, encoding }, control);
    case 'csv':
      return previewCsv(files, { file, encoding }, control);
    case 'undecodable':
      return { format: kind, file, encoding };
    default:
      throw new UserError(REFUSALS[kind]);
  }
}
