import { ReactNode, useState } from 'react';
import { Pressable, PressableProps, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme';

interface RowFrameProps extends PressableProps {
  isPressed: boolean;
  children: ReactNode;
}

/** The pressable box of a row. It owns the hover state, so rows that scroll under the mouse do not render their cells again. */
export function RowFrame({
  isPressed,
  children,
  ...pressableProps
}: RowFrameProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      {...pressableProps}
      role="row"
      accessible={false}
      tabIndex={-1}
      onPointerEnter={event =>
        setIsHovered(event.nativeEvent.pointerType === 'mouse')
      }
      onPointerLeave={() => setIsHovered(false)}
    >
      {children}
      {(isHovered || isPressed) && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.tint,
            isPressed && styles.pressedTint,
          ]}
        />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tint: { zIndex: 2, pointerEvents: 'none', backgroundColor: colors.hover },
  pressedTint: { backgroundColor: colors.pressed },
}));
