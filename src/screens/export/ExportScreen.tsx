import { ReactNode, useState } from 'react';
import { QueryContent } from '../../components/QueryContent';
import { Button, ErrorState, ProgressPanel, Screen } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { TaskControl } from '../../domain/progress';
import { useWidthClass } from '../../hooks/useWidthClass';
import type { ScreenProps } from '../../navigation/routes';
import type { Services } from '../../services/Services';
import { exportArchive } from '../../usecases/archive/ExportArchiveUseCase';
import { exportCsv } from '../../usecases/export/ExportCsvUseCase';
import type { ExportResult } from '../../usecases/export/exportFiles';
import { exportVcard } from '../../usecases/export/ExportVcardUseCase';
import { ExportForm, ExportOptions } from './ExportForm';
import { EXPORT_FORMATS } from './exportFormats';
import { ExportResultView } from './ExportResultView';
import { ExportData, useExportData } from './useExportData';
import { useExportFlow } from './useExportFlow';

function createFile(
  services: Services,
  { schema, currentView, visibleFields }: ExportData,
  { format, csvColumns }: ExportOptions,
  control: TaskControl,
): Promise<ExportResult> {
  const source = { schema, contactIds: currentView.contactIds };
  switch (format) {
    case 'vcard':
      return exportVcard(services, source, control);
    case 'csv': {
      const fields = csvColumns === 'visible' ? visibleFields : null;
      return exportCsv(services, source, fields, control);
    }
    case 'archive':
      return exportArchive(services, schema.list.id, control);
  }
}

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>) {
  const { listId, format = 'vcard', widthClass } = route.params;
  const services = useServices();
  const [initialWidthClass] = useState(useWidthClass());
  const query = useExportData(listId, widthClass ?? initialWidthClass);
  const { task, outcome, ...flow } = useExportFlow();
  const [options, setOptions] = useState<ExportOptions>({
    format,
    csvColumns: 'all',
  });
  const { data } = query;
  const startExport = () =>
    data &&
    flow.startExport(control => createFile(services, data, options, control));

  let content: ReactNode;
  let footer: ReactNode;
  if (outcome?.status === 'failed') {
    content = (
      <ErrorState
        title="Couldn’t export"
        error={outcome.error}
        onRetry={startExport}
        secondaryAction={{ label: 'Change format', onPress: flow.clearOutcome }}
      />
    );
  } else if (outcome) {
    const isShared = outcome.status === 'shared';
    const shareFile = () => flow.shareResult(outcome.result);
    content = <ExportResultView result={outcome.result} isShared={isShared} />;
    footer = isShared ? (
      <>
        <Button size="large" label="Done" onPress={navigation.goBack} />
        <Button variant="plain" label="Share again" onPress={shareFile} />
      </>
    ) : (
      <>
        <Button size="large" label="Share or save" onPress={shareFile} />
        <Button
          variant="plain"
          label="Change format"
          onPress={flow.clearOutcome}
        />
      </>
    );
  } else if (task.isSlow) {
    const progress = task.progress ?? 0;
    content = (
      <ProgressPanel
        title="Preparing your file"
        detail={`${Math.floor(progress * 100)}%`}
        progress={progress}
        onCancel={task.cancel}
      />
    );
  } else {
    content = (
      <QueryContent query={query}>
        {loadedData => (
          <ExportForm
            data={loadedData}
            options={options}
            onChange={setOptions}
          />
        )}
      </QueryContent>
    );
    footer = data && (
      <Button
        size="large"
        icon="tray-arrow-up"
        label={EXPORT_FORMATS[options.format].actionLabel}
        isLoading={task.progress !== null}
        isDisabled={
          options.format !== 'archive' &&
          data.currentView.contactIds.length === 0
        }
        onPress={startExport}
      />
    );
  }

  return (
    <Screen
      title="Export"
      subtitle={data?.schema.list.name}
      dialogSize="medium"
      onBack={navigation.goBack}
      footer={footer}
    >
      {content}
    </Screen>
  );
}
