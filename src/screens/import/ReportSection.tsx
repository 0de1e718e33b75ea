import { useState } from 'react';
import { Row, RowProps, Section } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatNumber } from '../../domain/locale';

const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 100;

interface ReportSectionProps<Item> {
  title: string;
  footer?: string;
  items: Item[];
  describeItem(item: Item): Pick<RowProps, 'title' | 'subtitle' | 'value'>;
}

/** A counted list of the summary, which shows its first items and more on request. */
export function ReportSection<Item>({
  title,
  footer,
  items,
  describeItem,
}: ReportSectionProps<Item>) {
  const locale = useLocale();
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = items.length - shownCount;
  if (items.length === 0) {
    return null;
  }
  return (
    <Section
      title={`${title} · ${formatNumber(items.length, locale)}`}
      footer={footer}
    >
      {items.slice(0, shownCount).map((item, index) => (
        <Row key={index} {...describeItem(item)} />
      ))}
      {hiddenCount > 0 && (
        <Row
          variant="action"
          title={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
