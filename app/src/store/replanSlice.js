import { createSelector, createSlice } from '@reduxjs/toolkit';
import { fitOf } from '../../../core/replan/fit.js';
import { limitDate, replanReason } from '../../../core/replan/offer.js';
import { proposePlan } from '../../../core/replan/proposal.js';
import { selectProgress } from './progressSelectors.js';
import { selectOpenRoom, selectRoomState } from './roomSelectors.js';

const initialState = { isOpen: false, moved: null, withoutId: null };

const slice = createSlice({
  name: 'replan',
  initialState,
  reducers: {
    /** With the id of a member whose to-dos the others are to get, or without. */
    replanOpened(replan, { payload = null }) {
      replan.isOpen = true;
      replan.withoutId = payload;
    },
    replanClosed: () => initialState,
    /** { roomId, categoryId, from, to }, where a categoryId of null is the room's end. */
    limitMoved(replan, { payload }) {
      replan.moved = payload;
    },
  },
});

export const replanReducer = slice.reducer;
export const { replanOpened, replanClosed, limitMoved } = slice.actions;

export const selectIsReplanOpen = (state) => state.replan.isOpen;
export const selectWithoutId = (state) => state.replan.withoutId;

/** The deadline or end of the open room that this user has just moved, unless it has moved again. */
export function selectMovedLimit(state) {
  const { moved } = state.replan;
  const roomState = selectRoomState(state);
  const stands =
    moved &&
    moved.roomId === roomState.room?.id &&
    limitDate(roomState, moved.categoryId) === moved.to;
  return stands ? moved : null;
}

/** Why Re-plan is on offer in the open room, or null. */
export const selectReplanReason = createSelector(
  [selectOpenRoom, (state) => selectProgress(state), selectMovedLimit],
  (roomState, progress, moved) =>
    moved
      ? `${moved.categoryId ? 'A deadline' : 'The end date'} has moved`
      : progress && replanReason(roomState, progress),
);

export function selectHasPlanToOffer(state, moved) {
  const [roomState, progress] = [selectRoomState(state), selectProgress(state)];
  const { moves } = proposePlan(roomState, progress, { moved });
  return moves.length > 0 || !fitOf(roomState, progress.period).fits;
}
