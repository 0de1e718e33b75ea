import { createSlice, original, PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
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
    /** Restores each value of `previousView` that `changes` replaced, unless the user has changed it since. */
    revertView(
      views,
      action: PayloadAction<{
        listId: string;
        previousView: ViewState;
        changes: Partial<ViewState>;
      }>,
    ) {
      const { listId, previousView, changes } = action.payload;
      const view = original(views)?.[listId] ?? DEFAULT_VIEW_STATE;
      const keys = (Object.keys(changes) as (keyof ViewState)[]).filter(key =>
        isEqual(view[key], changes[key]),
      );
      views[listId] = { ...view, ...pick(previousView, keys) };
    },
    /** Resets everything but the sort and the search scope. */
    clearFilters(views, { payload: listId }: PayloadAction<string>) {
      const { sortLevels, quickFieldKey } = views[listId] ?? DEFAULT_VIEW_STATE;
      views[listId] = { ...DEFAULT_VIEW_STATE, sortLevels, quickFieldKey };
    },
  },
});

export const { updateView, revertView, clearFilters } = viewSlice.actions;
export const viewsReducer = viewSlice.reducer;
