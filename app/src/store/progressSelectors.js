import { createSelector } from '@reduxjs/toolkit';
import { memoizeByObject, memoizeLatest } from '../../../core/memoize.js';
import { burnUp } from '../../../core/progress/burnUp.js';
import { namedDueDay, overrunNote } from '../../../core/progress/dueDay.js';
import { nextStep } from '../../../core/progress/nextStep.js';
import { roomProgress } from '../../../core/progress/roomProgress.js';
import { isDone } from '../../../core/progress/todoFacts.js';
import { selectNow, selectToday } from './deviceSlice.js';
import { selectRoomState } from './roomSelectors.js';
import { selectUserId } from './sessionSlice.js';

const forRoom = memoizeLatest();

/** Every figure of the open room, unless another is named. Null without a room. */
export function selectProgress(state, roomId) {
  const roomState = selectRoomState(state, roomId);
  if (!roomState.room) return null;
  const now = selectNow(state);
  return forRoom(roomState, 'progress', [now], () => roomProgress(roomState, now));
}

export function selectMemberProgress(state, userId) {
  return selectProgress(state)?.members.find(({ id }) => id === userId);
}

export const selectRoomTodos = (state) => selectRoomState(state).todos;

export const selectBurnUp = createSelector(
  [selectRoomState, (state) => selectProgress(state)?.period],
  (roomState, period) => period && burnUp(roomState, period),
);

export const selectNextStep = createSelector([selectRoomState, selectUserId], nextStep);

/** The due day to show for a to-do, or null. */
export function selectDueDay(state, todo) {
  // Nothing is due of a copy that I have not taken.
  if (todo.isOffer) return null;
  const roomState = selectRoomState(state, todo.roomId);
  return roomState.room && namedDueDay(roomState, todo, selectToday(state));
}

export function selectOverrunNote(state, todo) {
  const roomState = selectRoomState(state, todo.roomId);
  return roomState.room && overrunNote(roomState, todo, selectToday(state));
}

const countsByCategory = memoizeByObject((todos) => {
  const counts = new Map();
  for (const todo of todos) {
    if (!counts.has(todo.categoryId)) counts.set(todo.categoryId, { done: 0, total: 0 });
    const count = counts.get(todo.categoryId);
    count.done += Number(isDone(todo));
    count.total += 1;
  }
  return counts;
});

const NO_COUNTS = { done: 0, total: 0 };

/** { done, total }. Like every figure of progress, it counts each copy of an Everyone to-do. */
export const selectCountsIn = (state, categoryId) =>
  countsByCategory(selectRoomTodos(state)).get(categoryId) ?? NO_COUNTS;
