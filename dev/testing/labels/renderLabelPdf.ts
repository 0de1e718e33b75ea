import {
  ContactContent,
  createContactContent,
} from '../../../src/domain/contact';
import type { LabelPlan } from '../../../src/formats/labels/LabelPlanner';
import {
  LabelFormat,
  parseLabelSettings,
} from '../../../src/formats/labels/labelSettings';
import { addContacts } from '../../../src/usecases/contacts/AddContactsUseCase';
import { generateLabelPdf } from '../../../src/usecases/labels/GenerateLabelsUseCase';
import {
  loadPrintFont,
  planLabels,
} from '../../../src/usecases/labels/PlanLabelsUseCase';
import type { TestAdapters } from '../createTestAdapters';
import { createTestList, TestList } from '../TestList';

/** Plans the labels of the list's default view, with the default settings except for `format`. */
export async function planListLabels(
  list: TestList,
  format: Partial<LabelFormat> = {},
): Promise<LabelPlan> {
  return planLabels(
    list.services,
    await loadPrintFont(list.services),
    { schema: await list.getSchema(), contactIds: await list.getViewIds() },
    { ...parseLabelSettings(null).format, ...format },
  );
}

/** Returns the content of the PDF of `plan`. */
export async function renderLabelPdf(
  { services }: TestList,
  plan: LabelPlan,
  startPosition = 1,
  offset = { x: 0, y: 0 },
): Promise<Buffer> {
  const job = { plan, title: 'Work', startPosition, offset };
  const { path } = await generateLabelPdf(services, job);
  return services.adapters.files.getBytes(path);
}

/** Opens a fresh device whose list has `contacts`. */
export async function createLabelList(
  contacts: Partial<ContactContent>[],
  overrides: Partial<TestAdapters> = {},
): Promise<TestList> {
  const list = await createTestList(overrides);
  await addContacts(
    list.services,
    list.listId,
    contacts.map(values => createContactContent(values)),
  );
  return list;
}
