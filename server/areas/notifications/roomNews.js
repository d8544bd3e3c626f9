import { isDone } from '../../../core/progress/todoFacts.js';
import { membersOf } from '../../../core/roomState.js';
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

function newEvent(events, state) {
  const [, event] = events.find(([stored]) => !stored) ?? [];
  if (!event) return [];
  return membersOf(state).map(({ id }) => ({ type: 'event', userId: id, targetIds: [event.id] }));
}

/** Runs inside every change to a room. */
export async function notifyOfChange(tx, { state, replaced, actorId, cause }) {
  // Getting back what one had a moment ago is no news.
  if (cause === 'undo') return;
  for (const [stored, person] of replaced.people) {
    const isLeaving = person.leftAt && !stored?.leftAt;
    if (isLeaving) await removeFromInbox(tx, person.id, 'roomId', [state.room.id]);
  }
  const news = [...assignments(replaced.todos), ...newEvent(replaced.events, state)];
  await notify(tx, state, actorId, news);
}
