import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme';

export interface ScrimProps {
  onPress?: () => void;
  isTransparent?: boolean;
}

/** The backdrop of an Overlay. It takes no focus: the keyboard and screen readers close with Escape or back. */
export function Scrim({ onPress, isTransparent }: ScrimProps) {
  const styles = useStyles();
  return (
    <View
      testID="scrim"
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, !isTransparent && styles.dimmed]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dimmed: { backgroundColor: colors.scrim },
}));
