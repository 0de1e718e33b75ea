import { AppState } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';

export const appStateLifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` while a system alert or the app switcher covers the app.
      const isForeground = state === 'active';
      if (state !== 'inactive' && isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
