import { View } from 'react-native';
import Animated, {
  clamp,
  SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';

const SHADOW_WIDTH = 14;
const FADE_DISTANCE = 12;

interface PinnedShadowProps {
  left: number;
  scrollOffset: SharedValue<number>;
}

/** The shadow of the pinned column, which fades in as the other columns scroll under it. */
export function PinnedShadow({ left, scrollOffset }: PinnedShadowProps) {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp(scrollOffset.get() / FADE_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View style={[styles.clip, { left }, opacityStyle]}>
      <View style={styles.edge} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, sizes }) => ({
  clip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SHADOW_WIDTH,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderLeftWidth: sizes.hairline,
    borderLeftColor: colors.border,
  },
  edge: {
    position: 'absolute',
    top: -SHADOW_WIDTH,
    bottom: -SHADOW_WIDTH,
    left: -2 * SHADOW_WIDTH,
    width: 2 * SHADOW_WIDTH,
    boxShadow: shadows.pinned,
  },
}));
