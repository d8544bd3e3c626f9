import { soonestFirst } from './dueDay.js';
import { isDone } from './todoFacts.js';

function kindOf({ assigneeId, needsHelp }, userId) {
  if (assigneeId === userId) return 'mine';
  if (!assigneeId) return 'take';
  return needsHelp ? 'help' : null;
}

/**
 * What a member should do next: their own most pressing to-do (`mine`), or else one that a teammate
 * is stuck on (`help`), or else one that nobody has (`take`). Null when there is none.
 */
export function nextStep(state, userId) {
  for (const kind of ['mine', 'help', 'take']) {
    const todos = state.todos.filter((todo) => !isDone(todo) && kindOf(todo, userId) === kind);
    if (todos.length > 0) return { kind, todo: soonestFirst(state, todos)[0] };
  }
  return null;
}
