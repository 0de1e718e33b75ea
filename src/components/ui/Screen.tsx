import { createContext, useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsRouteFocused } from '../../hooks/useIsRouteFocused';
import { useWidthClass } from '../../hooks/useWidthClass';
import { createThemedStyles, useTheme } from '../../theme';
import { BottomBar, IsAtWindowBottomContext } from './BottomBar';
import { Header, type HeaderProps } from './Header';
import { OverlayHost } from './OverlayHost';
import { ScreenScrollBody } from './ScreenScrollBody';

const DIALOG_SIZES = {
  small: { maxWidth: 480, maxHeight: 620 },
  medium: { maxWidth: 620, maxHeight: 820 },
  large: { maxWidth: 960, maxHeight: 880 },
};

const IsInScreenContext = createContext(false);

export interface ScreenProps extends HeaderProps {
  /** Makes the screen a centred dialog at tablet and desktop width: 480, 620 or 960 wide. */
  dialogSize?: keyof typeof DIALOG_SIZES;
  /** Centres a full-window screen in a column of at most this width. */
  maxWidth?: number;
  /** 'scroll' (default) pads and spaces its children; 'plain' is a bare flex container for a virtualised list. */
  body?: 'scroll' | 'plain';
  background?: 'grouped' | 'plain';
  /** Fixed content between the header and the body, such as a SearchField. */
  toolbar?: ReactNode;
  /** The main action, shown at full width in a BottomBar. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The frame of a route: header, body, footer and safe areas. Its tree is the same at every width, so a resize keeps state. */
export function Screen({
  dialogSize,
  maxWidth,
  body = 'scroll',
  background = 'grouped',
  toolbar,
  footer,
  contentStyle,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useWidthClass() !== 'phone';
  const isFocused = useIsRouteFocused();
  const isNested = useContext(IsInScreenContext);
  const dialogLimits = isWide && dialogSize ? DIALOG_SIZES[dialogSize] : null;
  const isDialog = dialogLimits !== null;
  const hasHeader = Object.values(headerProps).some(Boolean);
  const frameStyle = isDialog
    ? [
        styles.dialog,
        dialogLimits,
        {
          marginTop: insets.top + spacing.xl,
          marginBottom: insets.bottom + spacing.xl,
        },
      ]
    : !isNested && {
        maxWidth,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      };

  return (
    <View style={[styles.fill, isDialog ? styles.scrim : styles[background]]}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={
          !isNested && isFocused && (isDialog || body === 'plain' || !!footer)
        }
        style={[styles.fill, styles.centered]}
      >
        <View
          role={isDialog ? 'dialog' : undefined}
          aria-modal={isDialog || undefined}
          aria-label={isDialog ? headerProps.title : undefined}
          style={[styles.frame, styles[background], frameStyle]}
        >
          <IsInScreenContext value>
            <IsAtWindowBottomContext value={!isDialog}>
              {hasHeader && <Header {...headerProps} />}
              {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
              {body === 'scroll' ? (
                <ScreenScrollBody
                  bottomInset={footer || isDialog ? 0 : insets.bottom}
                  style={contentStyle}
                >
                  {children}
                </ScreenScrollBody>
              ) : (
                <View style={[styles.fill, contentStyle]}>{children}</View>
              )}
              {footer ? (
                <BottomBar direction="column">{footer}</BottomBar>
              ) : null}
            </IsAtWindowBottomContext>
          </IsInScreenContext>
        </View>
      </KeyboardAvoidingView>
      {isFocused && !isNested && <OverlayHost kind="route" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  fill: { flex: 1 },
  grouped: { backgroundColor: colors.groupedBackground },
  plain: { backgroundColor: colors.background },
  scrim: { backgroundColor: colors.scrim, paddingHorizontal: spacing.xl },
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { flex: 1, width: '100%' },
  dialog: {
    paddingTop: spacing.sm,
    borderRadius: radii.xl,
    overflow: 'hidden',
    boxShadow: shadows.overlay,
  },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
}));
