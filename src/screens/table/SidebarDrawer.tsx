import { useRef } from 'react';
import Animated, { SlideInLeft } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Overlay, Scrim, useOverlay } from '../../components/ui';
import { createThemedStyles } from '../../theme';
import { Sidebar, SidebarProps } from './Sidebar';

const SLIDE_IN = SlideInLeft.duration(180);

/** The button that opens the sidebar as a drawer at tablet width. */
export function SidebarDrawer(props: Pick<SidebarProps, 'schema' | 'counts'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { visible, open, close } = useOverlay();
  const pendingActionRef = useRef<(() => void) | null>(null);

  function closeBeforeAction(action: () => void) {
    pendingActionRef.current = action;
    close();
  }

  function runPendingAction() {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  }

  return (
    <>
      <IconButton icon="menu" label="Show sidebar" onPress={open} />
      <Overlay
        visible={visible}
        label="Sidebar"
        onClose={close}
        onDismissed={runPendingAction}
      >
        <Scrim onPress={close} />
        <Animated.View
          entering={SLIDE_IN}
          style={[
            styles.drawer,
            { paddingTop: insets.top, paddingLeft: insets.left },
          ]}
        >
          <Sidebar {...props} isInDrawer runAction={closeBeforeAction} />
        </Animated.View>
      </Overlay>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  drawer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    backgroundColor: colors.bar,
    boxShadow: shadows.overlay,
  },
}));
