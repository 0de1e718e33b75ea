import { configureStore } from '@reduxjs/toolkit';
import type { Database } from '../database/Database';
import {
  getStoredValue,
  getStoredValues,
  setStoredValue,
} from '../database/keyValues';
import type { ViewState } from '../domain/view';
import {
  DEFAULT_PREFERENCES,
  Preferences,
  preferencesReducer,
} from './preferencesSlice';
import { syncReducer } from './syncSlice';
import { viewsReducer } from './viewSlice';

const PREFERENCES_KEY = 'preferences';
const VIEW_KEY_PREFIX = 'view:';

/** Creates the store from the saved view states and preferences, and saves each later change of them. */
export async function openStore(database: Database) {
  const store = configureStore({
    reducer: {
      views: viewsReducer,
      preferences: preferencesReducer,
      sync: syncReducer,
    },
    preloadedState: {
      views: await getStoredValues<ViewState>(database, VIEW_KEY_PREFIX),
      preferences: {
        ...DEFAULT_PREFERENCES,
        ...(await getStoredValue<Preferences>(database, PREFERENCES_KEY)),
      },
    },
  });

  function saveValue(key: string, value: unknown): void {
    // On a full disk the state stays in force until the app closes, and no contact data is at stake.
    // Each keystroke of a search is saved, and its query must not wait for the disk.
    database
      .runWithoutDiskSync(sql => setStoredValue(sql, key, value))
      .catch(() => undefined);
  }

  let savedState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    if (state.preferences !== savedState.preferences) {
      saveValue(PREFERENCES_KEY, state.preferences);
    }
    for (const [listId, view] of Object.entries(state.views)) {
      if (view !== savedState.views[listId]) {
        saveValue(VIEW_KEY_PREFIX + listId, view);
      }
    }
    savedState = state;
  });
  return store;
}

export type AppStore = Awaited<ReturnType<typeof openStore>>;
export type AppState = ReturnType<AppStore['getState']>;
