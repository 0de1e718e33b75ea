// Usage: npm run --silent labels:render -- FILE [--layout 30] [--start 1] --output OUT.pdf
import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import mapValues from 'lodash/mapValues';
import {
  countSheets,
  LABELS_PER_SHEET,
} from '../../src/formats/labels/sheetLayouts';
import { createTestServices } from '../testing/createTestServices';
import { importDiskFile } from '../testing/importFile';
import {
  planListLabels,
  renderLabelPdf,
} from '../testing/labels/renderLabelPdf';
import { TestList } from '../testing/TestList';

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      layout: { type: 'string', default: '30' },
      start: { type: 'string', default: '1' },
      output: { type: 'string' },
    },
  });
  if (positionals.length !== 1 || !values.output) {
    throw new Error(
      'usage: labels:render -- FILE [--layout 30] [--start 1] --output OUT.pdf',
    );
  }
  const labelsPerSheet = LABELS_PER_SHEET.find(
    count => String(count) === values.layout,
  );
  if (!labelsPerSheet) {
    const counts = LABELS_PER_SHEET.join(', ');
    throw new Error(
      `--layout must be one of ${counts}, got "${values.layout}"`,
    );
  }
  const startPosition = Number(values.start);
  if (!/^[1-9]\d*$/.test(values.start) || startPosition > labelsPerSheet) {
    throw new Error(
      `--start must be 1 to ${labelsPerSheet}, got "${values.start}"`,
    );
  }
  // npm runs scripts in the project's root, and INIT_CWD is where it was called.
  const directory = process.env.INIT_CWD ?? '';
  return {
    labelsPerSheet,
    startPosition,
    inputPath: resolve(directory, positionals[0]),
    outputPath: resolve(directory, values.output),
  };
}

async function main(): Promise<void> {
  const { labelsPerSheet, startPosition, inputPath, outputPath } =
    parseOptions();
  const services = await createTestServices();
  const { listId } = await importDiskFile(services, inputPath);
  if (listId === null) {
    throw new Error(`FILE has no contacts: ${inputPath}`);
  }
  const list = new TestList(services, listId);
  const plan = await planListLabels(list, { labelsPerSheet });
  await writeFile(outputPath, await renderLabelPdf(list, plan, startPosition));
  const report = {
    labelCount: plan.labels.length,
    sheetCount: countSheets(plan.layout, plan.labels.length, startPosition),
    ...mapValues(plan.problems, problems => problems.map(({ name }) => name)),
  };
  console.log(JSON.stringify(report, null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
