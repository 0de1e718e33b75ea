import { Linking, Platform } from 'react-native';
import type { Links } from '../Links';
import NativeSystemShortcuts from './specs/NativeSystemShortcuts';

async function openUrl(url: string): Promise<boolean> {
  // `canOpenURL` would need each scheme declared in both manifests; `openURL` rejects without a handler.
  try {
    // The iOS simulator resolves with false for tel: links.
    const result: unknown = await Linking.openURL(url);
    return result !== false;
  } catch {
    return false;
  }
}

export const nativeLinks: Links = {
  openUrl,
  openMap: address =>
    openUrl(
      `${Platform.OS === 'ios' ? 'maps://' : 'geo:0,0'}?q=${encodeURIComponent(
        address,
      )}`,
    ),
  openSettings: () => Linking.openSettings(),
  // `Linking.getInitialURL` misses App Intents and quick actions, and repeats an old link on Android.
  getInitialUrl: async () =>
    (await NativeSystemShortcuts.takeInitialLink()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
