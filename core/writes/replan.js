// Each line of a re-plan says what its author saw. One that is no longer so is passed over.
import { copiesIn, groupKeyIn } from '../copies.js';
import { lastOfEach } from '../lists.js';
import { isDone } from '../progress/todoFacts.js';
import { conflict } from '../refusal.js';
import { byId, isMember } from '../roomState.js';
import { replanSchema } from '../schemas/replan.js';
import { assign } from './todoRecord.js';

function movedTodos({ id, from, to, fromDate, toDate }, context) {
  const { state, now } = context;
  const todo = byId(state.todos).get(id);
  if (!todo || (todo.dueDate ?? null) !== fromDate) return [];
  const dated = (each) =>
    toDate === fromDate ? each : { ...each, dueDate: toDate, updatedAt: now };
  if (todo.groupId) {
    const copies = copiesIn(state.todos, todo.groupId);
    return copies.every(isDone) ? [] : copies.map(dated);
  }
  if (isDone(todo) || todo.assigneeId !== from) return [];
  return [dated(!to || isMember(state, to) ? assign(todo, to, context) : todo)];
}

/** What a re-plan does to a room, which may be nothing. */
export function replanChange(context) {
  const { state, body } = context;
  const moves = lastOfEach(body.moves, ({ id }) => groupKeyIn(state.todos, id));
  const limits = lastOfEach(body.limits ?? [], ({ categoryId }) => categoryId);
  const newDate = (key, date) => {
    const { from, to } = limits.get(key) ?? {};
    return from === date && to !== date && to;
  };

  const todos = [...moves.values()]
    .flatMap((move) => movedTodos(move, context))
    .filter((todo) => todo !== byId(state.todos).get(todo.id));
  const categories = state.categories.flatMap((category) => {
    const dueDate = newDate(category.id, category.dueDate);
    return dueDate ? { ...category, dueDate } : [];
  });
  const endDate = newDate(null, state.room.endDate);
  const room = endDate && endDate >= state.room.startDate ? { ...state.room, endDate } : state.room;
  return { cause: 'replan', room, put: { categories, todos } };
}

function replan(context) {
  const change = replanChange(context);
  const { todos, categories } = change.put;
  if (todos.length + categories.length === 0 && change.room === context.state.room) {
    throw conflict('changed_since', 'The plan has been changed since, so it stays as it is.');
  }
  return change;
}

export const replanWrites = {
  'room.replan': {
    summary: 'Move dates and hand over to-dos in one step, unless they have been changed since',
    method: 'POST',
    path: '/rooms/:roomId/replan',
    schema: replanSchema,
    apply: replan,
  },
};
