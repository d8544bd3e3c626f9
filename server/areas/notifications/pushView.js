import { isOpenFor, isWaiting } from '../../../core/nudges/rules.js';
import { byId, isMember, nameOf } from '../../../core/roomState.js';

/** The toggle in notifyPrefs that governs each type. */
const TOGGLES = { nudge: 'nudge', nudge_reply: 'nudge', assigned: 'assigned', event: 'event' };

export const isWanted = (type, notifyPrefs) => JSON.parse(notifyPrefs)[TOGGLES[type]];

function aboutTodo(state, todoId) {
  const todo = byId(state.todos).get(todoId);
  return { todoId: todo?.id ?? null, todoTitle: todo?.title ?? null };
}

// Each gives what is true now, or nothing when the news has gone stale.
const DETAILS = {
  nudge: ({ nudge }, state) =>
    isWaiting(nudge, state) && { message: nudge.message, ...aboutTodo(state, nudge.todoId) },

  nudge_reply({ nudge }, state) {
    const { reply, until, toId } = nudge;
    const todoId = nudge.helpTodoId ?? nudge.todoId;
    const isSettled = todoId && reply !== 'away' && !isOpenFor(byId(state.todos).get(todoId), toId);
    return isMember(state, toId) && !isSettled && { reply, until, ...aboutTodo(state, todoId) };
  },

  assigned({ targetIds, userId }, state) {
    const ids = targetIds.filter((id) => isOpenFor(byId(state.todos).get(id), userId));
    return ids.length > 0 && { count: ids.length, ...aboutTodo(state, ids[0]) };
  },

  event({ targetIds }, state) {
    const event = byId(state.events).get(targetIds[0]);
    if (!event) return null;
    const { id: eventId, title: eventTitle, date, startTime } = event;
    return { eventId, eventTitle, date, startTime };
  },
};

/** The push of the API, or null when it is stale. The inbox holds only ids, never names or titles. */
export function pushView(entry, state) {
  const { id, type, roomId, userId, actorId, nudge, createdAt } = entry;
  const details = isMember(state, userId) && DETAILS[type](entry, state);
  if (!details) return null;
  return {
    id,
    type,
    roomId,
    roomName: state.room.name,
    fromId: actorId,
    fromName: nameOf(state, actorId),
    nudgeId: nudge?.id,
    createdAt,
    ...details,
  };
}
