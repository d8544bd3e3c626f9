import { byDueDate, isDone } from './todoFacts.js';

/**
 * What a member should do next: their own most pressing to-do (`mine`), or else one that a teammate
 * is stuck on (`help`), or else one that nobody has (`take`). Null when there is none.
 */
export function nextStep(todos, userId) {
  const soonest = {};
  for (const todo of todos) {
    const kind = isDone(todo) ? null : kindOf(todo, userId);
    if (kind && (!soonest[kind] || byDueDate(todo, soonest[kind]) < 0)) soonest[kind] = todo;
  }
  const kind = ['mine', 'help', 'take'].find((candidate) => soonest[candidate]);
  return kind ? { kind, todo: soonest[kind] } : null;
}

function kindOf({ assigneeId, needsHelp }, userId) {
  if (assigneeId === userId) return 'mine';
  if (!assigneeId) return 'take';
  return needsHelp ? 'help' : null;
}
