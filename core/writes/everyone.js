// An Everyone to-do is one copy for each member, linked by groupId.
import { conflict } from '../refusal.js';
import { membersOf } from '../roomState.js';
import { assign, newTodo } from './todoRecord.js';

export function otherCopiesOf(todo, state) {
  if (!todo.groupId) return [];
  return state.todos.filter((other) => other.groupId === todo.groupId && other.id !== todo.id);
}

export function copyFor(assigneeId, todo, id, context) {
  return { ...newTodo({ ...todo, id, assigneeId }, context), groupId: todo.groupId };
}

/** The to-do, linked, followed by a copy for each member who has none. */
export function shareWithEveryone(todo, context) {
  const { state, actor, deriveId } = context;
  if (todo.status === 'done' && !todo.groupId) {
    throw conflict('already_done', 'Reopen this to-do before giving it to everyone.');
  }
  const linked = {
    ...assign(todo, todo.assigneeId ?? actor.id, context),
    groupId: todo.groupId ?? deriveId(`group/${todo.id}`),
  };
  const holders = [linked, ...otherCopiesOf(todo, state)].map((copy) => copy.assigneeId);
  const copies = membersOf(state)
    .filter((member) => !holders.includes(member.id))
    .map(({ id }) => copyFor(id, linked, deriveId(`copy/${todo.id}/${id}`), context));
  return [linked, ...copies];
}

/** Whether deleting `copy` in favour of `kept` would lose someone's tick, words or photos. */
export function holdsOwnWork(copy, kept) {
  return (
    copy.status === 'done' ||
    !kept.memo.includes(copy.memo) ||
    copy.photoKeys.some((key) => !kept.photoKeys.includes(key))
  );
}
