// Room states as the server last confirmed them. Screens read them through roomSelectors.js.
import { createAction } from '@reduxjs/toolkit';
import { sumOf } from '../../../core/lists.js';
import { applyChange, COLLECTIONS, NO_ROOM } from '../../../core/roomState.js';
import { writeConfirmed } from './outbox/outboxSlice.js';
import { cachedUnder, signedIn } from './sessionEvents.js';

export const roomLoaded = createAction('rooms/roomLoaded');
/** Takes a change. One that spans several revisions has `since`, the one that it follows. */
export const roomChanged = createAction('rooms/roomChanged');
export const roomGone = createAction('rooms/roomGone');
export const roomListLoaded = createAction('rooms/roomListLoaded');
/** Takes a room's id, or null for none. */
export const roomOpened = createAction('rooms/roomOpened');

// A journal is the form in which the device keeps a room: a snapshot and the changes since. Saving
// a tick then writes one record, where the whole of a large room is a megabyte.
const RECORDS_PER_JOURNAL = { least: 20, most: 150 };

// A snapshot says which collections the app that stored it knew, since it passed over all others.
const KNOWN_COLLECTIONS = COLLECTIONS.join();

const INITIAL = { byId: {}, journals: {}, loaded: false, currentId: null };

export const revisionIn = (rooms, roomId) => rooms.byId[roomId]?.room.revision ?? 0;
export const revisionBefore = (change) => change.since ?? change.revision - 1;

/** Whether changes alone cannot make the room whole: it is new here, or another version kept it. */
export const needsSnapshot = (rooms, roomId) =>
  rooms.journals[roomId]?.snapshot.collections !== KNOWN_COLLECTIONS;

export function isNextChange(rooms, change) {
  return Boolean(change.room) && revisionBefore(change) === revisionIn(rooms, change.roomId);
}

function withRoom(rooms, state, journal) {
  const { id } = state.room;
  return {
    ...rooms,
    byId: { ...rooms.byId, [id]: state },
    journals: { ...rooms.journals, [id]: journal },
  };
}

/** Unknown collections are left out, and missing ones are empty. */
const stateOf = (snapshot) =>
  Object.fromEntries(Object.keys(NO_ROOM).map((name) => [name, snapshot[name] ?? NO_ROOM[name]]));

function withNewJournal(rooms, state, isWhole = true) {
  const collections = isWhole ? KNOWN_COLLECTIONS : null;
  return withRoom(rooms, state, { snapshot: { ...state, collections }, changes: [] });
}

// A small room is cheap to write whole, and then opens from fewer entries.
function isJournalFull(changes, state) {
  const records = changes.flatMap(({ room, put = {} }) => [room, ...Object.values(put).flat()]);
  const held = sumOf(COLLECTIONS, (name) => state[name].length);
  const { least, most } = RECORDS_PER_JOURNAL;
  return records.length > Math.min(most, Math.max(least, held / 10));
}

function withChange(rooms, change) {
  if (!isNextChange(rooms, change)) return rooms;
  const state = applyChange(rooms.byId[change.roomId] ?? NO_ROOM, change);
  const journal = rooms.journals[change.roomId];
  if (!journal) return withNewJournal(rooms, state);
  const changes = [...journal.changes, change];
  if (!isJournalFull(changes, state)) return withRoom(rooms, state, { ...journal, changes });
  return withNewJournal(rooms, state, !needsSnapshot(rooms, change.roomId));
}

function withoutRoom(rooms, roomId) {
  const { [roomId]: _state, ...byId } = rooms.byId;
  const { [roomId]: _journal, ...journals } = rooms.journals;
  return { ...rooms, byId, journals };
}

// Changes that a snapshot already holds are skipped, so the two need not have been saved together.
function fromCache(cache) {
  const saved = (prefix) => Object.values(cachedUnder(cache, prefix)).flat();
  const empty = {
    ...INITIAL,
    loaded: Boolean(cache.roomsLoaded),
    currentId: cache.currentRoomId ?? null,
  };
  const snapshots = saved('room/').reduce(
    (rooms, snapshot) => withRoom(rooms, stateOf(snapshot), { snapshot, changes: [] }),
    empty,
  );
  return saved('changes/')
    .filter(({ roomId }) => snapshots.byId[roomId])
    .sort((a, b) => a.revision - b.revision)
    .reduce(withChange, snapshots);
}

// Written without Immer, whose drafts and freezing would walk rooms of thousands of records.
export function roomsReducer(rooms = INITIAL, { type, payload }) {
  switch (type) {
    case signedIn.type:
      return fromCache(payload.cache);
    case roomLoaded.type:
      return withNewJournal(rooms, stateOf(payload));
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
