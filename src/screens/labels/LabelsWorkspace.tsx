import { useWindowDimensions } from 'react-native';
import { TaskDialog } from '../../components/TaskDialog';
import { Button, EmptyState, ErrorState, Screen } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { ListSchema } from '../../domain/list';
import { formatCount } from '../../domain/locale';
import type { LabelSettings } from '../../formats/labels/labelSettings';
import { useViewState } from '../../hooks/useViewState';
import { useWidthClass } from '../../hooks/useWidthClass';
import { describeLabelCount } from './describeLabels';
import { LabelsFrame } from './LabelsFrame';
import { LayoutPicker } from './LayoutPicker';
import { OptionSections } from './OptionSections';
import { PreviewPane } from './PreviewPane';
import { ProblemSection } from './ProblemSection';
import { ReadySheet } from './ReadySheet';
import { useLabelOutput } from './useLabelOutput';
import { useLabelPlan } from './useLabelPlan';
import { useLabelSettings } from './useLabelSettings';

interface LabelsWorkspaceProps {
  schema: ListSchema;
  contactIds: string[];
  storedSettings: LabelSettings;
  onBack(): void;
}

export function LabelsWorkspace({
  schema,
  contactIds,
  storedSettings,
  onBack,
}: LabelsWorkspaceProps) {
  const locale = useLocale();
  const windowSize = useWindowDimensions();
  const isWide =
    useWidthClass() !== 'phone' && windowSize.width > windowSize.height;
  const [{ groupId }] = useViewState(schema.list.id);
  const { name } =
    schema.groups.find(({ id }) => id === groupId) ?? schema.list;
  const [settings, changeSettings] = useLabelSettings(storedSettings);
  const { format } = settings;
  const { plan, isFinal, draftProgress, error, retry } = useLabelPlan(
    schema,
    contactIds,
    format,
  );
  const output = useLabelOutput(name, settings, changeSettings);
  const { startPosition, selectStart, readyPdf } = output;
  const completePlan = draftProgress === undefined ? plan : undefined;
  const contactCount = formatCount(contactIds.length, locale, 'contact');
  const header = { title: 'Labels', subtitle: name, onBack };

  if (error) {
    return (
      <Screen {...header}>
        <ErrorState
          title="Couldn’t prepare the labels"
          error={error}
          onRetry={retry}
        />
      </Screen>
    );
  }
  if (completePlan?.labels.length === 0) {
    const hasContacts = contactIds.length > 0;
    return (
      <Screen {...header} maxWidth={620}>
        <EmptyState
          icon="label-outline"
          title={hasContacts ? 'No addresses to print' : 'No contacts showing'}
          message={
            hasContacts
              ? 'None of the contacts showing has a postal address. Add one to make a label.'
              : 'Labels are made for the contacts showing in the table. Change the filters or add a contact.'
          }
          action={{ label: 'Back to contacts', onPress: onBack }}
        />
        <ProblemSection listId={schema.list.id} plan={completePlan} />
      </Screen>
    );
  }

  const summary = completePlan
    ? describeLabelCount(completePlan, startPosition, locale)
    : `checking ${contactCount}…`;
  return (
    <>
      <LabelsFrame
        header={{ ...header, subtitle: `${name} · ${summary}` }}
        isWide={isWide}
        layoutPicker={
          <LayoutPicker
            value={format.labelsPerSheet}
            onChange={labelsPerSheet =>
              changeSettings({ format: { ...format, labelsPerSheet } })
            }
          />
        }
        renderPreview={height => (
          <PreviewPane
            plan={plan}
            draftProgress={draftProgress}
            startPosition={Math.min(
              startPosition,
              plan?.layout.labelCount ?? Infinity,
            )}
            onSelectStart={selectStart}
            height={height}
          />
        )}
        options={
          <>
            {completePlan && (
              <ProblemSection listId={schema.list.id} plan={completePlan} />
            )}
            <OptionSections
              fields={schema.customFields}
              plan={plan}
              settings={settings}
              startPosition={startPosition}
              isExpanded={isWide}
              onChangeSettings={changeSettings}
              onSelectStart={selectStart}
            />
          </>
        }
        mainAction={
          <Button
            icon="file-pdf-box"
            label="Generate PDF"
            isDisabled={!isFinal}
            isLoading={output.task.progress !== null}
            onPress={() => plan && output.generatePdf(plan)}
          />
        }
      />
      <TaskDialog task={output.task} title="Making the PDF" />
      {readyPdf && (
        <ReadySheet
          key={readyPdf.file.path}
          pdf={readyPdf}
          visible={output.readySheet.visible}
          onUsed={() => output.recordUsedLabels(readyPdf)}
          onClose={output.readySheet.close}
        />
      )}
    </>
  );
}
