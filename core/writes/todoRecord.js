// The rules that hold for one to-do, however it is made or changed.
import { invalid } from '../refusal.js';
import { byId, isMember } from '../roomState.js';
import { defaultCategoryOf } from './categories.js';

/** A category may have gone while a write waited. Its to-dos go where the deletion put the rest. */
export function checkedCategoryId(state, categoryId) {
  return byId(state.categories).has(categoryId) ? categoryId : defaultCategoryOf(state).id;
}

export function assign(todo, assigneeId, { state, now }) {
  if (assigneeId === todo.assigneeId) return todo;
  if (assigneeId && !isMember(state, assigneeId)) {
    throw invalid({ assigneeId: 'That person is no longer in this room.' });
  }
  return {
    ...todo,
    assigneeId,
    assignedAt: assigneeId ? now : null,
    // A copy that changes hands is no longer that member's share of an Everyone to-do.
    groupId: null,
    startedAt: null,
    needsHelp: false,
    updatedAt: now,
  };
}

export function newTodo(fields, context) {
  const { state, roomId, actor, now } = context;
  const todo = {
    id: fields.id,
    roomId,
    categoryId: checkedCategoryId(state, fields.categoryId),
    title: fields.title,
    memo: fields.memo ?? '',
    assigneeId: null,
    dueDate: fields.dueDate ?? null,
    size: fields.size ?? null,
    status: 'open',
    startedAt: null,
    doneAt: null,
    doneBy: null,
    creditedTo: null,
    photoKeys: [...new Set(fields.photoKeys)],
    source: fields.source ?? 'manual',
    groupId: null,
    needsHelp: false,
    createdAt: now,
    createdBy: actor.id,
    assignedAt: null,
    updatedAt: now,
  };
  // One made for someone who has left meanwhile is unassigned, like the rest of theirs.
  if (byId(state.people).get(fields.assigneeId)?.leftAt) return todo;
  return assign(todo, fields.assigneeId ?? null, context);
}
