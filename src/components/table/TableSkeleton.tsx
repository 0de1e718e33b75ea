import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { SkeletonRow } from './SkeletonRow';
import { getHeaderHeight, getRowHeight } from './tableGeometry';

/** Stands for the table while its first page loads. */
export function TableSkeleton() {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const rowHeight = getRowHeight(fontScale);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.frame}
    >
      <View style={[styles.header, { height: getHeaderHeight(fontScale) }]} />
      {Array.from({ length: Math.ceil(height / rowHeight) }, (_, index) => (
        <SkeletonRow key={index} height={rowHeight} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  header: {
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
    backgroundColor: colors.bar,
  },
}));
