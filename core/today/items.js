// What one room holds for one person on one date of this device's calendar.
import { addDays, startOfDate } from '../dates.js';
import { eventsOn } from '../events/ownTimes.js';
import { promisedDays } from '../nudges/promises.js';
import { dueDayOf, soonestFirst } from '../progress/dueDay.js';
import { isDone, ownedBy } from '../progress/todoFacts.js';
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

/** `wantedDay` is the earlier of its due day and any day for which it was promised. */
function todoItem(state, todo, date, promisedDay = null) {
  const dueDay = dueDayOf(state, todo);
  const wantedDay = promisedDay && promisedDay < dueDay ? promisedDay : dueDay;
  const isLeft = !isDone(todo) && wantedDay <= date;
  return itemFor('todo', todo, {
    todo,
    dueDay,
    promisedDay,
    wantedDay,
    isDone: isDone(todo),
    isLeft,
  });
}

export const byWantedDay = (a, b) => (a.wantedDay > b.wantedDay) - (a.wantedDay < b.wantedDay);

/** `due` is what is due or promised by the date, or finished on it; `later` is the first of the rest. */
export function todoItems(state, userId, date, nudges) {
  const dayStart = startOfDate(date).toISOString();
  const promised = promisedDays(userId, nudges, state);
  const mine = ownedBy(state, userId).filter((todo) => !isDone(todo) || todo.doneAt >= dayStart);
  const items = soonestFirst(state, mine)
    .map((todo) => todoItem(state, todo, date, promised.get(todo.id)))
    .sort(byWantedDay);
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
