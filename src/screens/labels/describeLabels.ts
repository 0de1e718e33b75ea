import { formatCount, formatNumber, Locale } from '../../domain/locale';
import {
  LabelPlan,
  PROBLEM_KINDS,
  ProblemKind,
} from '../../formats/labels/LabelPlanner';
import { countSheets } from '../../formats/labels/sheetLayouts';

const PROBLEM_SUMMARIES: Record<ProblemKind, string> = {
  skipped: 'skipped: no address',
  unprintable: 'with letters that can’t print',
  truncated: 'cut short to fit',
};

/** Returns "211 labels on 8 sheets". */
export function describeLabelCount(
  { labels, layout }: LabelPlan,
  startPosition: number,
  locale: Locale,
): string {
  const sheetCount = countSheets(layout, labels.length, startPosition);
  const sheets = formatCount(sheetCount, locale, 'sheet');
  return `${formatCount(labels.length, locale, 'label')} on ${sheets}`;
}

/** Returns a summary such as "3 skipped: no address" for each kind of problem that `plan` has. */
export function summarizeProblems({ problems }: LabelPlan, locale: Locale) {
  return PROBLEM_KINDS.filter(kind => problems[kind].length > 0).map(kind => {
    const count = formatNumber(problems[kind].length, locale);
    return { kind, summary: `${count} ${PROBLEM_SUMMARIES[kind]}` };
  });
}
