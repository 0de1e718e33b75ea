import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme';
import type { ColumnDrag } from './useColumnDrag';

interface DropIndicatorProps {
  drag: ColumnDrag;
  top: number;
  height: number;
}

/** The line across the rows at which the dragged column will be inserted. */
export function DropIndicator({
  drag: { fromIndex, toIndex, spans },
  top,
  height,
}: DropIndicatorProps) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const { left, width } = spans[toIndex.get()] ?? spans[0];
    return {
      opacity: toIndex.get() === fromIndex.get() ? 0 : 1,
      transform: [
        { translateX: toIndex.get() > fromIndex.get() ? left + width : left },
      ],
    };
  });
  return (
    <Animated.View style={[styles.line, { top, height }, positionStyle]} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    left: -1,
    width: 2,
    pointerEvents: 'none',
    backgroundColor: colors.accent,
  },
}));
