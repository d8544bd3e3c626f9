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

const INITIAL = { byId: {}, loaded: false, currentId: null };

export const revisionIn = (rooms, roomId) => rooms.byId[roomId]?.room.revision ?? 0;

export function isNextChange(rooms, change) {
  return Boolean(change.room) && change.revision === revisionIn(rooms, change.roomId) + 1;
}

const withRoom = (rooms, state) => ({ ...rooms, byId: { ...rooms.byId, [state.room.id]: state } });

function withChange(rooms, change) {
  if (!isNextChange(rooms, change)) return rooms;
  return withRoom(rooms, applyChange(rooms.byId[change.roomId] ?? NO_ROOM, change));
}

function withoutRoom(rooms, roomId) {
  const { [roomId]: _gone, ...byId } = rooms.byId;
  return { ...rooms, byId };
}

function fromCache(cache) {
  const states = Object.keys(cache)
    .filter((name) => name.startsWith('room/'))
    .map((name) => cache[name]);
  const byId = Object.fromEntries(states.map((state) => [state.room.id, state]));
  return { byId, loaded: Boolean(cache.roomsLoaded), currentId: cache.currentRoomId ?? null };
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
