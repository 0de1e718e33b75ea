import { Banner, Button, Row, Section, SelectRow } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { ListSchema } from '../../domain/list';
import { formatCount } from '../../domain/locale';
import { createRowReader } from '../../formats/csv/createRowReader';
import { DEFAULT_ENCODING, ENCODINGS } from '../../formats/text/encodings';
import { UNDECODABLE_MESSAGE } from '../../usecases/import/ImportSummary';
import { IconTile } from '../../components/IconTile';
import { ImportFrame } from './ImportFrame';
import type { ImportSettings, PreviewStep } from './ImportStep';
import { MappingSections } from './MappingSections';
import { SampleContacts } from './SampleContacts';
import type { ImportFlow } from './useImportFlow';

const ENCODING_OPTIONS = ENCODINGS.map(({ name, label }) => ({
  value: name,
  label,
}));
const NAME_TARGETS = ['givenName', 'familyName', 'fullName', 'company'];

interface FilePreviewViewProps {
  flow: ImportFlow;
  step: PreviewStep;
  subtitle: string;
  /** Null when the import creates a list. */
  schema: ListSchema | null;
}

export function FilePreviewView({
  flow,
  step,
  subtitle,
  schema,
}: FilePreviewViewProps) {
  const locale = useLocale();
  const { preview, settings, refusal } = step;
  const isReadable = preview.format !== 'undecodable';
  const hasUndecodableText = !isReadable || preview.hasUndecodableText;
  const isCsv = preview.format === 'csv';
  const lacksName =
    isCsv &&
    !settings.mappings.some(
      ({ target }, index) =>
        NAME_TARGETS.includes(target) &&
        preview.columns[index].samples.length > 0,
    );
  const countText = isReadable
    ? formatCount(preview.recordCount, locale, isCsv ? 'row' : 'card')
    : '';
  const problem = lacksName
    ? 'Choose the column that holds the name or the company.'
    : refusal;

  function changeSettings(changes: Partial<ImportSettings>) {
    flow.setStep({
      ...step,
      settings: { ...settings, ...changes },
      refusal: undefined,
    });
  }

  return (
    <ImportFrame
      title={isCsv ? 'Match columns' : 'Import'}
      subtitle={subtitle}
      onBack={flow.showSources}
      toolbar={
        problem ? (
          <Banner tone={lacksName ? 'warning' : 'danger'} message={problem} />
        ) : undefined
      }
      footer={
        <Button
          size="large"
          icon="tray-arrow-down"
          label={`Import ${countText}`.trim()}
          isDisabled={!isReadable || lacksName}
          isLoading={flow.task.progress !== null}
          onPress={() => flow.importFile(step)}
        />
      }
    >
      {hasUndecodableText && (
        <Banner tone="warning" message={UNDECODABLE_MESSAGE} />
      )}
      <Section>
        <Row
          variant="prominent"
          leading={
            <IconTile
              icon={
                isCsv ? 'file-table-outline' : 'card-account-details-outline'
              }
            />
          }
          title={preview.file.name}
          subtitle={
            isReadable
              ? `${isCsv ? 'CSV' : 'vCard'} · ${countText}`
              : 'Not readable in this encoding'
          }
        />
        {(hasUndecodableText || preview.encoding !== DEFAULT_ENCODING) && (
          <SelectRow
            title="Encoding"
            options={ENCODING_OPTIONS}
            value={preview.encoding}
            onChange={encoding => flow.changeEncoding(step, encoding)}
          />
        )}
        {schema && isReadable && (
          <Row
            control="switch"
            title="Skip identical contacts"
            subtitle="Those that this list has with the same details"
            isChecked={settings.shouldSkipIdentical}
            onPress={() =>
              changeSettings({
                shouldSkipIdentical: !settings.shouldSkipIdentical,
              })
            }
          />
        )}
      </Section>
      {isCsv && (
        <MappingSections
          columns={preview.columns}
          fields={schema?.customFields ?? []}
          settings={settings}
          onChange={changeSettings}
        />
      )}
      {isReadable && (
        <SampleContacts
          recordCount={preview.recordCount}
          contacts={
            isCsv
              ? preview.sampleRows.map(
                  createRowReader(preview.columns, settings.mappings),
                )
              : preview.sampleContacts
          }
        />
      )}
    </ImportFrame>
  );
}
