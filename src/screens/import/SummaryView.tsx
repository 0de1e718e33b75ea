import groupBy from 'lodash/groupBy';
import lowerFirst from 'lodash/lowerFirst';
import { Banner, Button, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { describeError } from '../../domain/errors';
import { formatCount } from '../../domain/locale';
import { CancelledError } from '../../domain/progress';
import {
  PROBLEM_MESSAGES,
  RecordReference,
  ReportedValue,
  SKIP_MESSAGES,
} from '../../usecases/import/ImportSummary';
import { ImportFrame } from './ImportFrame';
import type { SummaryStep } from './ImportStep';
import { ReportSection } from './ReportSection';
import { SummaryActions } from './SummaryActions';
import { SummaryTotals } from './SummaryTotals';
import type { ImportFlow } from './useImportFlow';

interface SummaryViewProps {
  flow: ImportFlow;
  step: SummaryStep;
  subtitle: string;
  onClose(): void;
  onShowList(listId: string): void;
}

function describeRecord({ name, location }: RecordReference) {
  const value = location ? (
    <Text variant="bodySmall" color="muted" isTabular>
      {location.replace(' ', '\u00a0')}
    </Text>
  ) : undefined;
  return { title: name || 'Unnamed', value };
}

function describeValue(reportedValue: ReportedValue) {
  const { label, text, problem } = reportedValue;
  const subtitle = `${text ? `${label}: ${text}` : label}\n${
    PROBLEM_MESSAGES[problem]
  }`;
  return { ...describeRecord(reportedValue), subtitle };
}

export function SummaryView({
  flow,
  step,
  subtitle,
  onClose,
  onShowList,
}: SummaryViewProps) {
  const locale = useLocale();
  const { summary, sourceName, restriction } = step;
  const {
    listId,
    addedCount,
    unreadCount,
    stopError,
    reportedValues,
    detailContactCount,
  } = summary;
  const unreadText = `${formatCount(
    unreadCount,
    locale,
    'record was',
    'records were',
  )} skipped`;
  const footer =
    listId !== null && addedCount > 0 ? (
      <SummaryActions
        isUndoing={flow.task.progress !== null}
        onUndo={() => flow.undo(step)}
        onShowList={() => onShowList(listId)}
      />
    ) : (
      <Button
        size="large"
        label="Import something else"
        onPress={flow.showSources}
      />
    );

  return (
    <ImportFrame subtitle={subtitle} onBack={onClose} footer={footer}>
      <SummaryTotals
        addedCount={addedCount}
        recordCount={summary.recordCount}
        isStopped={stopError !== null}
        sourceName={sourceName}
      />
      {stopError instanceof CancelledError && (
        <Banner message={`${unreadText} because you cancelled.`} />
      )}
      {stopError && !(stopError instanceof CancelledError) && (
        <Banner
          tone="danger"
          title={unreadText}
          message={describeError(stopError)}
        />
      )}
      {restriction === 'limitedAccess' && (
        <Banner
          message="You share only some of your contacts with Kithbook. Share more in settings, then import again."
          action={{ label: 'Open settings', onPress: flow.openSettings }}
        />
      )}
      {restriction === 'restrictedPicker' && (
        <Banner
          message="This version of Android shared only a name and one phone number. Allow full access to get every detail."
          action={{ label: 'Import all', onPress: flow.importAllContacts }}
        />
      )}
      {summary.hasUndecodableText && addedCount > 0 && (
        <Banner
          tone="warning"
          message="Some characters couldn’t be read. To fix them, undo the import and choose another encoding."
        />
      )}
      {Object.values(groupBy(summary.skippedRecords, 'reason')).map(records => (
        <ReportSection
          key={records[0].reason}
          title={`Skipped: ${lowerFirst(SKIP_MESSAGES[records[0].reason])}`}
          items={records}
          describeItem={describeRecord}
        />
      ))}
      <ReportSection
        title="Kept in the notes"
        items={reportedValues.filter(value => value.text !== '')}
        describeItem={describeValue}
      />
      <ReportSection
        title="Left out"
        items={reportedValues.filter(value => value.text === '')}
        describeItem={describeValue}
      />
      {detailContactCount > 0 && (
        <Banner
          tone="neutral"
          icon="text"
          message={`Details without a field of their own, such as nicknames, are in the notes of ${formatCount(
            detailContactCount,
            locale,
            'contact',
          )}.`}
        />
      )}
    </ImportFrame>
  );
}
