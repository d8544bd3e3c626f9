import { daysBetween } from '../../../../core/dates.js';
import { notFound } from '../../../../core/refusal.js';
import { byId, membersOf, sortCategories } from '../../../../core/roomState.js';
import { daysLeft } from '../../../../core/suggestions/dueDates.js';
import { goalTooVague, isTooVague } from '../../../../core/suggestions/vagueGoal.js';
import { languageOf } from '../language.js';

// The copies of an Everyone to-do share a title.
const titlesOf = (todos) => [...new Set(todos.map(({ title }) => title))];

function aboutRoom(state) {
  const named = sortCategories(state.categories).filter(({ isDefault }) => !isDefault);
  const open = state.todos.filter(({ status }) => status === 'open');
  const done = state.todos.filter(({ status }) => status === 'done');
  const holds = (todos, { id }) => todos.some(({ categoryId }) => categoryId === id);
  const unfinished = named.filter((category) => holds(open, category) || !holds(done, category));
  return {
    teamSize: membersOf(state).length,
    open: titlesOf(open),
    done: titlesOf(done),
    categories: unfinished.map(({ name }) => name),
    allCategories: state.categories.map(({ name }) => name),
  };
}

function findTodo(state, todoId) {
  const todo = byId(state.todos).get(todoId);
  if (!todo) throw notFound('to-do');
  return { ...todo, category: byId(state.categories).get(todo.categoryId).name };
}

/** All that the planner needs to know, from a request and, if it names a room, that room's state. */
export function briefFor({ todoId, steer, today, avoid = [], ...typed }, state) {
  const { goal, startDate, endDate } = state?.room ?? typed;
  const room = state ? aboutRoom(state) : { open: [], done: [], categories: [], allCategories: [] };
  const todo = todoId && findTodo(state, todoId);
  if (!todo && room.open.length + room.done.length === 0 && isTooVague(`${goal} ${steer ?? ''}`)) {
    throw goalTooVague();
  }

  const period = daysLeft({ startDate, endDate, today });
  // Steps are due by their to-do's date, unless that has passed.
  const isDueSooner = todo?.dueDate && period && todo.dueDate < period.last;
  const span = (isDueSooner && daysLeft({ startDate, endDate: todo.dueDate, today })) || period;
  return {
    ...room,
    goal,
    steer,
    todo,
    span,
    days: period && daysBetween(period.first, period.last) + 1,
    language: languageOf(goal),
    open: [...room.open, ...avoid],
  };
}
