import { useState } from 'react';
import { useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import {
  CancelledError,
  reportProgress,
  TaskControl,
} from '../../domain/progress';
import { useAppDispatch } from '../../hooks/useAppStore';
import { Task, useTask } from '../../hooks/useTask';
import { updatePreferences } from '../../store/preferencesSlice';
import {
  ExportResult,
  shareExportFile,
} from '../../usecases/export/exportFiles';

export type ExportOutcome =
  | { status: 'failed'; error: unknown }
  | { status: 'ready' | 'shared'; result: ExportResult };

export interface ExportFlow {
  task: Task;
  /** Null until a file is made or fails. */
  outcome: ExportOutcome | null;
  /** Makes the file, then opens the share sheet. */
  startExport(
    createFile: (control: TaskControl) => Promise<ExportResult>,
  ): Promise<void>;
  shareResult(result: ExportResult): Promise<void>;
  clearOutcome(): void;
}

export function useExportFlow(): ExportFlow {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const task = useTask();
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);

  async function shareResult(result: ExportResult): Promise<void> {
    try {
      if (await shareExportFile(services, result.file)) {
        setOutcome({ status: 'shared', result });
        if (result.file.format === 'archive') {
          const lastArchiveAt = services.adapters.clock.now();
          dispatch(updatePreferences({ lastArchiveAt }));
        }
      }
    } catch (error) {
      showError(error);
    }
  }

  const startExport: ExportFlow['startExport'] = async createFile => {
    setOutcome(null);
    const finishedResult = await task.run(async control => {
      try {
        const result = await createFile(control);
        // A cancellation during the last write must not open the share sheet.
        reportProgress(control, 1, 1);
        setOutcome({ status: 'ready', result });
        return result;
      } catch (error) {
        if (!(error instanceof CancelledError)) {
          setOutcome({ status: 'failed', error });
        }
        return null;
      }
    });
    if (finishedResult) {
      await shareResult(finishedResult);
    }
  };

  const clearOutcome = () => setOutcome(null);
  return { task, outcome, startExport, shareResult, clearOutcome };
}
