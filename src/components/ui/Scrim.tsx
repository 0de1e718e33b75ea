import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';

export interface ScrimProps {
  onPress?: () => void;
  isTransparent?: boolean;
}

/** The backdrop of an Overlay. It is no tab stop: the keyboard and screen readers close with Escape or back. */
export function Scrim({ onPress, isTransparent }: ScrimProps) {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: 160 }));
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View
      testID="scrim"
      tabIndex={-1}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, styles.base]}
    >
      {!isTransparent && <Animated.View style={[styles.dimmed, fadeStyle]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: { outlineStyle: 'solid', outlineWidth: 0 },
  dimmed: { flex: 1, backgroundColor: colors.scrim },
}));
