// Marking one's own day of a routine.
import { daysBetween } from '../dates.js';
import { FILL_IN_DAYS } from '../limits.js';
import { conflict, invalid } from '../refusal.js';
import { byId } from '../roomState.js';
import { entryOn, logWith, noteIdOf } from '../routines/log.js';
import { includes, runsOn, termsOn } from '../routines/schedule.js';
import { findRecord } from './records.js';
import { editedText } from './sharedText.js';
import { writersToday } from './writersToday.js';

const NO_NOTE = { note: '', photoKey: null };

function requireMarkable(routine, { state: { room }, actor, body: { date, state } }, today) {
  if (date > today) throw invalid({ date: 'This day is still to come.' });
  if (daysBetween(date, today) > FILL_IN_DAYS) {
    throw invalid({ date: `Only the last ${FILL_IN_DAYS} days can be changed.` });
  }
  if (state === 'skipped' && date !== today) throw invalid({ state: 'Only today can be skipped.' });
  if (!runsOn(routine, room, date))
    throw invalid({ date: 'The routine does not run on this day.' });
  if (!includes(termsOn(routine, room, date), actor.id)) {
    throw conflict('not_in_routine', 'This routine is for other members.');
  }
}

// A tick made on the day stays one, whatever a second device sends before or after it.
function markAfter(entry, { date, state, unlessDone }, today) {
  if (!state || (unlessDone && entry.isDone)) return entry.mark;
  if (state !== 'done') return state;
  return date === today || entry.mark === 'done' ? 'done' : 'filledIn';
}

/** Of a person's notes on a routine, the room holds the latest and the one last written. */
function notesLetGo(state, day) {
  const dates = state.routineNotes
    .filter(({ routineId, userId }) => routineId === day.routineId && userId === day.userId)
    .map(({ date }) => date);
  const latest = [...dates, day.date].sort().at(-1);
  return dates
    .filter((date) => date !== day.date && date !== latest)
    .map((date) => noteIdOf({ ...day, date }));
}

/** Only the server has every note. It passes the day's as `storedNote`, and can always compare. */
function editedNote({ state, body, storedNote }, day, { hasNote }) {
  const id = noteIdOf(day);
  const known = storedNote ?? byId(state.routineNotes).get(id);
  const { note, photoKey } = known ?? NO_NOTE;
  const baseNote = hasNote && !note ? undefined : body.baseNote;
  return {
    id,
    roomId: state.room.id,
    ...day,
    note: editedText({ note }, 'note', body.note, baseNote, 'Another device'),
    photoKey: 'photoKey' in body ? body.photoKey : photoKey,
  };
}

/** Unticking keeps the day's note and photo, so that a slip of the finger loses nothing. */
export function setRoutineDay(context) {
  const { state, id, actor, body } = context;
  const routine = findRecord(state.routines, id, 'routine');
  const today = writersToday(context, body.date);
  requireMarkable(routine, context, today);

  const day = { routineId: id, userId: actor.id, date: body.date };
  const entry = entryOn(state, day);
  const log = logWith(state, day, {
    mark: markAfter(entry, body, today),
    hasNote: 'note' in body ? body.note !== '' : entry.hasNote,
    hasPhoto: 'photoKey' in body ? body.photoKey !== null : entry.hasPhoto,
  });
  if (!('note' in body || 'photoKey' in body)) return { put: { routineLogs: [log] } };
  return {
    put: { routineLogs: [log], routineNotes: [editedNote(context, day, entry)] },
    remove: { routineNotes: notesLetGo(state, day) },
  };
}

/** Takes the photo off a stored note of any age, and leaves the day's mark and words. */
export function withoutDayPhoto(state, { routineId, userId, date, note }) {
  const day = { routineId, userId, date };
  const log = logWith(state, day, { ...entryOn(state, day), hasPhoto: false });
  const edited = { id: noteIdOf(day), roomId: state.room.id, ...day, note, photoKey: null };
  return {
    put: { routineLogs: [log], routineNotes: [edited] },
    remove: { routineNotes: notesLetGo(state, day) },
  };
}
