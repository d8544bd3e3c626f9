import { HOUR_MS } from '../dates.js';
import { soonestFirst } from '../progress/dueDay.js';
import { isDone } from '../progress/todoFacts.js';
import { byId, isMember } from '../roomState.js';

export const ALREADY_NUDGED = 'Already nudged recently';
const LIMIT_HOURS = 6;
/** For this long, teammates are told that someone was nudged already. */
export const LATELY_HOURS = 24;
/** For this long, the sender sees what came of a nudge. */
export const FOLLOW_UP_HOURS = 72;

export function hoursAfter(instant, hours) {
  return new Date(Date.parse(instant) + hours * HOUR_MS).toISOString();
}

/** When the same sender may nudge the same person again. */
export const retryAtOf = (nudge) => hoursAfter(nudge.createdAt, LIMIT_HOURS);

export const isOpenFor = (todo, userId) => todo?.assigneeId === userId && !isDone(todo);

/** The most pressing first. */
export function openTodosOf(state, userId) {
  const open = state.todos.filter((todo) => isOpenFor(todo, userId));
  return soonestFirst(state, open);
}

/** Whether a nudge still asks for an answer. It clears itself once its to-do is off their plate. */
export function isWaiting(nudge, state) {
  const { fromId, toId, todoId } = nudge;
  if (nudge.reply || !isMember(state, fromId) || !isMember(state, toId)) return false;
  return !todoId || isOpenFor(byId(state.todos).get(todoId), toId);
}

/** What "Need help" marks: the to-do named, or else the person's most pressing one, if any. */
export function todoNeedingHelp(state, userId, todoId) {
  if (!todoId) return openTodosOf(state, userId)[0];
  const todo = byId(state.todos).get(todoId);
  return isOpenFor(todo, userId) ? todo : undefined;
}
