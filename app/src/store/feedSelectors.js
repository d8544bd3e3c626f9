import { createSelector } from '@reduxjs/toolkit';
import { isDone } from '../../../core/progress/todoFacts.js';
import { byId } from '../../../core/roomState.js';
import { whoDid } from '../../../core/routines/log.js';
import { selectFeed } from './feedSlice.js';
import { selectOpenRoom } from './roomSelectors.js';

// The entries of one request are a millisecond apart.
const isSameNudge = (newer, older) =>
  newer?.type === 'nudge' &&
  older?.type === 'nudge' &&
  newer.actorId === older.actorId &&
  Date.parse(newer.createdAt) - Date.parse(older.createdAt) === 1;

/** Whom a nudge's entry stands for: a reminder to several shows as its newest entry alone. */
export function selectNudgedIds(state, entry) {
  const items = selectFeed(state)?.items ?? [];
  const ids = [entry.targetId];
  for (let at = items.indexOf(entry); isSameNudge(items[at], items[at + 1]); at += 1) {
    ids.unshift(items[at + 1].targetId);
  }
  return ids;
}

/** The feed less what is no longer true: a to-do is finished once, and a tick counts while it stands. */
export const selectTrueActivity = createSelector(
  [(state) => selectFeed(state)?.items, selectOpenRoom],
  (items, roomState) => {
    const { todos, routines } = roomState;
    const told = new Set();
    return items?.filter(({ type, targetId, date }, at) => {
      if (isSameNudge(items[at - 1], items[at])) return false;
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
