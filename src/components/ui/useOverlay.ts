import { useCallback, useRef, useState } from 'react';
import type { View } from 'react-native';

/** Holds the state of a Menu or Sheet: spread `triggerProps` on its button and `overlayProps` on it. */
export function useOverlay() {
  const anchorRef = useRef<View>(null);
  const [visible, setVisible] = useState(false);
  const open = useCallback(() => setVisible(true), []);
  const close = useCallback(() => setVisible(false), []);
  return {
    visible,
    open,
    close,
    triggerProps: { ref: anchorRef, onPress: open },
    overlayProps: { visible, onClose: close, anchorRef },
  };
}

export type OverlayController = ReturnType<typeof useOverlay>;
