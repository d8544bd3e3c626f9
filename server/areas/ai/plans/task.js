import { notFound } from '../../../../core/refusal.js';
import { byId, sortCategories } from '../../../../core/roomState.js';
import { daysLeft } from '../../../../core/suggestions/dueDates.js';
import { goalTooVague, isTooVague } from '../../../../core/suggestions/vagueGoal.js';
import { firstBytes } from '../forms.js';
import { languageOf, UNSURE } from '../language.js';

const OPENING_BYTES = 120;

/** A room's to-dos by category. The copies of an Everyone to-do count once. */
function workIn(state) {
  const places = new Map(sortCategories(state.categories).map(({ id }, place) => [id, place]));
  const byTitle = new Map();
  for (const { title, categoryId, dueDate, status } of state.todos) {
    const category = byId(state.categories).get(categoryId);
    byTitle.set(title, {
      title,
      category: category.name,
      place: places.get(categoryId),
      dueDate: dueDate ?? category.dueDate,
      isDone: status === 'done' && byTitle.get(title)?.isDone !== false,
    });
  }
  return [...byTitle.values()].sort((a, b) => a.place - b.place);
}

function findTodo(state, todoId) {
  const todo = byId(state.todos).get(todoId);
  if (!todo) throw notFound('to-do');
  const category = byId(state.categories).get(todo.categoryId);
  return { ...todo, category: category.name, dueDate: todo.dueDate ?? category.dueDate };
}

/** All that the planner needs to know, from a request and, if it names a room, that room's state. */
export function taskFor({ todoId, planned = [], avoid = [], ...request }, state) {
  const { brief, steer, today } = request;
  const { goal = '', startDate, endDate } = state?.room ?? request;
  const work = [...(state ? workIn(state) : []), ...planned];
  const todo = todoId && findTodo(state, todoId);
  if (!todo && work.length === 0 && isTooVague(`${goal} ${steer ?? ''} ${brief ?? ''}`)) {
    throw goalTooVague();
  }

  const takesBriefsTitle = brief && isTooVague(goal);
  return {
    ...request,
    goal: takesBriefsTitle ? firstBytes(brief.split('\n')[0], OPENING_BYTES) : goal,
    // What the plan's language is taken from.
    ownWords: takesBriefsTitle
      ? brief
      : todo && languageOf(todo.title) !== UNSURE
        ? todo.title
        : goal,
    startDate,
    endDate,
    firstDay: startDate > today ? startDate : today,
    span: daysLeft({ startDate, endDate, today }),
    categories: state?.categories ?? [],
    work,
    avoid,
    todo,
  };
}
