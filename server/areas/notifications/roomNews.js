import { isAwayOn } from '../../../core/progress/presence.js';
import { isDone } from '../../../core/progress/todoFacts.js';
import { membersOf } from '../../../core/roomState.js';
import { dateFor } from '../../../core/routines/attendance.js';
import { notify, removeFromInbox } from './inbox.js';

/** One piece of news for each person, however many to-dos they were given. */
function assignments(todos) {
  const byPerson = new Map();
  for (const [stored, todo] of todos) {
    const userId = todo.assigneeId;
    if (!userId || userId === stored?.assigneeId || isDone(todo)) continue;
    if (!byPerson.has(userId)) byPerson.set(userId, { type: 'assigned', userId, targetIds: [] });
    byPerson.get(userId).targetIds.push(todo.id);
  }
  return [...byPerson.values()];
}

/** One for each person who gained or lost a to-do, or whose dates moved. */
function replanNews(todos, state) {
  const open = todos.filter(([, todo]) => !isDone(todo));
  return membersOf(state).map(({ id: userId }) => {
    const theirs = open.filter((pair) => pair.some(({ assigneeId }) => assigneeId === userId));
    return { type: 'replan', userId, targetIds: theirs.map(([, { id }]) => id) };
  });
}

function newEvent(events, state) {
  const [, event] = events.find(([stored]) => !stored) ?? [];
  if (!event) return [];
  return membersOf(state).map(({ id }) => ({ type: 'event', userId: id, targetIds: [event.id] }));
}

/** A request for help is news to every teammate who is not away. */
export const callForHelp = (todoId, state, now) =>
  membersOf(state)
    .filter((member) => !isAwayOn(member, dateFor(member, now, 'UTC')))
    .map(({ id }) => ({ type: 'help', userId: id, targetIds: [todoId] }));

function helpNews(todos, state, now) {
  return todos.flatMap(([stored, todo]) => {
    if (!stored?.needsHelp) return todo.needsHelp ? callForHelp(todo.id, state, now) : [];
    if (!stored.assigneeId || todo.assigneeId === stored.assigneeId) return [];
    return { type: 'help_taken', userId: stored.assigneeId, targetIds: [todo.id] };
  });
}

/** Runs inside every change to a room. */
export async function notifyOfChange(tx, { state, replaced, leaverIds, actorId, cause }) {
  // Getting back what one had a moment ago is no news.
  if (cause === 'undo') return;
  // A reply to a nudge chooses for itself whom it tells.
  if (cause === 'reply') return;
  if (cause === 'replan') return notify(tx, state, actorId, replanNews(replaced.todos, state));
  for (const userId of leaverIds) await removeFromInbox(tx, userId, 'roomId', [state.room.id]);
  const news = [
    ...assignments(replaced.todos),
    ...helpNews(replaced.todos, state, tx.now),
    ...newEvent(replaced.events, state),
  ];
  await notify(tx, state, actorId, news);
}
