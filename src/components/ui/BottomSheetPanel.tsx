import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../../theme';
import { BottomBar, IsAtWindowBottomContext } from './BottomBar';
import { Scrim } from './Scrim';
import {
  ScrollContainerContext,
  useScrollContainer,
} from './useScrollContainer';

const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface PanelProps {
  header?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

interface BottomSheetPanelProps extends PanelProps {
  /** Lets a swipe on the body, not only on the header, close the sheet. It competes with drags in the body. */
  isBodySwipeable?: boolean;
}

/** BottomSheet takes its handle and footer as component types, which must be stable, so their content arrives by context. */
const SlotsContext = createContext<Pick<PanelProps, 'header' | 'footer'>>({});

/** The phone form of a Sheet or Menu: as high as its content, and closed by a swipe down. */
export function BottomSheetPanel({
  header,
  footer,
  onClose,
  isBodySwipeable = false,
  children,
}: BottomSheetPanelProps) {
  const insets = useSafeAreaInsets();
  const { spacing } = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollContainer = useScrollContainer(footer ? footerHeight : 0);
  const footerBar = footer ? (
    <View onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
      <IsAtWindowBottomContext value>
        <BottomBar direction="column">{footer}</BottomBar>
      </IsAtWindowBottomContext>
    </View>
  ) : null;
  const contentInsets = {
    paddingBottom: footer ? footerHeight : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <SlotsContext value={{ header, footer: footerBar }}>
      <Scrim onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={isBodySwipeable}
        activeOffsetY={[-8, 8]}
        topInset={insets.top + spacing.xl}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={Background}
        handleComponent={Handle}
        footerComponent={Footer}
        onClose={onClose}
      >
        <BottomSheetScrollView
          ref={scrollContainer.attach}
          onScroll={scrollContainer.trackOffset}
          keyboardShouldPersistTaps="handled"
        >
          <View onAccessibilityEscape={onClose} style={contentInsets}>
            <ScrollContainerContext value={scrollContainer}>
              {children}
            </ScrollContainerContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SlotsContext>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <View style={styles.grabber} />
      {useContext(SlotsContext).header}
    </View>
  );
}

function Footer(props: BottomSheetFooterProps) {
  const { footer } = useContext(SlotsContext);
  return footer ? (
    <BottomSheetFooter {...props}>{footer}</BottomSheetFooter>
  ) : null;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.groupedBackground,
    boxShadow: shadows.overlay,
  },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
}));
