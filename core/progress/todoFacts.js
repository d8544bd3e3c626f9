import { gather } from '../lists.js';
import { memoizeByObject } from '../memoize.js';

export const isDone = (todo) => todo.status === 'done';

export const isStarted = (todo) => !isDone(todo) && Boolean(todo.startedAt);

/** `dueDay` comes from dueDayOf. */
export const isOverdue = (todo, today, dueDay) =>
  !isDone(todo) && Boolean(dueDay) && dueDay < today;

/** Whose finished work a done to-do is. A room cached before credit was stored lacks the field. */
export const creditedTo = (todo) => todo.creditedTo ?? todo.assigneeId ?? todo.doneBy;

/** Whose line a to-do counts in: who did it, or who holds it. Null is Unassigned. */
export const ownerOf = (todo) => (isDone(todo) ? creditedTo(todo) : todo.assigneeId);

export const todosByOwner = memoizeByObject((todos) => gather(todos, ownerOf));

export const ownedBy = (state, userId) => todosByOwner(state.todos).get(userId) ?? [];

/** Soonest first, undated last. */
export function byDueDate(a, b) {
  if ((a.dueDate ?? null) === (b.dueDate ?? null)) return 0;
  if (!a.dueDate) return 1;
  if (!b.dueDate) return -1;
  return a.dueDate < b.dueDate ? -1 : 1;
}
