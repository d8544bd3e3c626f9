// Room states as the server last confirmed them. Screens read them through roomSelectors.js.
import { createAction } from '@reduxjs/toolkit';
import { applyChange, NO_ROOM } from '../../../core/roomState.js';
import { writeConfirmed } from './outbox/outboxSlice.js';
import { signedIn } from './sessionEvents.js';

export const roomLoaded = createAction('rooms/roomLoaded');
export const roomChanged = createAction('rooms/roomChanged');
export const roomGone = createAction('rooms/roomGone');
export const roomListLoaded = createAction('rooms/roomListLoaded');
/** Takes a room's id, or null for none. */
export const roomOpened = createAction('rooms/roomOpened');

// A journal is the form in which the device keeps a room: a snapshot and the changes since. Saving
// a tick then writes a few records, where the whole of a large room is a megabyte.
const RECORDS_PER_JOURNAL = 150;

const INITIAL = { byId: {}, journals: {}, loaded: false, currentId: null };

export const revisionIn = (rooms, roomId) => rooms.byId[roomId]?.room.revision ?? 0;

export function isNextChange(rooms, change) {
  return Boolean(change.room) && change.revision === revisionIn(rooms, change.roomId) + 1;
}

function withRoom(rooms, state, journal = { snapshot: state, changes: [] }) {
  const { id } = state.room;
  return {
    ...rooms,
    byId: { ...rooms.byId, [id]: state },
    journals: { ...rooms.journals, [id]: journal },
  };
}

const recordsIn = (changes) =>
  changes.flatMap(({ room, put = {} }) => [room, ...Object.values(put).flat()]).length;

function withChange(rooms, change) {
  if (!isNextChange(rooms, change)) return rooms;
  const state = applyChange(rooms.byId[change.roomId] ?? NO_ROOM, change);
  const journal = rooms.journals[change.roomId];
  const changes = [...(journal?.changes ?? []), change];
  if (!journal || recordsIn(changes) > RECORDS_PER_JOURNAL) return withRoom(rooms, state);
  return withRoom(rooms, state, { ...journal, changes });
}

function withoutRoom(rooms, roomId) {
  const { [roomId]: _state, ...byId } = rooms.byId;
  const { [roomId]: _journal, ...journals } = rooms.journals;
  return { ...rooms, byId, journals };
}

// Changes that a snapshot already holds are skipped, so the two need not have been saved together.
function fromCache(cache) {
  const saved = (prefix) =>
    Object.keys(cache)
      .filter((name) => name.startsWith(prefix))
      .flatMap((name) => cache[name]);
  const empty = {
    ...INITIAL,
    loaded: Boolean(cache.roomsLoaded),
    currentId: cache.currentRoomId ?? null,
  };
  const snapshots = saved('room/').reduce((rooms, state) => withRoom(rooms, state), empty);
  return saved('changes/').reduce(withChange, snapshots);
}

// Written without Immer, whose drafts and freezing would walk rooms of thousands of records.
export function roomsReducer(rooms = INITIAL, { type, payload }) {
  switch (type) {
    case signedIn.type:
      return fromCache(payload.cache);
    case roomLoaded.type:
      return withRoom(rooms, payload);
    case roomChanged.type:
      return withChange(rooms, payload);
    case roomGone.type:
      return withoutRoom(rooms, payload);
    case roomListLoaded.type:
      return rooms.loaded ? rooms : { ...rooms, loaded: true };
    case roomOpened.type:
      return { ...rooms, currentId: payload };
    case writeConfirmed.type:
      if (payload.write.type === 'room.leave') return withoutRoom(rooms, payload.write.roomId);
      return payload.change ? withChange(rooms, payload.change) : rooms;
    default:
      return rooms;
  }
}
