import { addDays, shortDate } from '../dates.js';
import { byId } from '../roomState.js';
import { dayNumbering } from './period.js';
import { byDueDate } from './todoFacts.js';

const earlier = (date, other) => (other && other < date ? other : date);

const deadlineOf = (state, todo) => byId(state.categories).get(todo.categoryId)?.dueDate ?? null;

/** The room's end, or for work handed out after it, the day on which that happened. */
function lastDayFor({ endDate }, todo, timeZone) {
  const since = todo.assignedAt ?? todo.createdAt;
  if (!since || since < endDate) return endDate;
  return addDays(endDate, Math.max(0, dayNumbering({ startDate: endDate, timeZone })(since)));
}

/** `limits` are { endDate, deadline }, as they are or as they once were. */
export const dueDayUnder = (limits, todo, timeZone) =>
  earlier(earlier(lastDayFor(limits, todo, timeZone), limits.deadline), todo.dueDate);

/** The earliest of a to-do's own date, its category's deadline and the room's end. Never null. */
export const dueDayOf = (state, todo, timeZone) =>
  dueDayUnder({ endDate: state.room.endDate, deadline: deadlineOf(state, todo) }, todo, timeZone);

/** The due day to put on a screen: null where it is only the room's end, and that is yet to come. */
export function namedDueDay(state, todo, today) {
  const dueDay = dueDayOf(state, todo);
  return todo.dueDate || deadlineOf(state, todo) || dueDay <= today ? dueDay : null;
}

/** A new array, soonest due first. On one day, those with a date of their own come first. */
export const soonestFirst = (state, todos) =>
  todos
    .map((todo) => ({ todo, dueDate: dueDayOf(state, todo) }))
    .sort((a, b) => byDueDate(a, b) || byDueDate(a.todo, b.todo))
    .map(({ todo }) => todo);

/** Says that a to-do's own date is later than the one that counts, or null. */
export function overrunNote(state, todo, today) {
  const { endDate } = state.room;
  const category = byId(state.categories).get(todo.categoryId);
  const limit = earlier(endDate, category?.dueDate);
  if (!todo.dueDate || todo.dueDate <= limit) return null;
  const what = limit === category?.dueDate ? `the deadline for ${category.name}` : 'the room’s end';
  return `That is after ${what}, so it counts as due on ${shortDate(limit, today)}.`;
}
