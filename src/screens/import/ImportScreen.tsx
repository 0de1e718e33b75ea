import { usePreventRemove } from '@react-navigation/native';
import { useCallback } from 'react';
import { EmptyState, ProgressPanel } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatCount, formatNumber } from '../../domain/locale';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { SCHEMA_RECORD_TYPES } from '../../hooks/useListSchema';
import type { ScreenProps } from '../../navigation/routes';
import { getListSchema } from '../../repositories/ListRepository';
import { ArchiveSummaryView } from './ArchiveSummaryView';
import { FilePreviewView } from './FilePreviewView';
import { ImportFrame } from './ImportFrame';
import { SourcesView } from './SourcesView';
import { SummaryView } from './SummaryView';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>) {
  const { listId } = route.params;
  const locale = useLocale();
  const flow = useImportFlow(listId);
  const { step, task, description } = flow;
  const schema = useDatabaseQuery(
    useCallback(
      async sql => (listId ? getListSchema(sql, listId) : null),
      [listId],
    ),
    SCHEMA_RECORD_TYPES,
  ).data;
  const subtitle = listId
    ? schema
      ? `Into ${schema.list.name}`
      : ' '
    : 'Into a new list';
  const showList = (id: string) => navigation.popTo('Table', { listId: id });

  // Going back stops the work and stays, so that the user sees what was imported.
  usePreventRemove(task.progress !== null, task.cancel);

  if (task.isSlow) {
    const { title, recordCount } = description;
    const completedCount = Math.round(
      (task.progress ?? 0) * (recordCount ?? 0),
    );
    return (
      <ImportFrame subtitle={subtitle}>
        <ProgressPanel
          title={title}
          progress={task.progress || null}
          detail={
            recordCount
              ? `${formatNumber(completedCount, locale)} of ${formatNumber(
                  recordCount,
                  locale,
                )}`
              : undefined
          }
          onCancel={task.cancel}
        />
      </ImportFrame>
    );
  }

  switch (step.name) {
    case 'sources':
      return (
        <ImportFrame subtitle={subtitle} onBack={navigation.goBack}>
          <SourcesView flow={flow} />
        </ImportFrame>
      );
    case 'preview':
      return (
        <FilePreviewView
          flow={flow}
          step={step}
          subtitle={subtitle}
          schema={schema ?? null}
        />
      );
    case 'summary':
      return (
        <SummaryView
          flow={flow}
          step={step}
          subtitle={subtitle}
          onClose={navigation.goBack}
          onShowList={showList}
        />
      );
    case 'denied':
      return (
        <ImportFrame subtitle={subtitle} body="plain" onBack={flow.showSources}>
          <EmptyState
            icon="account-lock-outline"
            title="Kithbook can’t see your contacts"
            message="To import them all, allow access to Contacts in your device’s settings. Picking people needs no permission."
            action={{ label: 'Open settings', onPress: flow.openSettings }}
            actionVariant="primary"
            secondaryAction={{
              label: 'Pick people instead',
              onPress: flow.pickPeople,
            }}
          />
        </ImportFrame>
      );
    case 'refused':
      return (
        <ImportFrame
          subtitle={step.fileName}
          body="plain"
          onBack={flow.showSources}
        >
          <EmptyState
            tone="danger"
            icon="file-alert-outline"
            title="This file can’t be imported"
            message={step.message}
            action={{ label: 'Choose another file', onPress: flow.chooseFile }}
            actionVariant="primary"
          />
        </ImportFrame>
      );
    case 'archiveSummary':
      return (
        <ArchiveSummaryView
          flow={flow}
          step={step}
          onClose={navigation.goBack}
          onShowList={showList}
        />
      );
    case 'undone': {
      const { removedCount, editedCount } = step.result;
      const keptText =
        editedCount > 0
          ? ` Kept ${formatCount(
              editedCount,
              locale,
              'contact',
            )} that you edited since.`
          : '';
      return (
        <ImportFrame
          subtitle={subtitle}
          body="plain"
          onBack={navigation.goBack}
        >
          <EmptyState
            icon="undo-variant"
            title="Import undone"
            message={`Removed ${formatCount(
              removedCount,
              locale,
              'contact',
            )}.${keptText}`}
            action={{ label: 'Start again', onPress: flow.showSources }}
            actionVariant="primary"
            secondaryAction={{ label: 'Done', onPress: navigation.goBack }}
          />
        </ImportFrame>
      );
    }
  }
}
