export const isDone = (todo) => todo.status === 'done';

export const isOverdue = (todo, today) =>
  !isDone(todo) && Boolean(todo.dueDate) && todo.dueDate < today;

/** Who gets the credit for a done to-do: its assignee, or after they left, whoever ticked it. */
export const creditedTo = (todo) => todo.assigneeId ?? todo.doneBy;

/** Soonest first, undated last. */
export function byDueDate(a, b) {
  if ((a.dueDate ?? null) === (b.dueDate ?? null)) return 0;
  if (!a.dueDate) return 1;
  if (!b.dueDate) return -1;
  return a.dueDate < b.dueDate ? -1 : 1;
}
