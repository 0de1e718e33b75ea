import { useState, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../../theme';

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'disabled'> {
  ref?: Ref<View>;
  /** 'highlight' (default) tints the background; 'opacity' suits a control with its own fill. */
  feedback?: 'highlight' | 'opacity';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable (role button by default) with pressed, hover, keyboard focus and disabled states. */
export function Touchable({
  feedback = 'highlight',
  isDisabled,
  style,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const isHighlight = feedback === 'highlight';
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...pressableProps}
      style={({ pressed }) => [
        styles.focusRing,
        style,
        isHovered && (isHighlight ? styles.hoverFill : styles.hoverShade),
        pressed && (isHighlight ? styles.pressedFill : styles.pressedOpacity),
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The platform draws the ring, and only for keyboard focus.
  focusRing: { outlineColor: colors.accent, outlineOffset: -1 },
  hoverFill: { backgroundColor: colors.hover },
  pressedFill: { backgroundColor: colors.pressed },
  hoverShade: { filter: 'brightness(0.95)' },
  pressedOpacity: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
}));
