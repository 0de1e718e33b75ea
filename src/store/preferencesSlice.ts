import { createSlice, PayloadAction } from '@reduxjs/toolkit';

/** Settings of this device. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** When the user last exported an archive, in epoch milliseconds. */
  lastArchiveAt: number | null;
  /** The list that the user opened last. */
  lastListId: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  lastArchiveAt: null,
  lastListId: null,
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    updatePreferences(
      preferences,
      action: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(preferences, action.payload);
    },
  },
});

export const { updatePreferences } = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
