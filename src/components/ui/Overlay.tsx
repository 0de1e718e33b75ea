import {
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { OverlayHost } from './OverlayHost';
import { useOverlayStore } from './overlayStore';

/** iOS reports no dismissal for a modal that it refused to present. */
const DISMISSAL_TIMEOUT_MS = 1000;

export interface OverlayProps {
  visible: boolean;
  /** The accessible name. */
  label: string;
  /** Called on Android back and Escape. */
  onClose: () => void;
  /** Called once the overlay is on screen and can take the keyboard focus. */
  onShow?: () => void;
  /** Called once the platform has removed the overlay; iOS can present a system sheet only from then on. */
  onDismissed?: () => void;
  children: ReactNode;
}

/**
 * A transparent modal layer above every route, on which Sheet, Dialog and drawers are built.
 * Render an overlay that opens above another among that one's children, as iOS requires.
 */
export function Overlay({
  visible,
  label,
  onClose,
  onShow,
  onDismissed,
  children,
}: OverlayProps) {
  const store = useOverlayStore();

  const [modalKey, remountModal] = useReducer((key: number) => key + 1, 0);

  const [isPresented, setIsPresented] = useState(false);
  const isWaiting = useSyncExternalStore(
    store.subscribe,
    () => visible && store.getState().closingIds.length > 0,
  );

  // iOS ignores a presentation that starts while another modal is being dismissed.
  useEffect(() => {
    const canPresent = store.getState().closingIds.length === 0;
    setIsPresented(wasPresented => visible && (wasPresented || canPresent));
  }, [store, visible, isWaiting]);

  const onDismissedRef = useRef(onDismissed);
  useLayoutEffect(() => {
    onDismissedRef.current = onDismissed;
  });
  const notifyDismissed = useCallback(() => onDismissedRef.current?.(), []);

  const isOpen = visible && isPresented;
  return (
    <Modal
      key={modalKey}
      visible={isOpen}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <OverlayContent
        onDismissalTimeout={remountModal}
        isOpen={isOpen}
        onUnmount={notifyDismissed}
      >
        {children}
      </OverlayContent>
    </Modal>
  );
}

interface OverlayContentProps {
  onDismissalTimeout: () => void;
  isOpen: boolean;
  onUnmount: () => void;
  children: ReactNode;
}

/** Modal unmounts its content only after the native dismissal, so the unmount marks that moment on every platform. */
function OverlayContent({
  onDismissalTimeout,
  isOpen,
  onUnmount,
  children,
}: OverlayContentProps) {
  const id = useId();
  const store = useOverlayStore();
  useLayoutEffect(() => {
    if (isOpen) {
      return;
    }
    const unmarkClosing = store.markClosing(id);
    const timeoutId = setTimeout(onDismissalTimeout, DISMISSAL_TIMEOUT_MS);
    return () => {
      clearTimeout(timeoutId);
      unmarkClosing();
    };
  }, [store, id, isOpen, onDismissalTimeout]);

  useEffect(() => onUnmount, [onUnmount]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
      {isOpen && <OverlayHost kind="overlay" />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
