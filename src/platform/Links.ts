import type { Unsubscribe } from './Network';

export interface Links {
  /** Hands `url` to the system. Returns false when no app handles it. */
  openUrl(url: string): Promise<boolean>;
  /** Shows `address` in the system's map app. Returns false when there is none. */
  openMap(address: string): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Returns the `kithbook://` link that started the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each link that arrives while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): void;
}
