import { useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ListSchema } from '../../domain/list';
import type { LabelPlan } from '../../formats/labels/LabelPlanner';
import type { LabelFormat } from '../../formats/labels/labelSettings';
import type { PrintFont } from '../../formats/labels/PrintFont';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  DRAFT_CONTACT_COUNT,
  loadPrintFont,
  planLabels,
} from '../../usecases/labels/PlanLabelsUseCase';

/** A view of this many contacts first shows a draft, so the first sheet appears at once. */
const MIN_COUNT_FOR_DRAFT = 1000;
/** Progress renders in this many steps. */
const PROGRESS_STEP_COUNT = 20;

export interface LabelPlanResult {
  /** Until `isFinal`, a draft or the previous plan. */
  plan?: LabelPlan;
  /** Whether `plan` covers all contacts with the current format. Only then may it be printed. */
  isFinal: boolean;
  /** 0 to 1 while `plan` is a draft. */
  draftProgress?: number;
  error?: unknown;
  retry(): void;
}

type PlanState = Omit<LabelPlanResult, 'isFinal' | 'retry'> & {
  finishedRequest?: object;
};

/** Returns a new object on each run, which `useDatabaseQuery` repeats after each change to a contact. */
async function createRevisionToken(): Promise<object> {
  return {};
}

/** Plans the labels, and plans them again when an argument or a contact changes. */
export function useLabelPlan(
  schema: ListSchema,
  contactIds: string[],
  format: LabelFormat,
): LabelPlanResult {
  const services = useServices();
  const { data: revision, retry } = useDatabaseQuery(createRevisionToken, [
    'contact',
    'contact_method',
  ]);
  const request = useMemo(
    () => revision && { source: { schema, contactIds }, format },
    [revision, schema, contactIds, format],
  );
  const fontRef = useRef<PrintFont>(null);
  const [state, setState] = useState<PlanState>({});

  useEffect(() => {
    if (!request) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const publish = (nextState: PlanState) =>
      signal.aborted || setState(nextState);

    const computePlan = async () => {
      const { source } = request;
      const font = (fontRef.current ??= await loadPrintFont(services));
      let onProgress: ((fraction: number) => void) | undefined;
      if (source.contactIds.length >= MIN_COUNT_FOR_DRAFT) {
        const draftIds = source.contactIds.slice(0, DRAFT_CONTACT_COUNT);
        const draft = await planLabels(
          services,
          font,
          { ...source, contactIds: draftIds },
          request.format,
        );
        let publishedStep = -1;
        onProgress = fraction => {
          const step = Math.floor(fraction * PROGRESS_STEP_COUNT);
          if (step !== publishedStep) {
            publishedStep = step;
            publish({ plan: draft, draftProgress: fraction });
          }
        };
      }
      const control = { signal, onProgress };
      return planLabels(services, font, source, request.format, control);
    };

    computePlan().then(
      plan => publish({ plan, finishedRequest: request }),
      error => publish({ error }),
    );
    return () => controller.abort();
  }, [services, request]);

  const isFinal = request !== undefined && state.finishedRequest === request;
  return { ...state, isFinal, retry };
}
