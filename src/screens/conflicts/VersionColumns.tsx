import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

interface VersionColumnsProps {
  current: ReactNode;
  overwritten: ReactNode;
  /** False for the columns' headings. */
  hasFill?: boolean;
}

/** Two equal columns: the current version, then the overwritten one. */
export function VersionColumns({
  current,
  overwritten,
  hasFill = true,
}: VersionColumnsProps) {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      <View style={[styles.column, hasFill && [styles.box, styles.current]]}>
        {current}
      </View>
      <View
        style={[styles.column, hasFill && [styles.box, styles.overwritten]]}
      >
        {overwritten}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  columns: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: sizes.rowPadding,
  },
  column: { flex: 1, minWidth: 0 },
  box: { padding: 10, borderRadius: radii.md, borderWidth: sizes.hairline },
  current: { borderColor: colors.input, backgroundColor: colors.input },
  overwritten: { borderColor: colors.track, borderStyle: 'dashed' },
}));
