import { addDays } from '../dates.js';
import { dueDayOf, soonestFirst } from './dueDay.js';
import { dayNumbering } from './period.js';
import { creditedTo, isDone, ownedBy } from './todoFacts.js';

const ACTIVITY_DAYS = 14;

/** One person's to-dos (or with null, the unassigned ones): open by due date, done newest first. */
export function workOf(state, userId, today) {
  const theirs = ownedBy(state, userId);
  const open = soonestFirst(
    state,
    theirs.filter((todo) => !isDone(todo)),
  );
  return {
    overdue: open.filter((todo) => dueDayOf(state, todo) < today),
    upcoming: open.filter((todo) => dueDayOf(state, todo) >= today),
    done: theirs.filter(isDone).sort((a, b) => Date.parse(b.doneAt) - Date.parse(a.doneAt)),
  };
}

/** How many to-dos a person finished and added on each of the last 14 days, oldest first. */
export function activityByDay(todos, userId, today) {
  const startDate = addDays(today, 1 - ACTIVITY_DAYS);
  const dayOf = dayNumbering({ startDate });
  const days = Array.from({ length: ACTIVITY_DAYS }, (_, index) => ({
    date: addDays(startDate, index),
    done: 0,
    added: 0,
  }));
  const count = (what, instant) => {
    const day = days[Math.min(dayOf(instant), ACTIVITY_DAYS - 1)];
    if (day) day[what] += 1;
  };
  for (const todo of todos) {
    if (isDone(todo) && creditedTo(todo) === userId) count('done', todo.doneAt);
    if (todo.createdBy === userId) count('added', todo.createdAt);
  }
  return days;
}
