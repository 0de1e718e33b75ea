import { useState } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '../../theme';
import { Text } from '../ui';
import type { ColumnSpan } from './tableGeometry';

const LABEL_WIDTH = 64;

interface ResizeGuideProps {
  guide: SharedValue<ColumnSpan | null>;
  viewportWidth: number;
  headerHeight: number;
}

/** The line and the width that follow a dragged column edge. */
export function ResizeGuide({
  guide,
  viewportWidth,
  headerHeight,
}: ResizeGuideProps) {
  const styles = useStyles();
  const [width, setWidth] = useState<number | null>(null);
  useAnimatedReaction(
    () => guide.get()?.width ?? null,
    nextWidth => scheduleOnRN(setWidth, nextWidth),
  );

  const lineStyle = useAnimatedStyle(() => {
    const span = guide.get();
    return {
      opacity: span ? 1 : 0,
      transform: [{ translateX: span ? span.left + span.width : 0 }],
    };
  });
  const labelStyle = useAnimatedStyle(() => {
    const span = guide.get();
    const edgeX = span ? span.left + span.width : 0;
    const maxX = viewportWidth - LABEL_WIDTH;
    return {
      opacity: span ? 1 : 0,
      transform: [{ translateX: clamp(edgeX - LABEL_WIDTH / 2, 0, maxX) }],
    };
  });

  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={[styles.line, lineStyle]} />
      <Animated.View
        style={[styles.label, { marginTop: headerHeight + 12 }, labelStyle]}
      >
        {width !== null && (
          <Text
            variant="caption"
            weight="semibold"
            color="onAccent"
            allowFontScaling={false}
            isTabular
          >
            {`${width} pt`}
          </Text>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.accent,
  },
  label: {
    width: LABEL_WIDTH,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: shadows.raised,
  },
}));
