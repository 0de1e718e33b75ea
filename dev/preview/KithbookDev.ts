import type { ContactContent } from '../../src/domain/contact';
import type { RouteParams } from '../../src/navigation/routes';
import type { Services } from '../../src/services/Services';
import type { StandInState } from '../standIns/StandInState';

/** What the preview exposes to Playwright and the browser console once the app has started. */
export interface KithbookDev extends StandInState {
  services: Services;
  /** Returns the id of the new list, "Work". */
  loadSampleList(contactCount: number): Promise<string>;
  /** Returns the id of the new list. */
  createList(name: string): Promise<string>;
  /** Returns the ids of the new contacts. */
  addContacts(
    listId: string,
    contacts: Partial<ContactContent>[],
  ): Promise<string[]>;
  navigate(route: keyof RouteParams, params?: object): void;
}

declare global {
  interface Window {
    kithbookDev: KithbookDev;
  }
}
