// A room's to-dos, counted by owner and by category. What a change leaves alone is not counted again.
import { daysBetween } from '../dates.js';
import { gather } from '../lists.js';
import { memoizeByObject, memoizeLatest } from '../memoize.js';
import { dueDayOf } from './dueDay.js';
import { forecastOf } from './forecast.js';
import { dayNumbering } from './period.js';
import { sumOfTallies, tallyOf } from './tally.js';
import { isDone, todosByOwner } from './todoFacts.js';

const recall = memoizeLatest();

/** Gives a to-do its day numbers, worked out once for all the lines that it counts in. */
function numberingOfWork({ room, categories }, period) {
  const limits = { room, categories };
  const { startDate, timeZone } = period;
  const dayOf = dayNumbering(period);
  return memoizeByObject((todo) => {
    const addedDay = dayOf(todo.createdAt);
    return {
      todo,
      addedDay,
      firstDay: todo.assignedAt > todo.createdAt ? dayOf(todo.assignedAt) : addedDay,
      dueDay: daysBetween(startDate, dueDayOf(limits, todo, timeZone)),
      doneDay: isDone(todo) ? dayOf(todo.doneAt) : null,
    };
  });
}

// A teammate's clock may run ahead of this device's.
const doneBy = (lastDay, item) =>
  item.doneDay !== null && item.doneDay > lastDay ? { ...item, doneDay: lastDay } : item;

// The room expected a to-do from when it was made, even if nobody had it until the tick.
const asTheRoomSawIt = (item) =>
  item.doneDay !== null && item.todo.assignedAt >= item.todo.doneAt
    ? { ...item, firstDay: item.addedDay }
    : item;

const ownersLine = (work, period) => ({ work, tally: tallyOf(work, period) });

function categorysLine(work, period) {
  const open = work.filter(({ doneDay }) => doneDay === null);
  return {
    tally: tallyOf(work, period),
    inWhole: tallyOf(work.map(asTheRoomSawIt), period),
    holders: new Set(open.map(({ todo }) => todo.assigneeId)),
  };
}

function count(todos, numbered, period) {
  const workOf = (some) => some.map((todo) => doneBy(period.todayIndex, numbered(todo)));
  function linesOf(groups, lineOf) {
    const keptLine = (own) =>
      recall(own[0], lineOf, [numbered, period.today, ...own], () => lineOf(workOf(own), period));
    return new Map([...groups].map(([key, own]) => [key, keptLine(own)]));
  }
  const byCategory = linesOf(
    gather(todos, ({ categoryId }) => categoryId),
    categorysLine,
  );
  return {
    byOwner: linesOf(todosByOwner(todos), ownersLine),
    byCategory,
    whole: sumOfTallies([...byCategory.values()].map(({ inWhole }) => inWhole)),
    usesSizes: todos.some(({ size }) => size),
    findForecast: () =>
      recall(todos, 'forecast', [numbered, period.today], () => forecastOf(workOf(todos), period)),
  };
}

/** `byOwner` maps to { work, tally }, and `byCategory` to { tally, holders }. `whole` is a tally. */
export function countWork(state, period, now) {
  const { startDate, endDate, today, timeZone = new Date(now).getTimezoneOffset() } = period;
  const days = [startDate, endDate, timeZone];
  const numbered = recall(state.categories, 'days', days, () => numberingOfWork(state, period));
  return recall(state.todos, 'count', [numbered, today], () =>
    count(state.todos, numbered, period),
  );
}
