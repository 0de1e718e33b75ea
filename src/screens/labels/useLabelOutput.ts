import { useCallback, useState } from 'react';
import { useOverlay, useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { LabelPlan } from '../../formats/labels/LabelPlanner';
import type { LabelSettings } from '../../formats/labels/labelSettings';
import { getNextFreePosition } from '../../formats/labels/sheetLayouts';
import { useTask } from '../../hooks/useTask';
import { generateLabelPdf } from '../../usecases/labels/GenerateLabelsUseCase';
import type { ReadyPdf } from './ReadySheet';
import type { ChangeSettings } from './useLabelSettings';

/** The start position, the generated PDF, and the next free position that follows from using it. */
export function useLabelOutput(
  title: string,
  { format, offset, nextFreePositions }: LabelSettings,
  changeSettings: ChangeSettings,
) {
  const services = useServices();
  const { showToast } = useToast();
  const task = useTask();
  const readySheet = useOverlay();
  const { labelsPerSheet } = format;
  // The screen keeps its positions after printing, so the same PDF can be made again.
  const [startPositions, setStartPositions] = useState(nextFreePositions);
  const [readyPdf, setReadyPdf] = useState<ReadyPdf | null>(null);
  const startPosition = Math.min(
    startPositions[labelsPerSheet] ?? 1,
    labelsPerSheet,
  );

  const selectStart = useCallback(
    (position: number) =>
      setStartPositions(positions => ({
        ...positions,
        [labelsPerSheet]: position,
      })),
    [labelsPerSheet],
  );

  async function generatePdf(plan: LabelPlan) {
    const job = { plan, title, startPosition, offset };
    const file = await task.run(control =>
      generateLabelPdf(services, job, control),
    );
    if (file) {
      setReadyPdf({ job, file });
      readySheet.open();
    }
  }

  function recordUsedLabels({ job }: ReadyPdf) {
    const { layout, labels } = job.plan;
    const position = getNextFreePosition(
      layout,
      labels.length,
      job.startPosition,
    );
    changeSettings({
      nextFreePositions: {
        ...nextFreePositions,
        [layout.labelCount]: position,
      },
    });
    readySheet.close();
    showToast(
      position === 1
        ? 'Next time starts on a new sheet'
        : `Next time starts at label ${position}`,
    );
  }

  return {
    task,
    startPosition,
    readyPdf,
    selectStart,
    generatePdf,
    recordUsedLabels,
    readySheet,
  };
}
