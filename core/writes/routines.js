import { addDays } from '../dates.js';
import { invalid } from '../refusal.js';
import { isMember } from '../roomState.js';
import { firstDayOfChange, lastDayOf, termsBefore } from '../routines/schedule.js';
import { newRoutineSchema, routineDaySchema, routineEditSchema } from '../schemas/routine.js';
import { collectionWrites } from './records.js';
import { setRoutineDay } from './routineDays.js';
import { writersToday } from './writersToday.js';

const TERMS = ['weekdays', 'timesPerWeek', 'memberIds', 'endDate'];

/** Choosing one kind of schedule clears the other. */
function withSchedule(routine, { weekdays, timesPerWeek }) {
  if (weekdays && timesPerWeek) {
    throw invalid({ weekdays: 'Choose weekdays or a number of times a week, not both.' });
  }
  if (weekdays) return { ...routine, weekdays: [...new Set(weekdays)].sort(), timesPerWeek: null };
  if (timesPerWeek) return { ...routine, weekdays: null };
  if (routine.weekdays || routine.timesPerWeek) return routine;
  throw invalid({ weekdays: 'Choose weekdays or a number of times a week.' });
}

// Someone who has left stays on the list, so that joining again gives them the routine back.
function checkedPeople(memberIds, listed, state) {
  if (memberIds.every((id) => isMember(state, id) || listed?.includes(id))) {
    return [...new Set(memberIds)];
  }
  throw invalid({ memberIds: 'Choose people who are in this room.' });
}

function edited(routine, { state, body: { today: _, timeZone: __, ...fields } }) {
  const next = withSchedule({ ...routine, ...fields }, fields);
  if (fields.memberIds) next.memberIds = checkedPeople(fields.memberIds, routine.memberIds, state);
  if (next.endDate && next.endDate < next.startDate) {
    throw invalid({ endDate: 'The end date must be on or after the start date.' });
  }
  return next;
}

function createRoutine(context) {
  const { state, id, roomId, actor, now } = context;
  const blank = {
    id,
    roomId,
    title: '',
    weekdays: null,
    timesPerWeek: null,
    memberIds: null,
    startDate: [writersToday(context), state.room.startDate].sort()[1],
    endDate: null,
    wantsPhoto: false,
    earlierTerms: [],
    createdBy: actor.id,
    createdAt: now,
  };
  return { put: { routines: [edited(blank, context)] } };
}

export function editRoutine(routine, context) {
  const { state, now } = context;
  const next = edited(routine, context);
  const today = writersToday(context);
  if (next.startDate !== routine.startDate) {
    if (routine.startDate < today) throw invalid({ startDate: 'This routine has begun already.' });
    if (next.startDate < today) throw invalid({ startDate: 'Choose today or a later date.' });
  }
  if (TERMS.some((field) => String(next[field]) !== String(routine[field]))) {
    next.earlierTerms = termsBefore(firstDayOfChange(state, now, today), routine, state.room);
  }
  return { put: { routines: [next] } };
}

function removeRoutine({ id }, { state }) {
  const idsIn = (records) => records.filter((each) => each.routineId === id).map((each) => each.id);
  const [routineLogs, routineNotes] = [state.routineLogs, state.routineNotes].map(idsIn);
  return { remove: { routines: [id], routineLogs, routineNotes } };
}

/** Adds to any change that moves the room's end what keeps its routines' past days as they were. */
export function keepRoutinesPast(change, state, now) {
  if (!state.room || !change.room || change.room.endDate === state.room.endDate) return change;
  const day = firstDayOfChange(state, now);
  const touchesPast = (routine) => {
    const ends = [lastDayOf(routine, state.room), lastDayOf(routine, change.room)].sort();
    return ends[0] !== ends[1] && ends[0] < addDays(day, -1);
  };
  const routines = state.routines
    .filter(touchesPast)
    .map((routine) => ({ ...routine, earlierTerms: termsBefore(day, routine, state.room) }));
  if (routines.length === 0) return change;
  const own = change.put?.routines ?? [];
  const others = routines.filter(({ id }) => !own.some((routine) => routine.id === id));
  return { ...change, put: { ...change.put, routines: [...own, ...others] } };
}

const recordWrites = collectionWrites({
  type: 'routine',
  collection: 'routines',
  createSchema: newRoutineSchema,
  updateSchema: routineEditSchema,
  create: createRoutine,
  update: editRoutine,
  remove: removeRoutine,
});

export const routineWrites = {
  ...recordWrites,
  'routine.create': { ...recordWrites['routine.create'], isDated: true },
  'routine.update': { ...recordWrites['routine.update'], isDated: true },
  'routine.setDay': {
    summary: 'Mark your own day as done, skipped or open, or give it a note or photo',
    method: 'POST',
    path: '/routines/:id/days',
    collection: 'routines',
    noun: 'routine',
    schema: routineDaySchema,
    isDated: true,
    hasOwnRoute: true,
    apply: setRoutineDay,
  },
};
