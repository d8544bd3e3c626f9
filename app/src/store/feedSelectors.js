import { createSelector } from '@reduxjs/toolkit';
import { isDone } from '../../../core/progress/todoFacts.js';
import { byId } from '../../../core/roomState.js';
import { selectFeed } from './feedSlice.js';
import { selectRoomTodos } from './progressSelectors.js';

/** The feed less what is no longer true: a to-do is finished once, and only while its tick stands. */
export const selectTrueActivity = createSelector(
  [(state) => selectFeed(state)?.items, selectRoomTodos],
  (items, todos) => {
    const told = new Set();
    return items?.filter(({ type, targetId }) => {
      if (type !== 'todo_done') return true;
      const todo = byId(todos).get(targetId);
      const isTrue = !told.has(targetId) && (!todo || isDone(todo));
      told.add(targetId);
      return isTrue;
    });
  },
);
