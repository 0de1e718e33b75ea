import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {
  ThemeProvider,
  type ThemeProviderProps,
} from '../../context/ThemeProvider';
import { OverlayHost } from './OverlayHost';
import { createOverlayStore, OverlayStoreContext } from './overlayStore';

/** Provides gestures, safe areas, the keyboard, the theme, dialogs and toasts; mount it once, outside the NavigationContainer. */
export function UiProvider({ appearance, children }: ThemeProviderProps) {
  const [overlayStore] = useState(createOverlayStore);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <OverlayStoreContext value={overlayStore}>
              {children}
              <OverlayHost kind="root" />
            </OverlayStoreContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
