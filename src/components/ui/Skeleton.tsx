import { useEffect } from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';

const LINE_WIDTHS = ['52%', '38%', '64%', '45%'] as const;

export interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  isRound?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A static grey block that stands for loading content; cheap enough for table cells. */
export function Skeleton({
  width = '100%',
  height = 12,
  isRound,
  style,
}: SkeletonProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.block, isRound && styles.round, { width, height }, style]}
    />
  );
}

export interface SkeletonRowsProps {
  rowCount?: number;
  hasAvatar?: boolean;
}

/** Pulsing placeholder rows, announced as "Loading". */
export function SkeletonRows({
  rowCount = 6,
  hasAvatar = true,
}: SkeletonRowsProps) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={pulseStyle}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasAvatar && <Skeleton width={36} height={36} isRound />}
          <View style={styles.lines}>
            <Skeleton width={LINE_WIDTHS[index % LINE_WIDTHS.length]} />
            <Skeleton width="26%" height={8} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  block: { borderRadius: radii.sm, backgroundColor: colors.border },
  round: { borderRadius: radii.full },
  row: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
