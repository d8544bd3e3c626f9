// What one room holds for one person on one date of this device's calendar.
import { addDays, startOfDate } from '../dates.js';
import { eventsOn } from '../events/ownTimes.js';
import { dueDayOf, soonestFirst } from '../progress/dueDay.js';
import { isDone, ownerOf } from '../progress/todoFacts.js';
import { routinesOn } from '../routines/routinesOn.js';

const itemFor = (kind, { id, roomId, title }, facts) => ({
  key: `${roomId}/${id}`,
  kind,
  roomId,
  title,
  isDone: false,
  isLeft: false,
  ...facts,
});

function todoItem(state, todo, date) {
  const dueDay = dueDayOf(state, todo);
  const isLeft = !isDone(todo) && dueDay <= date;
  return itemFor('todo', todo, { todo, dueDay, isDone: isDone(todo), isLeft });
}

/** `due` is what is overdue, due on the date or finished on it; `later` is the first of the rest. */
export function todoItems(state, userId, date) {
  const dayStart = startOfDate(date).toISOString();
  const mine = state.todos.filter(
    (todo) => ownerOf(todo) === userId && (!isDone(todo) || todo.doneAt >= dayStart),
  );
  const items = soonestFirst(state, mine).map((todo) => todoItem(state, todo, date));
  const isDue = (item) => item.isDone || item.isLeft;
  return { due: items.filter(isDue), later: items.find((item) => !isDue(item)) };
}

export const routineItems = (state, userId, date) =>
  routinesOn(state, userId, date).map((day) =>
    itemFor('routine', day.routine, { day, isDone: day.state === 'done', isLeft: day.isNeeded }),
  );

export const eventItems = (state, date) =>
  eventsOn(state.events, date).map(({ event, own }) => itemFor('event', event, { event, own }));

/** A to-do cannot be put off past its deadline or the room's end. */
export function canMoveToTomorrow(state, todo, today) {
  const tomorrow = addDays(today, 1);
  const isLeft = todoItem(state, todo, today).isLeft;
  return isLeft && dueDayOf(state, { ...todo, dueDate: tomorrow }) === tomorrow;
}
