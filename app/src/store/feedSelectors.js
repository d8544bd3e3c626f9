import { createSelector } from '@reduxjs/toolkit';
import { isDone } from '../../../core/progress/todoFacts.js';
import { byId } from '../../../core/roomState.js';
import { whoDid } from '../../../core/routines/log.js';
import { selectFeed } from './feedSlice.js';
import { selectRoomState } from './roomSelectors.js';

/** The feed less what is no longer true: a to-do is finished once, and a tick counts while it stands. */
export const selectTrueActivity = createSelector(
  [(state) => selectFeed(state)?.items, (state) => selectRoomState(state)],
  (items, roomState) => {
    const { todos, routines } = roomState;
    const told = new Set();
    return items?.filter(({ type, targetId, date }) => {
      if (type === 'routine_day' && byId(routines).has(targetId)) {
        return whoDid(roomState, targetId, date).length > 0;
      }
      if (type !== 'todo_done') return true;
      const todo = byId(todos).get(targetId);
      const isTrue = !told.has(targetId) && (!todo || isDone(todo));
      told.add(targetId);
      return isTrue;
    });
  },
);
