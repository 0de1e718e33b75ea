import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Skeleton } from '../ui';
import { MARK_COLUMN_WIDTH } from './tableGeometry';

const CELL_WIDTHS = [48, 110, 70, 120, 90, 140];

interface SkeletonRowProps {
  height: number;
}

/** Stands for a row whose contact is loading. */
export function SkeletonRow({ height }: SkeletonRowProps) {
  const styles = useStyles();
  return (
    <View testID="skeleton-row" style={[styles.row, { height }]}>
      <Skeleton width={28} height={28} isRound />
      <Skeleton width={104} />
      {CELL_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={width} style={styles.cell} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: MARK_COLUMN_WIDTH,
    overflow: 'hidden',
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  cell: { marginLeft: spacing.xxl },
}));
