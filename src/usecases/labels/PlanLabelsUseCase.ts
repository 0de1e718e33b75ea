import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  createPhaseControl,
  reportProgress,
  TaskControl,
} from '../../domain/progress';
import { LabelPlan, LabelPlanner } from '../../formats/labels/LabelPlanner';
import type { LabelFormat } from '../../formats/labels/labelSettings';
import { PrintFont } from '../../formats/labels/PrintFont';
import type { Services } from '../../services/Services';
import type { ExportSource } from '../export/ExportVcardUseCase';
import { readContactPages } from '../export/readContactPages';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Enough contacts to fill the first sheet of a preview. */
export const DRAFT_CONTACT_COUNT = 200;

/** Bounds the time for which fitting occupies the JavaScript thread. */
const FIT_BATCH_SIZE = 500;
const READ_FRACTION = 0.7;

export async function loadPrintFont({
  adapters,
}: Services): Promise<PrintFont> {
  return new PrintFont(fromBase64(await adapters.labelFont.readFont()));
}

/** Returns the labels of the contacts of `source`, in their order, and the contacts that need attention. */
export async function planLabels(
  services: Services,
  font: PrintFont,
  { schema, contactIds }: ExportSource,
  format: LabelFormat,
  control: TaskControl = {},
): Promise<LabelPlan> {
  const planner = new LabelPlanner(
    font,
    format,
    schema.customFields.find(field => field.id === format.nameFieldId),
    services.adapters.locale,
  );
  await readContactPages(
    services,
    contactIds,
    createPhaseControl(control, 0, READ_FRACTION),
    async contacts => contacts.forEach(contact => planner.addContact(contact)),
  );
  const fitControl = createPhaseControl(control, READ_FRACTION, 1);
  const labelCount = planner.pendingCount;
  planner.fitLabels(FIT_BATCH_SIZE);
  while (planner.pendingCount > 0) {
    await yieldToEventLoop();
    reportProgress(fitControl, labelCount - planner.pendingCount, labelCount);
    planner.fitLabels(FIT_BATCH_SIZE);
  }
  return planner.plan;
}
