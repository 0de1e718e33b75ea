import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncStatusIndicator } from '../../components/sync/SyncStatusIndicator';
import { BottomBar } from '../../components/ui';
import { createThemedStyles } from '../../theme';
import { MarkedBar } from './MarkedBar';

interface TableFooterProps {
  listId: string;
  markedCount: number;
  /** Without it there is no bottom bar. */
  mainAction: ReactNode;
  onUnmarkAll(): void;
}

/** The marked bar above the bottom bar. It keeps the table clear of the home indicator with neither. */
export function TableFooter({
  mainAction,
  ...markedBarProps
}: TableFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasMarks = markedBarProps.markedCount > 0;
  return (
    <>
      {hasMarks && <MarkedBar {...markedBarProps} hasSafeArea={!mainAction} />}
      {mainAction ? (
        <BottomBar>
          <View style={styles.syncStatus}>
            <SyncStatusIndicator />
          </View>
          {mainAction}
        </BottomBar>
      ) : (
        !hasMarks && <View style={{ height: insets.bottom }} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  syncStatus: { flex: 1, flexDirection: 'row', marginLeft: -spacing.sm },
}));
