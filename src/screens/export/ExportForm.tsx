import { Banner, Section } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatCount } from '../../domain/locale';
import { hasFilters } from '../../domain/view';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useViewState } from '../../hooks/useViewState';
import { clearFilters } from '../../store/viewSlice';
import type { ExportFormat } from '../../usecases/export/exportFiles';
import { describeNoMatch } from '../table/describeNoMatch';
import { ContentsSection } from './ContentsSection';
import { CsvColumns, CsvColumnsSection } from './CsvColumnsSection';
import { describeListScope, describeViewScope } from './describeScope';
import { FormatCards } from './FormatCards';
import { ScopeSummary } from './ScopeSummary';
import type { ExportData } from './useExportData';

const NO_CONTACT_IDS: string[] = [];

export interface ExportOptions {
  format: ExportFormat;
  csvColumns: CsvColumns;
}

interface ExportFormProps {
  data: ExportData;
  options: ExportOptions;
  onChange(options: ExportOptions): void;
}

export function ExportForm({ data, options, onChange }: ExportFormProps) {
  const { schema, currentView, counts } = data;
  const { format } = options;
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const [view] = useViewState(schema.list.id);
  const isArchive = format === 'archive';
  const isEmpty = !isArchive && currentView.contactIds.length === 0;
  const { photoCount, missingPhotoCount } = isArchive
    ? data.listPhotos
    : data.viewPhotos;
  const scope = isArchive
    ? describeListScope(schema, counts.contactCount, locale)
    : describeViewScope(schema, view, currentView, locale);
  const emptyScope = {
    title: 'No contacts to export',
    detail: describeNoMatch(schema, view),
  };

  return (
    <>
      <ScopeSummary
        {...(isEmpty ? emptyScope : scope)}
        listName={schema.list.name}
        contactIds={isArchive ? NO_CONTACT_IDS : currentView.contactIds}
      />
      <Section title="Format" isPlain>
        <FormatCards
          value={format}
          onChange={value => onChange({ ...options, format: value })}
        />
      </Section>
      {isEmpty && (
        <Banner
          message="vCard and CSV export the contacts that the table shows. An archive covers the whole list."
          action={
            hasFilters(view)
              ? {
                  label: 'Clear filters',
                  onPress: () => dispatch(clearFilters(schema.list.id)),
                }
              : undefined
          }
        />
      )}
      {format !== 'csv' && missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(
            missingPhotoCount,
            locale,
            'photo hasn’t',
            'photos haven’t',
          )} downloaded yet`}
          message="Sync first, or export now with only the photos on this device."
        />
      )}
      {format === 'csv' && !isEmpty && (
        <CsvColumnsSection
          value={options.csvColumns}
          visibleFields={data.visibleFields}
          onChange={csvColumns => onChange({ ...options, csvColumns })}
        />
      )}
      {format !== 'csv' && !isEmpty && (
        <ContentsSection
          format={format}
          schema={schema}
          photoCount={photoCount}
          deletedCount={counts.deletedCount}
        />
      )}
    </>
  );
}
