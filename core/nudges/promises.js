// A promise is an "On it" with a date. It moves no due date, and only its two people know of it.
import { lastOfEach } from '../lists.js';
import { isDone } from '../progress/todoFacts.js';
import { byId } from '../roomState.js';
import { dateFor } from '../routines/attendance.js';
import { hoursAfter, isAlive, isOpenFor, todoForReply } from './rules.js';

const OFFER_HOURS = 1;

/** Those in a room whose to-do is still to be done. A later one replaces the same two people's earlier. */
export function openPromises(nudges, state) {
  const promises = nudges.filter((each) => each.promiseTodoId && each.roomId === state.room?.id);
  const latest = lastOfEach(
    promises,
    (each) => `${each.fromId} ${each.toId} ${each.promiseTodoId}`,
  );
  return [...latest.values()].filter(
    (nudge) =>
      isAlive(nudge, state) && isOpenFor(byId(state.todos).get(nudge.promiseTodoId), nudge.toId),
  );
}

/** A Map from each to-do that a person has promised to the earliest day that they named. */
export function promisedDays(userId, nudges, state) {
  const days = new Map();
  for (const { toId, promiseTodoId, by } of openPromises(nudges, state)) {
    if (toId === userId && !(days.get(promiseTodoId) < by)) days.set(promiseTodoId, by);
  }
  return days;
}

export function isKept(nudge, state) {
  const todo = byId(state.todos).get(nudge.promiseTodoId);
  return Boolean(todo) && isAlive(nudge, state) && isDone(todo) && todo.assigneeId === nudge.toId;
}

/** By the promiser's own calendar. `elseZone` serves until one of their devices has named it. */
export function wasKeptInTime(nudge, state, elseZone) {
  if (!isKept(nudge, state)) return false;
  const { doneAt } = byId(state.todos).get(nudge.promiseTodoId);
  return dateFor(byId(state.people).get(nudge.toId), doneAt, elseZone) <= nudge.by;
}

/**
 * The to-do for which a person has just said On it without a date, and the `nudges` about it,
 * newest first. A nudge that names no to-do counts as about their most pressing one.
 */
export function promiseOffer(userId, nudges, state, now) {
  const since = hoursAfter(now, -OFFER_HOURS);
  const offers = nudges
    .filter(({ roomId, toId }) => toId === userId && roomId === state.room?.id)
    .filter(({ reply, by, repliedAt }) => reply === 'on_it' && !by && repliedAt > since)
    .filter((nudge) => !nudge.dismissed && !nudge.routineId && isAlive(nudge, state))
    .map((nudge) => ({ nudge, todo: todoForReply(state, userId, nudge.todoId) }))
    .filter(({ todo }) => todo)
    .reverse();
  if (offers.length === 0) return null;
  const [{ todo }] = offers;
  return { todo, nudges: offers.filter((each) => each.todo === todo).map(({ nudge }) => nudge) };
}
