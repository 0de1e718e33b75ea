import { UserError } from '../../domain/errors';
import {
  createPhaseControl,
  reportProgress,
  TaskControl,
} from '../../domain/progress';
import { addAlignmentPage } from '../../formats/labels/alignmentPage';
import { LabelDocument } from '../../formats/labels/LabelDocument';
import type { LabelPlan } from '../../formats/labels/LabelPlanner';
import type { PrintOffset } from '../../formats/labels/labelSettings';
import { countSheets, layOutSheet } from '../../formats/labels/sheetLayouts';
import { FILE_CHUNK_BYTES } from '../../platform/FileSystem';
import type { Services } from '../../services/Services';
import {
  createDatedName,
  createOutputFile,
  OutputFile,
} from '../export/exportFiles';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Bounds the time for which drawing occupies the JavaScript thread. */
const SHEET_BATCH_SIZE = 20;
const DRAW_FRACTION = 0.6;

export interface LabelJob {
  plan: LabelPlan;
  /** The name of the list or group, which starts the file name. */
  title: string;
  startPosition: number;
  offset: PrintOffset;
}

async function writePdf(
  services: Services,
  document: LabelDocument,
  name: string,
  control: TaskControl,
): Promise<OutputFile> {
  const bytes = await document.save();
  return createOutputFile(services, `${name}.pdf`, async writer => {
    for (let offset = 0; offset < bytes.length; offset += FILE_CHUNK_BYTES) {
      reportProgress(control, offset, bytes.length);
      await writer.writeBytes(
        bytes.subarray(offset, offset + FILE_CHUNK_BYTES),
      );
    }
    reportProgress(control, 1, 1);
  });
}

/** Writes the labels of `job.plan` to a PDF in the cache directory. */
export async function generateLabelPdf(
  services: Services,
  { plan, title, startPosition, offset }: LabelJob,
  control: TaskControl = {},
): Promise<OutputFile> {
  const { font, layout, labels } = plan;
  if (
    !Number.isInteger(startPosition) ||
    startPosition < 1 ||
    startPosition > layout.labelCount
  ) {
    throw new RangeError(
      `startPosition must be 1 to ${layout.labelCount}, got ${startPosition}`,
    );
  }
  if (labels.length === 0) {
    throw new UserError('None of these contacts has an address.');
  }
  const name = createDatedName(services, `${title} labels`);
  const document = await LabelDocument.create(font, offset, name);
  const sheetCount = countSheets(layout, labels.length, startPosition);
  const drawControl = createPhaseControl(control, 0, DRAW_FRACTION);
  for (let sheetIndex = 0; sheetIndex < sheetCount; sheetIndex += 1) {
    if (sheetIndex % SHEET_BATCH_SIZE === 0) {
      await yieldToEventLoop();
      reportProgress(drawControl, sheetIndex, sheetCount);
    }
    document.addSheet(layOutSheet(layout, labels, startPosition, sheetIndex));
  }
  const writeControl = createPhaseControl(control, DRAW_FRACTION, 1);
  return writePdf(services, document, name, writeControl);
}

/** Writes the plain-paper test page for the layout of `plan`. */
export async function generateAlignmentPdf(
  services: Services,
  { font, layout }: Pick<LabelPlan, 'font' | 'layout'>,
  offset: PrintOffset,
): Promise<OutputFile> {
  const name = `Alignment page ${layout.labelCount} per sheet`;
  const document = await LabelDocument.create(font, offset, name);
  addAlignmentPage(document, font, layout);
  return writePdf(services, document, name, {});
}

/** Opens the share sheet. Returns false when the user closes it without sharing. */
export function sharePdf(
  { adapters }: Services,
  file: OutputFile,
): Promise<boolean> {
  return adapters.sharer.shareFile(file.path, 'application/pdf');
}

/** Opens the print sheet. Returns false when the system reports that the user cancelled; Android never does. */
export function printPdf(
  { adapters }: Services,
  file: OutputFile,
): Promise<boolean> {
  return adapters.printer.printPdf(file.path, file.name);
}
