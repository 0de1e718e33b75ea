import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createThemedStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { useOverlayStore, type ToastRequest } from './overlayStore';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;
/** Clears the bottom bar and the bar of marked contacts above it. */
const BOTTOM_OFFSET = 128;

interface ToastPresenterProps {
  toast: ToastRequest;
  position: 'top' | 'bottom';
}

/** Shows `toast` while mounted, and clears it from the store when it hides. */
export function ToastPresenter({ toast, position }: ToastPresenterProps) {
  const store = useOverlayStore();
  const insets = useSafeAreaInsets();
  const { spacing } = useTheme();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    Toast.show({
      type: 'message',
      props: toast,
      position,
      topOffset: insets.top + spacing.md,
      bottomOffset: insets.bottom + BOTTOM_OFFSET,
      visibilityTime:
        toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
      onHide: () => store.clearToast(toast.id),
    });
  }, [store, toast, position, insets.top, insets.bottom, spacing]);

  return (
    <Toast
      type="message"
      position={position}
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 180 }}
    />
  );
}

const TOAST_CONFIG = {
  message: ({
    isVisible,
    props,
  }: {
    isVisible: boolean;
    props: ToastRequest;
  }) => (isVisible ? <ToastCard {...props} /> : null),
};

function ToastCard({ id, message, action, isError }: ToastRequest) {
  const styles = useStyles();
  const store = useOverlayStore();
  const textColor = isError ? 'text' : 'onInverse';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.card, isError && styles.errorCard]}
    >
      {isError && (
        <Icon name="alert-circle-outline" color="danger" style={styles.icon} />
      )}
      <Text color={textColor} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          feedback="opacity"
          style={styles.action}
          onPress={() => {
            store.clearToast(id);
            action.onPress();
          }}
        >
          <Text weight="semibold" color={isError ? 'danger' : 'inverseAccent'}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    card: {
      width: '92%',
      maxWidth: 440,
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      borderRadius: radii.lg,
      backgroundColor: colors.inverse,
      boxShadow: shadows.lifted,
    },
    errorCard: {
      borderWidth: sizes.hairline,
      borderColor: colors.danger,
      backgroundColor: colors.dangerTint,
    },
    icon: { marginRight: spacing.md },
    message: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.md },
    action: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radii.md,
    },
  }),
);
