import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_SYNC_STATUS, SyncStatus } from '../sync/syncStatus';

const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    updateSyncStatus(status, action: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(status, action.payload);
    },
  },
});

export const { updateSyncStatus } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
