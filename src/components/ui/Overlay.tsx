import {
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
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

export interface OverlayProps {
  visible: boolean;
  /** The accessible name. */
  label: string;
  /** Called on Android back and Escape. */
  onClose: () => void;
  /** Called once the platform has removed the overlay; iOS can present a system sheet only from then on. */
  onDismissed?: () => void;
  children: ReactNode;
}

/** A transparent modal layer above every route and the keyboard, on which Sheet, Dialog and drawers are built. */
export function Overlay({
  visible,
  label,
  onClose,
  onDismissed,
  children,
}: OverlayProps) {
  const store = useOverlayStore();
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
      visible={isOpen}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <OverlayContent isOpen={isOpen} onUnmount={notifyDismissed}>
        {children}
      </OverlayContent>
    </Modal>
  );
}

interface OverlayContentProps {
  isOpen: boolean;
  onUnmount: () => void;
  children: ReactNode;
}

/** Modal unmounts its content only after the native dismissal, so the unmount marks that moment on every platform. */
function OverlayContent({ isOpen, onUnmount, children }: OverlayContentProps) {
  const id = useId();
  const store = useOverlayStore();
  useLayoutEffect(
    () => (isOpen ? undefined : store.markClosing(id)),
    [store, id, isOpen],
  );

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
