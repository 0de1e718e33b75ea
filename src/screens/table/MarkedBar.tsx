import { BottomBar, Button, IconButton, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatNumber } from '../../domain/locale';
import { useViewState } from '../../hooks/useViewState';
import { createThemedStyles } from '../../theme';

interface MarkedBarProps {
  listId: string;
  markedCount: number;
  /** False above the bottom bar. */
  hasSafeArea: boolean;
  onUnmarkAll(): void;
}

/** The size of the working set, with the ways to show it alone and to clear it. */
export function MarkedBar({
  listId,
  markedCount,
  hasSafeArea,
  onUnmarkAll,
}: MarkedBarProps) {
  const styles = useStyles();
  const locale = useLocale();
  const [{ markedOnly }, changeView] = useViewState(listId);
  return (
    <BottomBar
      hasSafeArea={hasSafeArea}
      style={[styles.bar, !hasSafeArea && styles.stacked]}
    >
      <Text weight="semibold" aria-live="polite" style={styles.count}>
        {`${formatNumber(markedCount, locale)} marked`}
      </Text>
      <Button
        variant="tinted"
        size="small"
        icon={markedOnly ? 'format-list-bulleted' : 'checkbox-marked-outline'}
        label={markedOnly ? 'Show all' : 'Show marked'}
        onPress={() => changeView({ markedOnly: !markedOnly })}
        style={styles.button}
      />
      <IconButton icon="close" label="Unmark all" onPress={onUnmarkAll} />
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { paddingRight: spacing.sm },
  stacked: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  count: { flexGrow: 1 },
  button: { flexShrink: 1 },
}));
