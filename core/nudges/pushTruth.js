// What a push says as the room now stands, or nothing once its news has gone stale. The server
// reads its inbox through this, and a device takes back what it has raised.
import { byId, isMember, nameOf } from '../roomState.js';
import { datesOnEarth } from '../timeZones.js';
import { isKept, wasKeptInTime } from './promises.js';
import { isOpenFor, isWaiting, replyNow, subjectIdOf } from './rules.js';

function aboutTodo(state, todoId) {
  const todo = byId(state.todos).get(todoId);
  return { todoId: todo?.id ?? null, todoTitle: todo?.title ?? null };
}

function aboutRoutine(state, routineId) {
  return routineId && { routineId, routineTitle: byId(state.routines).get(routineId).title };
}

/** Each takes an inbox entry, { userId, actorId, nudge?, targetIds }, the room and the time. */
export const PUSH_DETAILS = {
  nudge: ({ nudge }, state) =>
    isWaiting(nudge, state) && {
      message: nudge.message,
      ...aboutTodo(state, nudge.todoId),
      ...aboutRoutine(state, nudge.routineId),
    },

  nudge_reply({ nudge }, state, now) {
    const { reply, until = null, by = null } = replyNow(nudge, state, datesOnEarth(now).earliest);
    const todoId = subjectIdOf(nudge);
    const isSettled =
      todoId && reply !== 'away' && !isOpenFor(byId(state.todos).get(todoId), nudge.toId);
    const holds = reply === nudge.reply && !isSettled && isMember(state, nudge.toId);
    return holds && { reply, until, by, ...aboutTodo(state, todoId) };
  },

  promise_kept: ({ nudge }, state) =>
    isKept(nudge, state) && {
      isInTime: wasKeptInTime(nudge, state, 'UTC'),
      ...aboutTodo(state, nudge.promiseTodoId),
    },

  help({ targetIds: [todoId], actorId }, state) {
    const todo = byId(state.todos).get(todoId);
    return isOpenFor(todo, actorId) && todo.needsHelp && aboutTodo(state, todoId);
  },

  help_taken({ targetIds: [todoId], userId }, state) {
    const holderId = byId(state.todos).get(todoId)?.assigneeId;
    if (!holderId || holderId === userId) return null;
    return { holderName: nameOf(state, holderId), ...aboutTodo(state, todoId) };
  },

  assigned({ targetIds, userId }, state) {
    const ids = targetIds.filter((id) => isOpenFor(byId(state.todos).get(id), userId));
    return ids.length > 0 && { count: ids.length, ...aboutTodo(state, ids[0]) };
  },

  // Whatever has been changed again since, or undone, is no longer this re-plan's news.
  replan({ targetIds, createdAt }, state) {
    const ids = targetIds.filter((id) => byId(state.todos).get(id)?.updatedAt === createdAt);
    return ids.length > 0 && { count: ids.length, ...aboutTodo(state, ids[0]) };
  },

  event({ targetIds }, state) {
    const event = byId(state.events).get(targetIds[0]);
    if (!event) return null;
    const { id: eventId, title: eventTitle, date, startTime, timeZone } = event;
    return { eventId, eventTitle, date, startTime, timeZone };
  },
};

/** Whether a raised push about a nudge or a request for help says something that no longer holds. */
export function isOutdated(push, nudge, state, now) {
  if (push.type === 'help') {
    return !PUSH_DETAILS.help({ targetIds: [push.todoId], actorId: push.fromId }, state);
  }
  if (!push.nudgeId) return false;
  const details = nudge && !nudge.dismissed && PUSH_DETAILS[push.type]?.({ nudge }, state, now);
  return (
    !details ||
    ['reply', 'until', 'by'].some((name) => (details[name] ?? null) !== (push[name] ?? null))
  );
}
