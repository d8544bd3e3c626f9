// The notes and photos of routines' days that a room no longer holds, fetched when they are shown.
import { createAction } from '@reduxjs/toolkit';
import { memoizeByObject } from '../../../core/memoize.js';
import { entryOn } from '../../../core/routines/log.js';
import { selectRoomState } from './roomSelectors.js';

const notesLoaded = createAction('olderNotes/notesLoaded');

const keyOf = ({ routineId, userId, date }) => `${routineId} ${userId} ${date}`;

export function olderNotesReducer(notes = {}, { type, payload }) {
  if (type !== notesLoaded.type) return notes;
  return { ...notes, ...Object.fromEntries(payload.map((note) => [keyOf(note), note])) };
}

/** Everyone's, for one day of a routine. Rejects with a Refusal. */
export const loadDayNotes =
  (routineId, date) =>
  async (dispatch, _, { api }) => {
    const params = { from: date, to: date };
    dispatch(notesLoaded(await api.get(`/routines/${routineId}/days`, { params })));
  };

const heldNotes = memoizeByObject((notes) => new Map(notes.map((note) => [keyOf(note), note])));

/**
 * { note, photoKey, isHeld, isMissing } of a day, which is { routineId, userId, date }. `isHeld`
 * says that the room has all of it, and `isMissing` that some has yet to be fetched.
 */
export function selectDayNote(state, roomId, day) {
  const roomState = selectRoomState(state, roomId);
  const { hasNote, hasPhoto } = entryOn(roomState, day);
  const held = heldNotes(roomState.routineNotes).get(keyOf(day));
  const fetched = state.olderNotes[keyOf(day)];
  // A waiting write to an older day holds only the field that it changes.
  const note = (hasNote && (held?.note || fetched?.note)) || '';
  const photoKey = (hasPhoto && (held?.photoKey ?? fetched?.photoKey)) || null;
  const lacks = (found) => (hasNote && !found?.note) || (hasPhoto && !found?.photoKey);
  return { note, photoKey, isHeld: !lacks(held), isMissing: lacks({ note, photoKey }) };
}
