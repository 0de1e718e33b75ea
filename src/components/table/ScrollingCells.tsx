import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '../../domain/contact';
import type { Field } from '../../domain/field';
import { CellContent } from './CellContent';
import { useCellStyles } from './cellStyles';
import { getCellValues } from './cellValues';
import { LeadingCellContent } from './LeadingCellContent';
import { useRowEnvironment } from './RowContext';
import { getFieldWords } from './rowSearch';
import { CELL_PADDING } from './tableGeometry';
import { ValueText } from './ValueText';

/** A cell of these types with at most one value is a single Text, which a recycled row updates without mounting a view. */
const PLAIN_TEXT_TYPES: Field['type'][] = [
  'text',
  'multiline',
  'notes',
  'number',
  'date',
  'datetime',
];

interface ScrollingCellsProps {
  contact: Contact;
}

/** The cells of a row after the first column. */
export const ScrollingCells = memo(function ScrollingCellsComponent({
  contact,
}: ScrollingCellsProps) {
  const cellStyles = useCellStyles();
  const { scrollingColumns, format, search } = useRowEnvironment();
  return scrollingColumns.map(({ field, left, width }) => {
    const values = PLAIN_TEXT_TYPES.includes(field.type)
      ? getCellValues(field, contact, format)
      : null;
    if (values !== null && values.length <= 1) {
      return (
        <ValueText
          key={field.key}
          role="cell"
          field={field}
          value={values[0] ?? ''}
          words={getFieldWords(search, field)}
          style={[styles.textCell, { left, width }]}
        />
      );
    }
    const Content = field.type === 'name' ? LeadingCellContent : CellContent;
    return (
      <View
        key={field.key}
        role="cell"
        style={[cellStyles.cell, styles.cell, { left, width }]}
      >
        <Content
          field={field}
          width={width}
          contact={contact}
          format={format}
          search={search}
        />
      </View>
    );
  });
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, bottom: 0 },
  textCell: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: CELL_PADDING,
  },
});
