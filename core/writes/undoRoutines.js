// The part of an Undo that is about routines: their terms, and the marks on one's own days.
import { addDays } from '../dates.js';
import { pick } from '../lists.js';
import { byId } from '../roomState.js';
import { entryAt, entryOn } from '../routines/log.js';
import { setRoutineDay } from './routineDays.js';
import { editRoutine } from './routines.js';

const FIELDS = [
  'title',
  'weekdays',
  'timesPerWeek',
  'memberIds',
  'startDate',
  'endDate',
  'wantsPhoto',
];

const isSame = (a, b) => String(a) === String(b);

export const changedRoutineFields = (was, left) =>
  FIELDS.filter((field) => !isSame(was[field], left[field]));

function editSteps(before, after) {
  return after.routines.flatMap((left) => {
    const was = byId(before.routines).get(left.id) ?? left;
    const changed = changedRoutineFields(was, left);
    if (changed.length === 0) return [];
    return { id: left.id, left: pick(left, changed), was: pick(was, changed) };
  });
}

function daySteps(before, after) {
  return after.routineLogs.flatMap((log) => {
    const earlier = byId(before.routineLogs).get(log.id) ?? { days: '' };
    if (earlier === log) return [];
    return [...log.days].flatMap((_, index) => {
      const [was, left] = [entryAt(earlier, index).mark, entryAt(log, index).mark];
      return was === left ? [] : { id: log.routineId, date: addDays(log.from, index), left, was };
    });
  });
}

/** { routine } or { routineDay } for a write that changed one, and otherwise null. */
export function routineStepBetween(before, after) {
  const [routine] = editSteps(before, after);
  const [routineDay] = daySteps(before, after);
  return routine ? { routine } : routineDay ? { routineDay } : null;
}

function restoreTerms({ id, left, was }, context) {
  const routine = byId(context.state.routines).get(id);
  const isAsLeft = routine && Object.keys(left).every((key) => isSame(routine[key], left[key]));
  return isAsLeft ? editRoutine(routine, { ...context, body: was }) : null;
}

function restoreDay({ id, date, left, was }, context) {
  const { mark } = entryOn(context.state, { routineId: id, userId: context.actor.id, date });
  if (mark !== left) return null;
  const body =
    was === 'filledIn'
      ? { date, state: 'done', today: addDays(date, 1) }
      : { date, state: was, today: date };
  return setRoutineDay({ ...context, id, body });
}

/** What an Undo puts back of a routine, or null where it has been changed since. */
export function restoreRoutine(context) {
  const { routine, routineDay } = context.body;
  if (routine) return restoreTerms(routine, context)?.put;
  return routineDay && restoreDay(routineDay, context)?.put;
}
