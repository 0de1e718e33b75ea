import { IconName, Row, Section } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { ListSchema } from '../../domain/list';
import { formatNumber } from '../../domain/locale';

interface ContentsSectionProps {
  format: 'vcard' | 'archive';
  schema: ListSchema;
  photoCount: number;
  deletedCount: number;
}

const FOOTERS = {
  vcard: 'With every phone, e-mail, address, note and group.',
  archive: 'With notes, marks and your column layouts.',
};

/** What a vCard file or an archive holds besides the contacts. */
export function ContentsSection({
  format,
  schema,
  photoCount,
  deletedCount,
}: ContentsSectionProps) {
  const locale = useLocale();
  const { customFields, groups, savedSearches } = schema;
  const rows: [IconName, string, number][] = [
    ['image-outline', 'Photos', photoCount],
    ['form-textbox', 'Custom fields', customFields.length],
  ];
  if (format === 'archive') {
    rows.push(
      ['account-multiple-outline', 'Groups', groups.length],
      ['bookmark-outline', 'Saved searches', savedSearches.length],
      ['delete-outline', 'Recently deleted', deletedCount],
    );
  }
  return (
    <Section title="Included" footer={FOOTERS[format]}>
      {rows.map(([icon, title, count]) => (
        <Row
          key={title}
          icon={icon}
          title={title}
          value={count === 0 ? 'None' : formatNumber(count, locale)}
        />
      ))}
    </Section>
  );
}
