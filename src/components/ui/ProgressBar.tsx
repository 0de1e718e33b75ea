import clamp from 'lodash/clamp';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';

export interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1; null or undefined when the total is unknown. */
  progress?: number | null;
}

/** A determinate or indeterminate progress bar. */
export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent =
    typeof progress === 'number'
      ? Math.round(clamp(progress || 0, 0, 1) * 100)
      : undefined;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {percent === undefined ? (
        <IndeterminateFill />
      ) : (
        <View style={[styles.fill, { width: `${percent}%` }]} />
      )}
    </View>
  );
}

function IndeterminateFill() {
  const styles = useStyles();
  const offsetPercent = useSharedValue(0);
  useEffect(() => {
    offsetPercent.set(
      withRepeat(withTiming(300, { duration: 1000 }), -1, true),
    );
  }, [offsetPercent]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));
  return (
    <Animated.View style={[styles.fill, styles.indeterminate, slideStyle]} />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  indeterminate: { width: '25%' },
}));
