import { useEffect, useState } from 'react';
import { useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { UserError } from '../../domain/errors';
import { reportProgress, TaskControl } from '../../domain/progress';
import { suggestDateOrder } from '../../formats/csv/suggestDateOrder';
import { suggestMappings } from '../../formats/csv/suggestMappings';
import { useTask } from '../../hooks/useTask';
import type { PickedFile } from '../../platform/DocumentPicker';
import { getCustomFields } from '../../repositories/ListRepository';
import { importArchive } from '../../usecases/archive/ImportArchiveUseCase';
import { importDeviceContacts } from '../../usecases/import/ImportDeviceContactsUseCase';
import {
  importCsv,
  importVcard,
} from '../../usecases/import/ImportFileUseCase';
import { previewFile } from '../../usecases/import/PreviewFileUseCase';
import { undoImport } from '../../usecases/import/UndoImportUseCase';
import { deleteList } from '../../usecases/lists/EditListUseCases';
import type {
  ArchiveSummaryStep,
  ImportStep,
  PreviewStep,
  SummaryStep,
} from './ImportStep';

export interface TaskDescription {
  title: string;
  /** The number of records that the task's progress counts. */
  recordCount?: number;
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

const DEVICE_SOURCE_NAME = 'this device';

/** Returns the message of a refusal, and throws any other `error` again. */
function getRefusal(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  throw error;
}

/** The steps of the Import screen and the actions that lead from one to the next. */
export function useImportFlow(listId: string | undefined) {
  const services = useServices();
  const { files, documentPicker, deviceContacts, locale } = services.adapters;
  const { showError, showToast } = useToast();
  const task = useTask();
  const [step, setStep] = useState<ImportStep>({ name: 'sources' });
  const [description, setDescription] = useState<TaskDescription>({
    title: '',
  });
  const [pickedPath, setPickedPath] = useState<string | null>(null);

  useEffect(
    () => () => {
      if (pickedPath !== null) {
        // The copy is in the cache directory, so the system removes it if this fails.
        files.removePath(pickedPath).catch(() => undefined);
      }
    },
    [files, pickedPath],
  );

  /** Shows the step that `work` returns. A cancelled or failed `work` leaves the current step. */
  async function runStep(
    taskDescription: TaskDescription,
    work: (control: TaskControl) => Promise<ImportStep>,
  ): Promise<void> {
    await task.run(async control => {
      setDescription(taskDescription);
      setStep(await work(control));
    });
  }

  async function readFile(
    file: PickedFile,
    encoding: string | undefined,
    control: TaskControl,
  ): Promise<ImportStep> {
    const preview = await previewFile(files, file, encoding, control);
    if (preview.format === 'archive') {
      setDescription({ title: 'Importing the archive…' });
      const result = await importArchive(services, file.path, control);
      return { name: 'archiveSummary', result, sourceName: file.name };
    }
    const fields = listId
      ? await getCustomFields(services.database, listId)
      : [];
    const columns = preview.format === 'csv' ? preview.columns : [];
    const settings = {
      dateOrder: suggestDateOrder(columns, locale.languageTag),
      shouldSkipIdentical: true,
      ...(step.name === 'preview' ? step.settings : {}),
      mappings: suggestMappings(columns, fields),
    };
    return { name: 'preview', preview, settings };
  }

  async function chooseFile(): Promise<void> {
    const file = await documentPicker.pickFile();
    if (file) {
      setPickedPath(file.path);
      await runStep({ title: 'Reading the file…' }, control =>
        readFile(file, undefined, control).catch(error => ({
          name: 'refused',
          fileName: file.name,
          message: getRefusal(error),
        })),
      );
    }
  }

  function changeEncoding(
    previewStep: PreviewStep,
    encoding: string,
  ): Promise<void> {
    return runStep({ title: 'Reading the file…' }, control =>
      readFile(previewStep.preview.file, encoding, control).catch(error => {
        getRefusal(error);
        return {
          ...previewStep,
          refusal: 'The file can’t be read in that encoding. Choose another.',
        };
      }),
    );
  }

  async function importFile(previewStep: PreviewStep): Promise<void> {
    const { preview, settings } = previewStep;
    if (preview.format === 'undecodable') {
      return;
    }
    const { mappings, ...choices } = settings;
    const options = { ...choices, listId };
    await runStep(
      { title: 'Importing…', recordCount: preview.recordCount },
      control =>
        (preview.format === 'csv'
          ? importCsv(services, preview, mappings, options, control)
          : importVcard(services, preview, options, control)
        ).then(
          summary => ({
            name: 'summary',
            summary,
            sourceName: preview.file.name,
          }),
          error => ({ ...previewStep, refusal: getRefusal(error) }),
        ),
    );
  }

  async function pickPeople(): Promise<void> {
    const contacts = await deviceContacts.pickContacts();
    if (contacts.length > 0) {
      await runStep(
        { title: 'Importing…', recordCount: contacts.length },
        async control => ({
          name: 'summary',
          summary: await importDeviceContacts(
            services,
            contacts,
            { listId, isPartial: deviceContacts.isPickerRestricted },
            control,
          ),
          sourceName: DEVICE_SOURCE_NAME,
          restriction: deviceContacts.isPickerRestricted
            ? 'restrictedPicker'
            : undefined,
        }),
      );
    }
  }

  async function importAllContacts(): Promise<void> {
    // The summary of a pick offers this import, which then fills the list that the pick created.
    const targetListId =
      listId ??
      (step.name === 'summary' ? step.summary.listId : null) ??
      undefined;
    const access = await deviceContacts.requestAccess();
    if (access === 'denied') {
      setStep({ name: 'denied' });
      return;
    }
    await runStep({ title: 'Reading your contacts…' }, async control => {
      const contacts = await deviceContacts.readAllContacts();
      reportProgress(control, 0, 1);
      setDescription({ title: 'Importing…', recordCount: contacts.length });
      return {
        name: 'summary',
        summary: await importDeviceContacts(
          services,
          contacts,
          { listId: targetListId },
          control,
        ),
        sourceName: DEVICE_SOURCE_NAME,
        restriction: access === 'limited' ? 'limitedAccess' : undefined,
      };
    });
  }

  function undo({ summary }: SummaryStep): Promise<void> {
    return runStep(
      { title: 'Undoing the import…', recordCount: summary.addedCount },
      async control => {
        control.signal?.addEventListener('abort', () =>
          showToast('Undo stopped. Some imported contacts remain.'),
        );
        return {
          name: 'undone',
          result: await undoImport(services, summary, control),
        };
      },
    );
  }

  function undoArchive({ result }: ArchiveSummaryStep): Promise<void> {
    return runStep({ title: 'Undoing the import…' }, async () => {
      await deleteList(services, result.listId);
      return {
        name: 'undone',
        result: { removedCount: result.contactCount, editedCount: 0 },
      };
    });
  }

  return {
    step,
    task,
    description,
    setStep,
    showSources: () => setStep({ name: 'sources' }),
    chooseFile: () => chooseFile().catch(showError),
    pickPeople: () => pickPeople().catch(showError),
    importAllContacts: () => importAllContacts().catch(showError),
    openSettings: () => services.adapters.links.openSettings().catch(showError),
    changeEncoding,
    importFile,
    undo,
    undoArchive,
  };
}
