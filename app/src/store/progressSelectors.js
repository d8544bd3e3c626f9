import { createSelector } from '@reduxjs/toolkit';
import { memoizeByObject } from '../../../core/memoize.js';
import { burnUp } from '../../../core/progress/burnUp.js';
import { nextStep } from '../../../core/progress/nextStep.js';
import { roomProgress } from '../../../core/progress/roomProgress.js';
import { selectNow } from './deviceSlice.js';
import { selectRoomState } from './roomSelectors.js';
import { selectUserId } from './sessionSlice.js';

// Only the latest minute is kept for a room state, and it goes when that state does.
const latestProgressOf = memoizeByObject(() => ({ now: null, progress: null }));

/** Every figure of the open room, unless another is named. Null without a room. */
export function selectProgress(state, roomId) {
  const roomState = selectRoomState(state, roomId);
  if (!roomState.room) return null;
  const now = selectNow(state);
  const latest = latestProgressOf(roomState);
  if (latest.now !== now) Object.assign(latest, { now, progress: roomProgress(roomState, now) });
  return latest.progress;
}

export function selectMemberProgress(state, roomId, userId) {
  return selectProgress(state, roomId)?.members.find(({ id }) => id === userId);
}

/** The longest silence first. */
export const selectQuietMembers = createSelector([selectProgress], (progress) =>
  (progress?.members ?? []).filter(({ quiet }) => quiet).sort((a, b) => b.quietDays - a.quietDays),
);

export const selectRoomTodos = (state) => selectRoomState(state).todos;

export const selectBurnUp = createSelector(
  [selectRoomTodos, (state) => selectProgress(state)?.period],
  (todos, period) => period && burnUp(todos, period),
);

export const selectNextStep = createSelector([selectRoomTodos, selectUserId], nextStep);
