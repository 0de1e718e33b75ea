import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_VIEW_STATE, ViewState } from '../domain/view';

export type ViewStatesByListId = Record<string, ViewState>;

const viewSlice = createSlice({
  name: 'views',
  initialState: {} as ViewStatesByListId,
  reducers: {
    updateView(
      views,
      action: PayloadAction<{ listId: string; changes: Partial<ViewState> }>,
    ) {
      const { listId, changes } = action.payload;
      views[listId] = { ...(views[listId] ?? DEFAULT_VIEW_STATE), ...changes };
    },
    /** Resets everything but the sort and the search scope. */
    clearFilters(views, { payload: listId }: PayloadAction<string>) {
      const { sortLevels, quickFieldKey } = views[listId] ?? DEFAULT_VIEW_STATE;
      views[listId] = { ...DEFAULT_VIEW_STATE, sortLevels, quickFieldKey };
    },
  },
});

export const { updateView, clearFilters } = viewSlice.actions;
export const viewsReducer = viewSlice.reducer;
