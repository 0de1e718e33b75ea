import { useState } from 'react';
import { View } from 'react-native';
import type { Field } from '../../domain/field';
import { LIMITS } from '../../domain/limits';
import type { SortLevel } from '../../domain/view';
import { createThemedStyles } from '../../theme';
import { useCellStyles } from './cellStyles';
import { HeaderLabel } from './HeaderLabel';
import { LeadingCellContent } from './LeadingCellContent';
import { useRowEnvironment } from './RowContext';

/** Absorbs the rounding of text widths, which would otherwise truncate the widest cell. */
const ROUNDING_MARGIN = 4;

interface ColumnMeasurerProps {
  field: Field;
  sortLevels: SortLevel[];
  onMeasure(width: number): void;
}

/** Renders a column's header and nearby cells invisibly, and reports the width of the widest. */
export function ColumnMeasurer({
  field,
  sortLevels,
  onMeasure,
}: ColumnMeasurerProps) {
  const styles = useStyles();
  const cellStyles = useCellStyles();
  const { rowCache, firstColumn, format, search } = useRowEnvironment();
  const [contacts] = useState(() => rowCache.getNearbyContacts());
  const cellStyle = [
    cellStyles.cell,
    field.key === firstColumn.field.key && cellStyles.firstCell,
  ];
  const width = LIMITS.maxColumnWidth;
  return (
    <View aria-hidden style={styles.frame}>
      <View
        onLayout={event =>
          onMeasure(event.nativeEvent.layout.width + ROUNDING_MARGIN)
        }
        style={styles.column}
      >
        <View style={cellStyle}>
          <HeaderLabel field={field} width={width} sortLevels={sortLevels} />
        </View>
        {contacts.map(contact => (
          <View key={contact.id} style={cellStyle}>
            <LeadingCellContent
              field={field}
              width={width}
              contact={contact}
              format={format}
              search={search}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  frame: {
    position: 'absolute',
    width: LIMITS.maxColumnWidth,
    alignItems: 'flex-start',
    opacity: 0,
    pointerEvents: 'none',
  },
  column: { maxWidth: LIMITS.maxColumnWidth, alignItems: 'flex-start' },
}));
