import { View } from 'react-native';
import { Text } from '../../components/ui';
import type { Conflict } from '../../domain/conflicts/conflict';
import { createThemedStyles } from '../../theme';
import { formatRawValue } from './formatConflictValues';

interface IncomparableVersionProps {
  conflict: Conflict;
}

/** The raw content of an overwritten version that cannot be compared, so that the user can still copy it. */
export function IncomparableVersion({ conflict }: IncomparableVersionProps) {
  const styles = useStyles();
  const { payload } = conflict.overwritten;
  const lines = Object.entries(payload ?? {})
    .filter(([key, value]) => !key.endsWith('Id') && formatRawValue(value))
    .map(([key, value]) => `${key}: ${formatRawValue(value)}`);
  return (
    <View style={styles.container}>
      <Text variant="bodySmall" color="muted">
        {conflict.current === null
          ? 'The newer version hasn’t reached this device yet. This is what it replaced:'
          : 'This version of Kithbook can’t take this edit back. This is what was overwritten:'}
      </Text>
      <Text variant="bodySmall" selectable style={styles.content}>
        {payload === null ? 'Deleted' : lines.join('\n')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  container: { gap: spacing.sm, paddingHorizontal: sizes.rowPadding },
  content: {
    padding: 10,
    borderRadius: radii.md,
    backgroundColor: colors.input,
  },
}));
