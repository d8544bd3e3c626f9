// Making an Everyone to-do, and making it one person's again. Nobody's work changes hands.
import { copiesIn, copyOf, holdsOwnWork, sharedFieldsOf } from '../copies.js';
import { isMember, membersOf } from '../roomState.js';
import { assign, newTodo } from './todoRecord.js';

export function emptyCopyFor(assigneeId, todo, id, context) {
  const { source, groupId, createdBy } = todo;
  const copy = newTodo({ ...sharedFieldsOf(todo), source, id, assigneeId }, context);
  return { ...copy, groupId, createdBy };
}

function asFirstCopy(todo, context) {
  const { state, actor, now, deriveId } = context;
  const holderId = todo.creditedTo ?? todo.assigneeId ?? actor.id;
  return {
    ...todo,
    assigneeId: isMember(state, holderId) ? holderId : null,
    assignedAt: todo.assignedAt ?? now,
    groupId: deriveId(`group/${todo.id}`),
  };
}

/** The to-do, linked, followed by a copy for each member who has none. */
export function shareWithEveryone(todo, context) {
  const { state, deriveId } = context;
  const linked = todo.groupId ? todo : asFirstCopy(todo, context);
  const held = [linked, ...copiesIn(state.todos, todo.groupId)];
  // What an open to-do says when it is shared describes the task. Anything later is someone's work.
  const { memo, photoKeys } = todo;
  const description = !todo.groupId && todo.status === 'open' && { memo, photoKeys };
  const copies = membersOf(state)
    .filter(({ id }) => !copyOf(id, held))
    .map(({ id }) => ({
      ...emptyCopyFor(id, linked, deriveId(`copy/${todo.id}/${id}`), context),
      ...description,
    }));
  return [linked, ...copies];
}

/** A copy that holds nothing but what all the others hold too. */
function spareCopy(copies) {
  const isSpare = (copy) => copies.every((other) => !holdsOwnWork(copy, other));
  return copies.find(copies.length > 1 ? isSpare : (copy) => !holdsOwnWork(copy));
}

/** The assignee's to-do, then each copy that holds someone's work, all unlinked. */
export function stopSharing(copies, assigneeId, context) {
  const chosen =
    (assigneeId && copyOf(assigneeId, copies)) ??
    spareCopy(copies) ??
    emptyCopyFor(null, copies[0], context.deriveId('unshared'), context);
  const kept = copies.filter((copy) => copy !== chosen && holdsOwnWork(copy, chosen));
  return [assign(chosen, assigneeId, context), ...kept].map((copy) => ({ ...copy, groupId: null }));
}
