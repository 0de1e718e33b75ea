import {
  memo,
  useCallback,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';
import { PinnedCells } from './PinnedCells';
import { useRowEnvironment } from './RowContext';
import { RowFrame } from './RowFrame';
import { ScrollingCells } from './ScrollingCells';
import { SkeletonRow } from './SkeletonRow';
import { useIsRowSettled } from './useIsRowSettled';
import type { KeyEvent, RowKeyHandlers } from './useRowKeyboard';

/** A touch that turns into a scroll within this time does not flash the row. */
const PRESS_DELAY_MS = 70;

interface TableRowProps {
  contactId: string;
  /** True while the contact's card is open beside the table. */
  isSelected: boolean;
  isTabStop: boolean;
  shouldTakeFocus: boolean;
  keyHandlers: RowKeyHandlers;
}

/** One contact. It subscribes to its own cache entry, so a change of the contact renders no other row. */
export const TableRow = memo(function TableRowComponent({
  contactId,
  isSelected,
  isTabStop,
  shouldTakeFocus,
  keyHandlers,
}: TableRowProps) {
  const styles = useStyles();
  const { rowCache, rowHeight, pinnedStyle, onOpenContact } =
    useRowEnvironment();
  const contact = useSyncExternalStore(
    useCallback(
      listener => rowCache.subscribeToRow(contactId, listener),
      [rowCache, contactId],
    ),
    () => rowCache.getContact(contactId),
  );
  const isSettled = useIsRowSettled(contactId);
  const [isPressed, setIsPressed] = useState(false);
  const pressProps = useMemo(
    () => ({
      unstable_pressDelay: PRESS_DELAY_MS,
      onPress: () => onOpenContact(contactId),
      onPressIn: () => setIsPressed(true),
      onPressOut: () => setIsPressed(false),
    }),
    [onOpenContact, contactId],
  );
  if (contact === null) {
    return <SkeletonRow height={rowHeight} />;
  }

  const keyProps = {
    onKeyDown: (event: KeyEvent) => keyHandlers.onKeyDown(contactId, event),
    onBlur: () => keyHandlers.onBlur(contactId),
  };
  const fillStyle = [
    isSelected && styles.selected,
    contact.marked && styles.marked,
  ];
  return (
    <RowFrame
      {...pressProps}
      isPressed={isPressed}
      style={[styles.row, fillStyle, { height: rowHeight }]}
    >
      <Animated.View
        {...keyProps}
        style={[styles.pinned, fillStyle, pinnedStyle]}
      >
        <PinnedCells
          contact={contact}
          isTabStop={isTabStop}
          shouldTakeFocus={shouldTakeFocus}
          pressProps={pressProps}
        />
        {isSelected && (
          <View testID="selected-row" style={styles.selectionBar} />
        )}
      </Animated.View>
      <ScrollingCells contact={contact} isSettled={isSettled} />
    </RowFrame>
  );
});

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  selected: { backgroundColor: colors.input },
  marked: { backgroundColor: colors.accentTint },
  pinned: {
    flexDirection: 'row',
    zIndex: 1,
    backgroundColor: colors.background,
  },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
}));
