import type { StandInState } from '../standIns/StandInState';

/** What the preview exposes to Playwright and the browser console once the app has started. */
export type KithbookDev = StandInState;

declare global {
  interface Window {
    kithbookDev: KithbookDev;
  }
}
