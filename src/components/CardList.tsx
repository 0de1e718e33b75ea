import { FlatList, FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme';

/** A virtualized column of cards for a Screen with a plain body. */
export function CardList<Item>(props: FlatListProps<Item>) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      windowSize={5}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
}));
