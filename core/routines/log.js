// A log holds one person's days of one routine for half a year, as { from, days }. Each day is one
// hexadecimal digit: its mark, plus 4 with a note and 8 with a photo.
import { daysBetween } from '../dates.js';
import { gather } from '../lists.js';
import { memoizeByObject } from '../memoize.js';
import { derivedId } from '../writes/derivedId.js';

/** `filledIn` is done, but said on a later day. */
export const MARKS = ['open', 'done', 'filledIn', 'skipped'];
const NOTE = 4;
const PHOTO = 8;

const ENTRIES = Array.from({ length: 16 }, (_, digit) => {
  const mark = MARKS[digit % MARKS.length];
  return {
    mark,
    isDone: mark === 'done' || mark === 'filledIn',
    hasNote: Boolean(digit & NOTE),
    hasPhoto: Boolean(digit & PHOTO),
  };
});
export const NO_ENTRY = ENTRIES[0];
const NO_LOGS = [];

const halfYearOf = (date) => `${date.slice(0, 4)}-${date.slice(5) < '07' ? '01' : '07'}-01`;

/** { mark, isDone, hasNote, hasPhoto } of the day at an index of a log. */
export const entryAt = ({ days }, index) => ENTRIES[parseInt(days[index], 16)] ?? NO_ENTRY;

const byRoutineAndPerson = memoizeByObject((logs) => {
  const byRoutine = [...gather(logs, ({ routineId }) => routineId)];
  return new Map(byRoutine.map(([id, own]) => [id, gather(own, ({ userId }) => userId)]));
});

export const logsOf = (state, routineId, userId) =>
  byRoutineAndPerson(state.routineLogs).get(routineId)?.get(userId) ?? NO_LOGS;

/** The ids of all who have ever marked a day of a routine. */
export const keeperIds = (state, routineId) => [
  ...(byRoutineAndPerson(state.routineLogs).get(routineId)?.keys() ?? []),
];

const logHolding = (state, { routineId, userId, date }) =>
  logsOf(state, routineId, userId).find(({ from }) => from === halfYearOf(date));

/** The entry of a day, which is { routineId, userId, date }. */
export function entryOn(state, day) {
  const log = logHolding(state, day);
  return log ? entryAt(log, daysBetween(log.from, day.date)) : NO_ENTRY;
}

/** The ids of those who have done a routine's day. */
export const whoDid = (state, routineId, date) =>
  keeperIds(state, routineId).filter(
    (userId) => entryOn(state, { routineId, userId, date }).isDone,
  );

/** The log that holds a day, with that day's entry replaced. */
export function logWith(state, day, { mark, hasNote, hasPhoto }) {
  const { routineId, userId, date } = day;
  const from = halfYearOf(date);
  const log = logHolding(state, day) ?? {
    id: derivedId('log', routineId, userId, from),
    roomId: state.room.id,
    routineId,
    userId,
    from,
    days: '',
  };
  const index = daysBetween(from, date);
  const digit = MARKS.indexOf(mark) + (hasNote ? NOTE : 0) + (hasPhoto ? PHOTO : 0);
  const before = log.days.slice(0, index).padEnd(index, '0');
  return { ...log, days: before + digit.toString(16) + log.days.slice(index + 1) };
}

export const noteIdOf = ({ routineId, userId, date }) => derivedId('note', routineId, userId, date);
