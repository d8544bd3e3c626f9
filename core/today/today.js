// A person's day: what is overdue, due or promised, their routines, and the events. The date may be a later
// one, for which it assumes that nothing more gets done.
import { byWantedDay, eventItems, routineItems, todoItems } from './items.js';

export const KINDS = ['todo', 'routine', 'event'];

const inOrder = (a, b) =>
  a.isDone - b.isDone ||
  KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
  b.isLeft - a.isLeft ||
  (a.kind === 'event' ? a.own.startsAt - b.own.startsAt : byWantedDay(a, b));

function dayFrom(items, later) {
  const done = items.filter(({ isDone }) => isDone).length;
  const left = items.filter(({ isLeft }) => isLeft).length;
  return {
    items: items.sort(inOrder),
    next: (left === 0 && later.filter(Boolean).sort(byWantedDay)[0]) || null,
    done,
    left,
    isFinished: done > 0 && left === 0,
    hasOptional: items.some(({ day, isLeft }) => day?.state === 'open' && !isLeft),
  };
}

/**
 * { items, next, done, left, isFinished, hasOptional } in one room. An item `isLeft` while the day
 * still asks for it; a routine that can wait for another day of its week is optional. With none left,
 * `next` is the to-do that is due soonest. `nudges` hold the user's promises.
 */
export function todayIn(state, userId, date, nudges = []) {
  const { due, later } = todoItems(state, userId, date, nudges);
  const items = [...due, ...routineItems(state, userId, date), ...eventItems(state, date)];
  return dayFrom(items, [later]);
}

/**
 * The same over many rooms. What is left in an ended room shows only in that room. `dayIn` may
 * stand in for todayIn, to add the nudges and remember its results.
 */
export function todayAcross(states, userId, date, dayIn = todayIn) {
  const hasEnded = ({ room }) => room.endDate < date;
  const days = states
    .filter((state) => !hasEnded(state))
    .map((state) => dayIn(state, userId, date));
  const lateEvents = states.filter(hasEnded).flatMap((state) => eventItems(state, date));
  return dayFrom(
    [...days.flatMap(({ items }) => items), ...lateEvents],
    days.map(({ next }) => next),
  );
}
