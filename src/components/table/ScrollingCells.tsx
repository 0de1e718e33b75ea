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
import { useScrollingColumns } from './ScrollingColumnsProvider';
import { CELL_PADDING, TableColumn } from './tableGeometry';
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
  /** While false, the cells outside the viewport are left out. */
  isSettled: boolean;
}

/** The cells of a row after the first column. */
export const ScrollingCells = memo(function ScrollingCellsComponent({
  contact,
  isSettled,
}: ScrollingCellsProps) {
  const { visibleColumns, nearbyColumns } = useScrollingColumns();
  return (isSettled ? nearbyColumns : visibleColumns).map(column => (
    <ScrollingCell key={column.field.key} column={column} contact={contact} />
  ));
});

interface ScrollingCellProps {
  column: TableColumn;
  contact: Contact;
}

const ScrollingCell = memo(function ScrollingCellComponent({
  column: { field, left, width },
  contact,
}: ScrollingCellProps) {
  const cellStyles = useCellStyles();
  const { format, search } = useRowEnvironment();
  const values = PLAIN_TEXT_TYPES.includes(field.type)
    ? getCellValues(field, contact, format)
    : null;
  if (values !== null && values.length <= 1) {
    return (
      <ValueText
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
    <View role="cell" style={[cellStyles.cell, styles.cell, { left, width }]}>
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

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 0, bottom: 0 },
  textCell: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: CELL_PADDING,
  },
});
