import type { Unsubscribe } from './Network';

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
