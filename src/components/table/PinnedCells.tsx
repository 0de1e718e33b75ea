import { memo, useEffect, useRef } from 'react';
import { Pressable, PressableProps, View } from 'react-native';
import { Contact, formatDisplayName } from '../../domain/contact';
import { createThemedStyles } from '../../theme';
import { Checkbox } from '../ui';
import { useCellStyles } from './cellStyles';
import { LeadingCellContent } from './LeadingCellContent';
import { useRowEnvironment } from './RowContext';
import { findHiddenMatch } from './rowSearch';
import { MARK_COLUMN_WIDTH } from './tableGeometry';

interface PinnedCellsProps {
  contact: Contact;
  isTabStop: boolean;
  shouldTakeFocus: boolean;
  /** The row's press handlers, which the first cell offers to the keyboard and to screen readers. */
  pressProps: PressableProps;
}

/** The mark box and the first column of a row. */
export const PinnedCells = memo(function PinnedCellsComponent({
  contact,
  isTabStop,
  shouldTakeFocus,
  pressProps,
}: PinnedCellsProps) {
  const styles = useStyles();
  const cellStyles = useCellStyles();
  const { firstColumn, shownFields, allFields, format, search, onMarkContact } =
    useRowEnvironment();
  const buttonRef = useRef<View>(null);
  useEffect(() => {
    if (shouldTakeFocus) {
      buttonRef.current?.focus();
    }
  }, [shouldTakeFocus, contact.id]);

  const name = formatDisplayName(contact);
  const tabIndex = isTabStop ? 0 : -1;
  const hiddenMatch = findHiddenMatch(
    contact,
    search,
    shownFields,
    allFields,
    format,
  );
  return (
    <>
      <View role="cell" style={styles.markCell}>
        <Checkbox
          label={`Mark ${name}`}
          isChecked={contact.marked}
          tabIndex={tabIndex}
          onChange={isMarked => onMarkContact(contact.id, isMarked)}
        />
      </View>
      <View role="rowheader" style={{ width: firstColumn.width }}>
        <Pressable
          {...pressProps}
          ref={buttonRef}
          role="button"
          aria-label={name}
          accessibilityHint={
            hiddenMatch
              ? `${hiddenMatch.field.label}: ${hiddenMatch.excerpt}`
              : undefined
          }
          tabIndex={tabIndex}
          style={[cellStyles.cell, cellStyles.firstCell, styles.openButton]}
        >
          <LeadingCellContent
            field={firstColumn.field}
            width={firstColumn.width}
            contact={contact}
            format={format}
            search={search}
            hiddenMatch={hiddenMatch}
          />
        </Pressable>
      </View>
    </>
  );
});

const useStyles = createThemedStyles(({ colors, radii }) => ({
  markCell: { width: MARK_COLUMN_WIDTH, justifyContent: 'center' },
  openButton: {
    flex: 1,
    borderRadius: radii.md,
    outlineColor: colors.accent,
    outlineOffset: -2,
  },
}));
