import { createContext, useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../../theme';

/** False inside a floating panel, which does not touch the window's bottom edge. */
export const IsAtWindowBottomContext = createContext(true);

export interface BottomBarProps {
  children: ReactNode;
  /** 'row' (default) spreads the children; 'column' stretches them to the full width. */
  direction?: 'row' | 'column';
  /** Pass false for a bar that is stacked above another. */
  hasSafeArea?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The bar at the bottom of a screen, clear of the home indicator. */
export function BottomBar({
  children,
  direction = 'row',
  hasSafeArea = true,
  style,
}: BottomBarProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isAtWindowBottom = useContext(IsAtWindowBottomContext);
  const paddingBottom = Math.max(
    spacing.sm,
    hasSafeArea && isAtWindowBottom ? insets.bottom : 0,
  );
  return (
    <View
      style={[
        styles.bar,
        direction === 'row' && styles.row,
        { paddingBottom },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
