import { useLayoutEffect, useState, type RefObject } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';
import { BottomBar, IsAtWindowBottomContext } from './BottomBar';
import type { PanelProps } from './BottomSheetPanel';
import { getPopoverPosition, type Rectangle } from './popoverPosition';
import { Scrim } from './Scrim';
import {
  ScrollContainerContext,
  useScrollContainer,
} from './useScrollContainer';

export interface FloatingPanelProps extends PanelProps {
  anchorRef?: RefObject<View | null>;
  width: number;
  surface?: 'sheet' | 'menu';
}

/** The wide form of a Sheet or Menu: next to its anchor, or centred without one. */
export function FloatingPanel({
  anchorRef,
  width,
  surface = 'sheet',
  header,
  footer,
  onClose,
  children,
}: FloatingPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const scrollContainer = useScrollContainer();
  const [anchor, setAnchor] = useState<Rectangle | null>(null);
  const [isAnchored, setIsAnchored] = useState(!!anchorRef?.current);
  // Less than the window's height while the keyboard is open.
  const [frameHeight, setFrameHeight] = useState(windowSize.height);

  useLayoutEffect(() => {
    setIsAnchored(!!anchorRef?.current);
    anchorRef?.current?.measureInWindow((x, y, anchorWidth, height) =>
      setAnchor({ x, y, width: anchorWidth, height }),
    );
  }, [anchorRef, windowSize.width, windowSize.height]);

  const positionStyle = anchor
    ? [
        styles.anchored,
        getPopoverPosition(
          anchor,
          width,
          { width: windowSize.width, height: frameHeight },
          insets.top,
        ),
      ]
    : styles.unmeasured;

  return (
    <View
      onLayout={event => setFrameHeight(event.nativeEvent.layout.height)}
      style={styles.frame}
    >
      <Scrim onPress={onClose} isTransparent={isAnchored} />
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          styles[surface],
          { width },
          isAnchored && positionStyle,
        ]}
      >
        {header}
        <ScrollView
          ref={scrollContainer.attach}
          onScroll={scrollContainer.trackOffset}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <ScrollContainerContext value={scrollContainer}>
            {children}
          </ScrollContainerContext>
        </ScrollView>
        {footer ? (
          <IsAtWindowBottomContext value={false}>
            <BottomBar direction="column">{footer}</BottomBar>
          </IsAtWindowBottomContext>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: {
    maxWidth: '94%',
    maxHeight: '86%',
    overflow: 'hidden',
    boxShadow: shadows.overlay,
  },
  sheet: {
    paddingTop: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.groupedBackground,
  },
  menu: { borderRadius: radii.lg, backgroundColor: colors.card },
  anchored: { position: 'absolute' },
  unmeasured: { opacity: 0 },
}));
