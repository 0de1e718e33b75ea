import { Banner, Row, Section } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatCount, formatNumber } from '../../domain/locale';
import { ImportFrame } from './ImportFrame';
import type { ArchiveSummaryStep } from './ImportStep';
import { SummaryActions } from './SummaryActions';
import { SummaryTotals } from './SummaryTotals';
import type { ImportFlow } from './useImportFlow';

const CONTENT_ROWS = [
  { key: 'fieldCount', title: 'Custom fields', icon: 'form-textbox' },
  { key: 'groupCount', title: 'Groups', icon: 'account-multiple-outline' },
  {
    key: 'savedSearchCount',
    title: 'Saved searches',
    icon: 'bookmark-outline',
  },
  { key: 'photoCount', title: 'Photos', icon: 'image-outline' },
  {
    key: 'deletedContactCount',
    title: 'Recently deleted',
    icon: 'trash-can-outline',
  },
] as const;

interface ArchiveSummaryViewProps {
  flow: ImportFlow;
  step: ArchiveSummaryStep;
  onClose(): void;
  onShowList(listId: string): void;
}

export function ArchiveSummaryView({
  flow,
  step,
  onClose,
  onShowList,
}: ArchiveSummaryViewProps) {
  const locale = useLocale();
  const { result, sourceName } = step;
  return (
    <ImportFrame
      subtitle="Into a new list"
      onBack={onClose}
      footer={
        <SummaryActions
          isUndoing={flow.task.progress !== null}
          onUndo={() => flow.undoArchive(step)}
          onShowList={() => onShowList(result.listId)}
        />
      }
    >
      <SummaryTotals
        addedCount={result.contactCount}
        recordCount={result.contactCount}
        sourceName={sourceName}
      />
      {result.missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(
            result.missingPhotoCount,
            locale,
            'photo',
          )} hadn’t downloaded when this archive was made.`}
        />
      )}
      <Section title={`In the new list “${result.listName}”`}>
        {CONTENT_ROWS.map(({ key, title, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={title}
            value={formatNumber(result[key], locale)}
          />
        ))}
      </Section>
    </ImportFrame>
  );
}
