import { copiesIn, copyOf } from '../copies.js';
import { HOUR_MS } from '../dates.js';
import { soonestFirst } from '../progress/dueDay.js';
import { isDone } from '../progress/todoFacts.js';
import { byId, isMember } from '../roomState.js';
import { entryOn } from '../routines/log.js';

export const ALREADY_NUDGED = 'Already nudged recently';
const LIMIT_HOURS = 6;
/** For this long, teammates are told that someone was nudged already. */
export const LATELY_HOURS = 24;
/** For this long, the sender sees what came of a nudge. */
export const FOLLOW_UP_HOURS = 72;
/** For this long, a nudge without an answer counts against suggesting another. */
export const UNANSWERED_HOURS = 14 * 24;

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

/** The to-do as this person has it open: their own copy, if it is for everyone. */
export function openTodoOf(state, userId, todoId) {
  const named = byId(state.todos).get(todoId);
  const todo = named?.groupId ? copyOf(userId, copiesIn(state.todos, named.groupId)) : named;
  return isOpenFor(todo, userId) ? todo : undefined;
}

/** What a reply is about: the to-do named, or else the person's most pressing one, if any. */
export const todoForReply = (state, userId, todoId) =>
  todoId ? openTodoOf(state, userId, todoId) : openTodosOf(state, userId)[0];

/** Whether both of a nudge's people are still there, and nothing has ended it for good. */
export const isAlive = ({ clearedAt, fromId, toId }, state) =>
  !clearedAt && isMember(state, fromId) && isMember(state, toId);

export const routineMarkOf = ({ routineId, toId, date }, state) =>
  entryOn(state, { routineId, userId: toId, date }).mark;

/** Whether a nudge still asks for an answer. It clears itself once its work is off their plate. */
export function isWaiting(nudge, state) {
  const { toId, todoId, routineId } = nudge;
  if (nudge.reply || !isAlive(nudge, state)) return false;
  if (routineId)
    return byId(state.routines).has(routineId) && routineMarkOf(nudge, state) === 'open';
  return !todoId || isOpenFor(byId(state.todos).get(todoId), toId);
}

/** The id of the to-do that a nudge has turned out to be about. */
export const subjectIdOf = (nudge) => nudge.helpTodoId ?? nudge.promiseTodoId ?? nudge.todoId;

/**
 * A reply as it stands in the room: { reply, until?, by? }. Away takes the person's present date,
 * and turns into `back`; a request for help that was taken back turns into `managing`.
 */
export function replyNow({ reply, toId, helpTodoId, by }, state, today) {
  if (reply === 'away') {
    const until = byId(state.people).get(toId)?.awayUntil;
    return until >= today ? { reply, until } : { reply: 'back' };
  }
  const isManaging = byId(state.todos).get(helpTodoId)?.needsHelp === false;
  return isManaging ? { reply: 'managing' } : { reply, by };
}
