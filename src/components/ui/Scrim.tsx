import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme';

export interface ScrimProps {
  onPress?: () => void;
  isTransparent?: boolean;
}

/** The backdrop of an Overlay. It is no tab stop: the keyboard and screen readers close with Escape or back. */
export function Scrim({ onPress, isTransparent }: ScrimProps) {
  const styles = useStyles();
  return (
    <View
      testID="scrim"
      tabIndex={-1}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[
        StyleSheet.absoluteFill,
        styles.base,
        !isTransparent && styles.dimmed,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: { outlineStyle: 'solid', outlineWidth: 0 },
  dimmed: { backgroundColor: colors.scrim },
}));
