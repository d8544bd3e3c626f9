import { daysBetween } from '../dates.js';
import { dueDayOf } from './dueDay.js';
import { percentOf } from './percent.js';
import { dayNumbering } from './period.js';
import { isDone } from './todoFacts.js';

const RECENT_DAYS = 7;

/** What the last week's additions cost the percentage, or null if nothing. The first plan is not an addition. */
function recentGrowth(spans, todayIndex) {
  const planDay = spans.reduce((first, { addedOn }) => Math.min(first, addedOn), Infinity);
  const lastOldDay = Math.max(planDay, todayIndex - RECENT_DAYS);
  const percentAmong = (some) =>
    percentOf(some.filter(({ doneOn }) => doneOn !== null).length, some.length);
  const older = spans.filter(({ addedOn }) => addedOn <= lastOldDay);
  const percentWithout = percentAmong(older);
  if (!(percentWithout > percentAmong(spans))) return null;
  return { added: spans.length - older.length, percentWithout };
}

/** How many the plan has done by the close of each day: dated on their day, undated evenly up to it. */
function planOf(state, spans, { startDate, days }) {
  const paceChanges = new Array(days + 1).fill(0);
  state.todos.forEach((todo, index) => {
    const last = Math.min(days - 1, Math.max(0, daysBetween(startDate, dueDayOf(state, todo))));
    const first = todo.dueDate ? last : Math.min(last, spans[index].addedOn);
    paceChanges[first] += 1 / (last + 1 - first);
    paceChanges[last + 1] -= 1 / (last + 1 - first);
  });
  let [pace, planned] = [0, 0];
  return paceChanges.slice(0, days).map((change) => {
    pace += change;
    planned += pace;
    return planned;
  });
}

/**
 * The room at the close of each day from its start: `scope` and `done` so far, and how many were
 * `added` and `finished` that day. It reads only when a to-do was made and ticked, so leaving and
 * reassigning never move a past day. Whatever happened before the start falls on day 0.
 */
export function burnUp(state, period) {
  const dayOf = dayNumbering(period);
  const today = Math.max(0, period.todayIndex);
  const chartDay = (instant) => Math.min(today, Math.max(0, dayOf(instant)));
  const spans = state.todos.map((todo) => {
    const doneOn = isDone(todo) ? chartDay(todo.doneAt) : null;
    return { doneOn, addedOn: Math.min(chartDay(todo.createdAt), doneOn ?? today) };
  });

  // A finished room's chart stops growing.
  const lastDay = spans.reduce(
    (last, { doneOn }) => Math.max(last, doneOn ?? today),
    Math.min(today, period.days - 1),
  );
  const days = Array.from({ length: lastDay + 1 }, () => ({ added: 0, finished: 0 }));
  for (const { addedOn, doneOn } of spans) {
    days[addedOn].added += 1;
    if (doneOn !== null) days[doneOn].finished += 1;
  }
  days.forEach((day, index) => {
    day.scope = day.added + (days[index - 1]?.scope ?? 0);
    day.done = day.finished + (days[index - 1]?.done ?? 0);
  });
  return { days, plan: planOf(state, spans, period), growth: recentGrowth(spans, today) };
}
