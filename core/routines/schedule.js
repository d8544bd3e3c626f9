// A routine's terms are its weekdays or times a week, its people and its last day. Terms that no
// longer hold stay in `earlierTerms`, each with the last date on which it did.
import { addDays } from '../dates.js';
import { datesOnEarth } from '../timeZones.js';
import { dateFor, todayFor } from './attendance.js';

/** A routine never outlasts its room, and without an end of its own it follows the room's. */
export const lastDayOf = ({ endDate }, room) =>
  endDate && endDate < room.endDate ? endDate : room.endDate;

function currentTerms(routine, room) {
  const { weekdays, timesPerWeek, memberIds } = routine;
  return { weekdays, timesPerWeek, memberIds, lastDay: lastDayOf(routine, room) };
}

/** Oldest first. The last has no `until`. */
export const allTerms = (routine, room) => [...routine.earlierTerms, currentTerms(routine, room)];

export const termsOn = (routine, room, date) =>
  routine.earlierTerms.find(({ until }) => date <= until) ?? currentTerms(routine, room);

export const includes = ({ memberIds }, userId) => !memberIds || memberIds.includes(userId);

export const runsOn = (routine, room, date) =>
  routine.startDate <= date && date <= termsOn(routine, room, date).lastDay;

/** 'before', 'running' or 'ended'. */
export function phaseOf(routine, room, today) {
  if (runsOn(routine, room, today)) return 'running';
  return today <= lastDayOf(routine, room) ? 'before' : 'ended';
}

/** The first and the last date that there is anything to show for. */
export function shownSpanOf(routine, room, today) {
  const ends = allTerms(routine, room).map(({ lastDay, until }) =>
    until < lastDay ? until : lastDay,
  );
  const last = [ends.sort().at(-1), today].sort()[0];
  return [routine.startDate, last < routine.startDate ? routine.startDate : last];
}

/** The first day that is not yet past for anyone, which is where new terms begin. */
export function firstDayOfChange(state, now, writersToday) {
  // A write may have waited for days.
  const isCurrent = writersToday >= datesOnEarth(now).earliest;
  const elseToday = isCurrent ? writersToday : now.slice(0, 10);
  const firstOpenDay = (person) =>
    person.leftAt ? dateFor(person, person.leftAt, 'UTC') : todayFor(person, now, elseToday);
  return state.people.map(firstOpenDay).sort().at(-1);
}

/** The `earlierTerms` of a routine whose terms, as they are in `room`, hold only before `day`. */
export function termsBefore(day, routine, room) {
  const until = addDays(day, -1);
  const isKept = until < routine.startDate || routine.earlierTerms.at(-1)?.until >= until;
  if (isKept) return routine.earlierTerms;
  return [...routine.earlierTerms, { ...currentTerms(routine, room), until }];
}
