// What is typed in the add fields, which unmount when scrolled away, filtered out or in another room.
// The device's cache keeps it through a restart.
import { createSlice } from '@reduxjs/toolkit';
import { checkedCategoryId } from '../../../core/writes/todoRecord.js';
import { selectCurrentRoomId, selectRoomState } from './roomSelectors.js';
import { signedIn } from './sessionEvents.js';

const slice = createSlice({
  name: 'drafts',
  initialState: [],
  reducers: { draftsSet: (_, { payload: drafts }) => drafts },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (_, { payload: { cache } }) => cache.drafts ?? []),
});

export const draftsReducer = slice.reducer;

/** Uncategorised inherits the drafts of a deleted category. */
const draftsIn = (state, categoryId) =>
  state.drafts.filter(
    (draft) =>
      draft.roomId === selectCurrentRoomId(state) &&
      checkedCategoryId(selectRoomState(state), draft.categoryId) === categoryId,
  );

export const selectDraft = (state, categoryId) =>
  draftsIn(state, categoryId)
    .map((draft) => draft.text)
    .join('\n');

export const draftChanged = (categoryId, text) => (dispatch, getState) => {
  const state = getState();
  const replaced = draftsIn(state, categoryId);
  const others = state.drafts.filter((draft) => !replaced.includes(draft));
  const draft = { roomId: selectCurrentRoomId(state), categoryId, text };
  dispatch(slice.actions.draftsSet(text ? [...others, draft] : others));
};
